import { type SqliteDriver, type SqlValue, StatementCache } from '@tracker/client';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

// expo-sqlite's transaction helpers are not used: the exclusive one opens a second connection without our PRAGMAs.
export const sqliteDriver: SqliteDriver = {
  async openDatabase(fileName) {
    const database = await openDatabaseAsync(fileName, { useNewConnection: true });
    const cache = new StatementCache(
      (text) => database.prepareAsync(text),
      // After a failed run, finalizing frees the statement and reports that failure again.
      (statement) => statement.finalizeAsync().catch(() => {}),
    );
    return {
      executeScript: (script) => database.execAsync(script),
      async executeStatement<Row>(text: string, parameters: SqlValue[]) {
        const statement = await cache.getStatement(text);
        // `executeAsync` resets the statement first, and `getAllAsync` steps it to the end, which releases its locks.
        return (await statement.executeAsync<Row>(parameters)).getAllAsync();
      },
      // Also finalizes the cached statements.
      close: () => database.closeAsync(),
    };
  },
  deleteDatabase: (fileName) => deleteDatabaseAsync(fileName),
};
