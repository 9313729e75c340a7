import { openDatabaseAsync, type SQLiteDatabase, type SQLiteStatement } from 'expo-sqlite';
import type { SqlConnection, SqliteDriver, SqlValue } from './types';

const MAX_IDLE_STATEMENT_COUNT = 100;

export function createExpoConnection(database: SQLiteDatabase): SqlConnection {
  // Reusing a statement halves the native calls of a query. The least recently used comes first.
  const idleStatements = new Map<string, SQLiteStatement>();

  async function releaseStatement(sql: string, statement: SQLiteStatement): Promise<void> {
    idleStatements.set(sql, statement);
    const [oldest] = idleStatements;
    if (!oldest || idleStatements.size <= MAX_IDLE_STATEMENT_COUNT) return;
    const [oldestSql, oldestStatement] = oldest;
    idleStatements.delete(oldestSql);
    await oldestStatement.finalizeAsync();
  }

  async function queryRows(sql: string, params: SqlValue[]): Promise<SqlValue[][]> {
    const statement = idleStatements.get(sql) ?? (await database.prepareAsync(sql));
    idleStatements.delete(sql);
    let rows: SqlValue[][];
    try {
      const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(params);
      rows = await result.getAllAsync();
    } catch (error) {
      // finalizeAsync rejects after a failed step, and would replace that step's error.
      await statement.finalizeAsync().catch(() => undefined);
      throw error;
    }
    await releaseStatement(sql, statement);
    return rows;
  }

  return {
    executeScript: (sql) => database.execAsync(sql),
    queryRows,
    async exportDatabase(targetUri) {
      await database.runAsync('VACUUM INTO ?', decodeURIComponent(new URL(targetUri).pathname));
    },
    async close() {
      for (const statement of idleStatements.values()) await statement.finalizeAsync();
      idleStatements.clear();
      await database.closeAsync();
    },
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
