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
import {
  findAutoVenue,
  findCheckInWorkout,
  hasManualCheckIn,
  resolveVenue,
} from './updateCheckIns';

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

/** Deletes a check-in. The workout never checks in at that venue automatically again. */
export function deleteCheckIn(diary: DiaryStorage, checkInId: string): Promise<void> {
  return runWorkoutTransaction(diary, async (orm, context) => {
    const checkIn = await deleteCheckInRow(orm, checkInId);
    if (!checkIn?.workoutId) return;
    const workout = await getWorkout(orm, checkIn.workoutId);
    if (workout.venueId !== checkIn.venueId) return;

    // A mistaken manual check-in gives way to the automatic one at another venue that it replaced.
    const replacedVenue =
      checkIn.source === 'manual' && workout.venueMode === 'automatic'
        ? await findAutoVenue(orm, workout)
        : null;
    if (!replacedVenue || replacedVenue.id === checkIn.venueId) {
      await updateWorkout(orm, workout.id, { venueMode: 'manualOnly' });
    }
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
  const { start, utcOffsetSec } = workout;
  if (!current) {
    if (venueId)
      await insertCheckIn(orm, { venueId, time: start, utcOffsetSec, source: 'manual', workoutId });
  } else if (venueId) {
    await updateCheckIn(orm, current.id, { venueId, source: 'manual' });
  } else if (current.source === 'manual' && current.time !== start) {
    // The user tapped "Check in", so the visit stays in the venue's history.
    await updateCheckIn(orm, current.id, { workoutId: null });
  } else {
    await deleteCheckInRow(orm, current.id);
  }
}
