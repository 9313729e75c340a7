import type { SqlConnection, SqliteDriver } from '@/platform/sqlite/types';

/** Wraps a real driver, and fails the statements that it is told to. */
export class FaultySqliteDriver implements SqliteDriver {
  /** Runs before each statement. Throwing from it fails that statement. */
  beforeStatement: ((sql: string) => void) | null = null;

  private readonly driver: SqliteDriver;

  constructor(driver: SqliteDriver) {
    this.driver = driver;
  }

  /** Fails the next statement that matches `pattern`: by default, the next transaction's commit. */
  failNextStatement(pattern = /^COMMIT/, message = 'Injected I/O error'): void {
    this.beforeStatement = (sql) => {
      if (!pattern.test(sql)) return;
      this.beforeStatement = null;
      throw new Error(message);
    };
  }

  async openConnection(uri: string): Promise<SqlConnection> {
    const connection = await this.driver.openConnection(uri);
    return {
      ...connection,
      executeScript: async (sql) => {
        this.beforeStatement?.(sql);
        return connection.executeScript(sql);
      },
      queryRows: async (sql, params) => {
        this.beforeStatement?.(sql);
        return connection.queryRows(sql, params);
      },
    };
  }
}
