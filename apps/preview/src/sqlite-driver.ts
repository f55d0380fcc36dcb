import type { SqliteDriver } from '@tracker/client';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

/** expo-sqlite's browser build. It keeps databases in the origin's private file system, for one tab at a time. */
export const sqliteDriver: SqliteDriver = {
  async openDatabase(fileName) {
    const database = await openDatabaseAsync(fileName);
    return {
      executeScript: (script) => database.execAsync(script),
      executeStatement: (statement, parameters) => database.getAllAsync(statement, parameters),
      close: () => database.closeAsync(),
    };
  },
  deleteDatabase: (fileName) => deleteDatabaseAsync(fileName),
};
