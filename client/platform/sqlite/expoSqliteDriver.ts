import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import type { SqlConnection, SqliteDriver, SqlValue } from './types';

export function createExpoConnection(database: SQLiteDatabase): SqlConnection {
  return {
    executeScript: (sql) => database.execAsync(sql),
    async queryRows(sql, params) {
      const statement = await database.prepareAsync(sql);
      try {
        const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(params);
        return await result.getAllAsync();
      } finally {
        // finalizeAsync rejects after a failed step, and would replace that step's error.
        await statement.finalizeAsync().catch(() => undefined);
      }
    },
    async exportDatabase(targetUri) {
      await database.runAsync('VACUUM INTO ?', decodeURIComponent(new URL(targetUri).pathname));
    },
    close: () => database.closeAsync(),
  };
}

export const expoSqliteDriver: SqliteDriver = {
  async openConnection(uri) {
    const separatorIndex = uri.lastIndexOf('/');
    const fileName = uri.slice(separatorIndex + 1);
    const directory = uri.slice(0, separatorIndex);
    return createExpoConnection(await openDatabaseAsync(fileName, {}, directory));
  },
};
