import { max } from 'drizzle-orm';
import type { LocalDate } from '@/types/time';
import type { Orm } from './database';
import { media, tags, venues, workouts } from './schema';

export interface DiaryContents {
  workoutCount: number;
  tagCount: number;
  venueCount: number;
  mediaCount: number;
  lastWorkoutDate: LocalDate | null;
}

export async function getDiaryContents(orm: Orm): Promise<DiaryContents> {
  const [last] = await orm.select({ localDate: max(workouts.localDate) }).from(workouts);
  return {
    workoutCount: await orm.$count(workouts),
    tagCount: await orm.$count(tags),
    venueCount: await orm.$count(venues),
    mediaCount: await orm.$count(media),
    lastWorkoutDate: last?.localDate ?? null,
  };
}
