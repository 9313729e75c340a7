import { count, sql, type SQL } from 'drizzle-orm';
import { workouts } from './schema';

/** The aggregates of `Totals`. Every total in the app comes from these. */
export const TOTALS_COLUMNS = {
  workoutCount: count(),
  durationSec: sql<number>`total(${workouts.durationSec})`,
  distanceM: sql<number | null>`sum(${workouts.distanceM})`,
};

/** Binds any number of ids as one parameter; SQLite allows 32,766 parameters. */
export function buildIdList(ids: readonly string[]): SQL {
  return sql`(select value from json_each(${JSON.stringify(ids)}))`;
}

/** SQLite treats a negative LIMIT as none. */
export const NO_LIMIT = -1;
