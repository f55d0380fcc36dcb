import type { SqliteDriver } from '@tracker/client';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

// expo-sqlite's transaction helpers are not used: the exclusive one opens a second connection without our PRAGMAs.
export const sqliteDriver: SqliteDriver = {
  async openDatabase(fileName) {
    const database = await openDatabaseAsync(fileName, { useNewConnection: true });
    return {
      executeScript: (script) => database.execAsync(script),
      executeStatement: (statement, parameters) => database.getAllAsync(statement, parameters),
      close: () => database.closeAsync(),
    };
  },
  deleteDatabase: (fileName) => deleteDatabaseAsync(fileName),
};
