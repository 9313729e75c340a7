import { eq, getTableColumns, sql } from 'drizzle-orm';
import type { ActivityType } from '@/types/activity';
import type { Media } from '@/types/media';
import type { LocalDate } from '@/types/time';
import type { Orm } from './database';
import { media, workouts } from './schema';
import { NEWEST_FIRST } from './timelineRepository';

export interface MediaListItem extends Media {
  activityType: ActivityType;
  localDate: LocalDate;
}

/** Lists one workout's media, or all of it with the newest workout first. */
export function listMedia(orm: Orm, workoutId?: string): Promise<MediaListItem[]> {
  const { activityType, localDate } = workouts;
  return orm
    .select({ ...getTableColumns(media), activityType, localDate })
    .from(media)
    .innerJoin(workouts, eq(workouts.id, media.workoutId))
    .where(workoutId ? eq(media.workoutId, workoutId) : undefined)
    .orderBy(...NEWEST_FIRST, media.createdAt, sql`${media}.rowid`);
}

export async function listMediaUris(orm: Orm): Promise<string[]> {
  const rows = await orm.select({ localUri: media.localUri, thumbUri: media.thumbUri }).from(media);
  return rows.flatMap(({ localUri, thumbUri }) => (thumbUri ? [localUri, thumbUri] : [localUri]));
}

export async function countMedia(orm: Orm, workoutId?: string): Promise<number> {
  return orm.$count(media, workoutId ? eq(media.workoutId, workoutId) : undefined);
}

export async function insertMedia(orm: Orm, item: Media): Promise<void> {
  await orm.insert(media).values(item);
}

export async function deleteMediaRow(orm: Orm, mediaId: string): Promise<void> {
  await orm.delete(media).where(eq(media.id, mediaId));
}
