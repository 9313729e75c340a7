// Shorthands for the repository calls that service tests arrange and assert with.
import { listVenueCheckIns } from '@/db/checkInRepository';
import { changeWorkoutTags, insertTag } from '@/db/tagRepository';
import { insertVenue, updateVenueAutomation } from '@/db/venueRepository';
import { updateNote } from '@/db/workoutRepository';
import { NO_CORRECTIONS } from '@/lib/recordings/resolveWorkoutSummary';
import { addManualCheckIn, setWorkoutVenue } from '@/services/checkIns/manualCheckIns';
import { attachMedia } from '@/services/media/attachMedia';
import { correctWorkout } from '@/services/workouts/editWorkout';
import { loadWorkoutDetail } from '@/services/workouts/loadWorkoutDetail';

import { ORIGIN } from './fixtures';
import { createPickedMedia, listWorkouts } from './testDiary';

/** Calls `task(orm, ...args)` in a transaction. */
export function runTask(diary, task, ...args) {
  return diary.database.runTransaction((orm) => task(orm, ...args));
}

export function loadDetail(diary, workoutId) {
  return runTask(diary, loadWorkoutDetail, workoutId, diary.settings.getState());
}

export async function addTag(diary, name, workoutIds = []) {
  const tagId = await runTask(diary, insertTag, { name, color: '#C4600F' }, 0);
  await runTask(diary, changeWorkoutTags, workoutIds, { addedTagIds: [tagId], removedTagIds: [] });
  return tagId;
}

/** By default at `ORIGIN`, with a radius of 100 m and auto check-in on. */
export async function addVenue(
  diary,
  name,
  { position = ORIGIN, radiusM = 100, ...automation } = {},
) {
  const venueId = await runTask(diary, insertVenue, { name, ...position, radiusM });
  await runTask(diary, updateVenueAutomation, venueId, { autoCheckIn: true, ...automation });
  return venueId;
}

export function addCheckInAt(diary, venueId, dateTime) {
  diary.adapters.clock.currentTime = Date.parse(dateTime);
  return addManualCheckIn(diary, venueId);
}

export function listCheckIns(diary, venueId) {
  return runTask(diary, listVenueCheckIns, venueId, 100);
}

export const ANNOTATIONS = {
  note: 'Windy',
  tagCount: 1,
  mediaCount: 1,
  venueName: 'Track',
  durationSec: 1234,
};

/** Gives a workout one annotation of every kind, as `ANNOTATIONS` lists them. */
export async function addAnnotations(diary, workoutId) {
  await runTask(diary, updateNote, workoutId, ANNOTATIONS.note);
  await addTag(diary, 'Intervals', [workoutId]);
  await attachMedia(diary, workoutId, [await createPickedMedia(diary.adapters)]);
  await runTask(diary, setWorkoutVenue, workoutId, await addVenue(diary, ANNOTATIONS.venueName));
  await correctWorkout(diary, workoutId, {
    ...NO_CORRECTIONS,
    correctedDurationSec: ANNOTATIONS.durationSec,
  });
}

/** Returns an object shaped like `ANNOTATIONS` for each workout. */
export async function listAnnotations(diary) {
  const workouts = await listWorkouts(diary);
  return Promise.all(
    workouts.map(async ({ id, tagIds, mediaCount, venueName, durationSec }) => {
      const { note } = (await loadDetail(diary, id)).workout;
      return { note, tagCount: tagIds.length, mediaCount, venueName, durationSec };
    }),
  );
}

export async function reimportWorkouts(diary, { restoresDeleted = false } = {}) {
  await diary.healthImporter.resetAnchor({ restoresDeleted });
  await diary.healthImporter.importWorkouts();
  return listWorkouts(diary);
}
