import type { SqliteDatabase, SqliteDriver } from '@tracker/client';

/** Adds `closeDatabases`, after which the app can write nothing more, as in a killed process. */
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
    closeDatabases: () => Promise.all([...openDatabases].map(closeDatabase)),
  };
}
