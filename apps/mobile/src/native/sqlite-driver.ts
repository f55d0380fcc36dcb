import { type SqliteDriver, StatementCache } from '@tracker/client';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

// expo-sqlite's transaction helpers are not used: the exclusive one opens a second connection without our PRAGMAs.
export const sqliteDriver: SqliteDriver = {
  async openDatabase(fileName) {
    const database = await openDatabaseAsync(fileName, { useNewConnection: true });
    const cache = new StatementCache({
      prepareStatement: (text: string) => database.prepareAsync(text),
      // `executeAsync` resets the statement and clears its parameters first.
      readRows: async (statement, parameters) => (await statement.executeAsync(parameters)).getAllAsync(),
      // After a failed run, finalizing frees the statement and reports that failure again.
      finalizeStatement: (statement) => statement.finalizeAsync().catch(() => {}),
    });
    return {
      executeScript: (script) => database.execAsync(script),
      executeStatement: (text, parameters) => cache.executeStatement(text, parameters),
      // Also finalizes the cached statements.
      close: () => database.closeAsync(),
    };
  },
  deleteDatabase: (fileName) => deleteDatabaseAsync(fileName),
};
