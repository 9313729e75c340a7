import { countDistinct } from 'drizzle-orm';
import type { RecordingKey } from '@/lib/recordings/matching';
import type { Recording } from '@/types/workout';
import type { Orm } from './database';
import { buildRelatedCondition } from './recordingRepository';
import { tombstones } from './schema';

export async function insertTombstone(orm: Orm, recording: Recording): Promise<void> {
  await orm.insert(tombstones).values(recording);
}

export function listRelatedTombstones(orm: Orm, key: RecordingKey): Promise<RecordingKey[]> {
  return orm.select().from(tombstones).where(buildRelatedCondition(tombstones, key));
}

export async function countDeletedWorkouts(orm: Orm): Promise<number> {
  const [row] = await orm
    .select({ workoutCount: countDistinct(tombstones.workoutId) })
    .from(tombstones);
  return row?.workoutCount ?? 0;
}

export async function deleteTombstones(orm: Orm): Promise<void> {
  await orm.delete(tombstones);
}
