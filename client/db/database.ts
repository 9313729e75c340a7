import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import { createTaskQueue } from '@/lib/taskQueue';
import { UserFacingError } from '@/lib/UserFacingError';
import type { SqlConnection, SqliteDriver, SqlValue } from '@/platform/sqlite/types';
import migrations from './migrations/bundle.json';

export type Orm = SqliteRemoteDatabase;

export type DatabaseTask<Result> = (orm: Orm) => PromiseLike<Result>;

/** Tasks run one at a time. Awaiting a method of the same database inside a task deadlocks. */
export interface Database {
  runQuery<Result>(task: DatabaseTask<Result>): Promise<Result>;
  /** Rolls back when `task` rejects. */
  runTransaction<Result>(task: DatabaseTask<Result>): Promise<Result>;
  exportDatabase(targetUri: string): Promise<void>;
  /** Waits for the queued tasks. */
  close(): Promise<void>;
}

export const SCHEMA_VERSION = migrations.length;

async function executeTransaction<Result>(
  connection: SqlConnection,
  task: () => PromiseLike<Result>,
): Promise<Result> {
  await connection.executeScript('BEGIN IMMEDIATE');
  try {
    const result = await task();
    await connection.executeScript('COMMIT');
    return result;
  } catch (error) {
    // After SQLITE_FULL, SQLite has already rolled back, and ROLLBACK's error would hide the cause.
    await connection.executeScript('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

async function migrateSchema(connection: SqlConnection): Promise<void> {
  const version = Number((await connection.queryRows('PRAGMA user_version', []))[0]?.[0]);
  if (version > SCHEMA_VERSION) {
    throw new UserFacingError('This diary was saved by a newer version of Laurel. Update the app.');
  }
  // With foreign keys on, the DROP TABLE of a table rebuild would cascade into child rows.
  await connection.executeScript('PRAGMA foreign_keys = OFF');
  for (const [index, script] of migrations.entries()) {
    if (index < version) continue;
    await executeTransaction(connection, () =>
      connection.executeScript(`${script};\nPRAGMA user_version = ${index + 1}`),
    );
  }
  await connection.executeScript('PRAGMA foreign_keys = ON');
}

/** Opens and migrates the database at `uri`. A file that fails to open is left as it is. */
export async function openDatabase(driver: SqliteDriver, uri: string): Promise<Database> {
  const connection = await driver.openConnection(uri);
  try {
    await connection.executeScript('PRAGMA busy_timeout = 5000; PRAGMA journal_mode = WAL');
    await migrateSchema(connection);
  } catch (error) {
    await connection.close();
    throw error;
  }

  const enqueueTask = createTaskQueue();
  const orm = drizzle(async (sql, params: SqlValue[], method) => {
    const rows = await connection.queryRows(sql, params);
    // For method "get", Drizzle expects one row, or undefined when there is no match.
    return { rows: (method === 'get' ? rows[0] : rows) as unknown[] };
  });
  return {
    runQuery: (task) => enqueueTask(() => task(orm)),
    runTransaction: (task) => enqueueTask(() => executeTransaction(connection, () => task(orm))),
    exportDatabase: (targetUri) => enqueueTask(() => connection.exportDatabase(targetUri)),
    close: () => enqueueTask(() => connection.close()),
  };
}
