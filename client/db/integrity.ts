import { sql } from 'drizzle-orm';
import type { Orm } from './database';

export async function assertIntegrity(orm: Orm): Promise<void> {
  const problems = [
    ...(await orm.values<[string]>(sql`PRAGMA integrity_check`)).filter(
      ([result]) => result !== 'ok',
    ),
    ...(await orm.values(sql`PRAGMA foreign_key_check`)),
  ];
  if (problems.length > 0) throw new Error(`Database check failed: ${JSON.stringify(problems[0])}`);
}
