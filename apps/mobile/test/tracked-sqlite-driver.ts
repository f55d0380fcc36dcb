import type { SqliteDatabase, SqliteDriver } from '@tracker/client';

export function trackOpenDatabases(driver: SqliteDriver) {
  const openDatabases = new Set<SqliteDatabase>();
  let unblocked: Promise<void> | undefined;

  async function closeDatabase(database: SqliteDatabase) {
    if (openDatabases.delete(database)) await database.close();
  }

  return {
    ...driver,
    async openDatabase(fileName: string) {
      const database = await driver.openDatabase(fileName);
      openDatabases.add(database);
      return {
        ...database,
        async executeStatement(text, parameters) {
          await unblocked;
          return database.executeStatement(text, parameters);
        },
        close: () => closeDatabase(database),
      } satisfies SqliteDatabase;
    },
    /** Statements wait until `runActions` ends, as they do behind a long transaction. */
    async runWhileBlocked(runActions: () => Promise<void>) {
      const { promise, resolve } = Promise.withResolvers<void>();
      unblocked = promise;
      await runActions().finally(resolve);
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
