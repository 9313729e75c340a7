import { fileURLToPath } from 'node:url';
import BetterSqlite3 from 'better-sqlite3';
import type { SqlConnection, SqliteDriver, SqlValue } from '@/platform/sqlite/types';
import { runOperation } from './runOperation';

function createConnection(database: BetterSqlite3.Database): SqlConnection {
  return {
    executeScript: (sql) => runOperation(() => void database.exec(sql)),
    queryRows: (sql, params) =>
      runOperation(() => {
        const statement = database.prepare<SqlValue[], SqlValue[]>(sql);
        if (statement.reader) return statement.raw().all(...params);
        statement.run(...params);
        return [];
      }),
    exportDatabase: (targetUri) =>
      runOperation(() => void database.prepare('VACUUM INTO ?').run(fileURLToPath(targetUri))),
    close: () => runOperation(() => void database.close()),
  };
}

export const nodeSqliteDriver: SqliteDriver = {
  openConnection: (uri) =>
    runOperation(() => createConnection(new BetterSqlite3(fileURLToPath(uri)))),
};
