import type { SqliteDatabase, SqliteDriver } from '@tracker/client';

export function trackOpenDatabases(driver: SqliteDriver) {
  const openDatabases = new Set<SqliteDatabase>();

  async function closeDatabase(database: SqliteDatabase) {
    if (openDatabases.delete(database)) await database.close();
  }

  return {
    ...driver,
    async openDatabase(fileName: string) {
      const database = await driver.openDatabase(fileName);
      openDatabases.add(database);
      return { ...database, close: () => closeDatabase(database) };
    },
    /** Afterwards the app can write nothing more, as in a killed process. */
    closeDatabases: () => Promise.all([...openDatabases].map(closeDatabase)),
    async hasRecordWithText(text: string) {
      // The session's database opens after the device's.
      const database = [...openDatabases].at(-1)!;
      return (await database.executeStatement('SELECT 1 FROM records WHERE instr(document, ?)', [text])).length > 0;
    },
  };
}
