import {
  deleteAutoCheckIns,
  deleteCheckInRow,
  insertCheckIn,
  listManualCheckIns,
  listWorkoutCheckIns,
  updateCheckIn,
} from '@/db/checkInRepository';
import type { Orm } from '@/db/database';
import { getWorkout, updateWorkout } from '@/db/workoutRepository';
import { getDeviceUtcOffsetSec, MS_PER_MINUTE } from '@/lib/time';
import type { DiaryStorage } from '../diary/types';
import { runWorkoutTransaction } from '../writeContext';
import { findCheckInWorkout, hasManualCheckIn, resolveVenue } from './updateCheckIns';

/** A second check-in at one venue within this time is a repeated tap. */
const REPEAT_WINDOW_MS = 10 * MS_PER_MINUTE;

export type CheckInOutcome = 'added' | 'duplicate';

export function addManualCheckIn(diary: DiaryStorage, venueId: string): Promise<CheckInOutcome> {
  return runWorkoutTransaction(diary, async (orm, context) => {
    const time = context.currentTime;
    const recentCheckIns = await listManualCheckIns(orm, time - REPEAT_WINDOW_MS, time);
    if (recentCheckIns.some((checkIn) => checkIn.venueId === venueId)) return 'duplicate';

    const workoutId = (await findCheckInWorkout(orm, { venueId, time }))?.id ?? null;
    if (workoutId && (await hasManualCheckIn(orm, workoutId, venueId))) return 'duplicate';

    if (workoutId) await deleteAutoCheckIns(orm, workoutId);
    const utcOffsetSec = getDeviceUtcOffsetSec(time);
    await insertCheckIn(orm, { venueId, time, utcOffsetSec, source: 'manual', workoutId });
    if (workoutId) await resolveVenue(orm, workoutId, context);
    return 'added';
  });
}

/** Deletes a check-in. No automatic one replaces it, though a later manual one may. */
export function deleteCheckIn(diary: DiaryStorage, checkInId: string): Promise<void> {
  return runWorkoutTransaction(diary, async (orm, context) => {
    const checkIn = await deleteCheckInRow(orm, checkInId);
    if (!checkIn?.workoutId) return;
    const workout = await getWorkout(orm, checkIn.workoutId);
    if (workout.venueId !== checkIn.venueId) return;

    await updateWorkout(orm, workout.id, { venueMode: 'manualOnly' });
    await resolveVenue(orm, workout.id, context);
  });
}

/** Applies the user's choice of venue, or of none, and creates, moves or deletes its check-in. */
export async function setWorkoutVenue(
  orm: Orm,
  workoutId: string,
  venueId: string | null,
): Promise<void> {
  const workout = await getWorkout(orm, workoutId);
  await updateWorkout(orm, workoutId, { venueId, venueMode: 'fixed' });

  const checkIns = await listWorkoutCheckIns(orm, workoutId);
  if (checkIns.some((checkIn) => checkIn.venueId === venueId)) return;

  const current = checkIns.find((checkIn) => checkIn.venueId === workout.venueId);
  if (venueId === null) {
    if (current) await deleteCheckInRow(orm, current.id);
  } else if (current) {
    await updateCheckIn(orm, current.id, { venueId, source: 'manual' });
  } else {
    const { start, utcOffsetSec } = workout;
    await insertCheckIn(orm, { venueId, time: start, utcOffsetSec, source: 'manual', workoutId });
  }
}
