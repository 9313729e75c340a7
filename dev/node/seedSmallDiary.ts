import assert from 'node:assert/strict';

import { updateCard } from '@/db/dashboardRepository';
import { changeWorkoutTags, insertTag } from '@/db/tagRepository';
import { listWorkoutItems } from '@/db/timelineRepository';
import { insertPause, insertVenue, updateVenueAutomation } from '@/db/venueRepository';
import { updateNote } from '@/db/workoutRepository';
import { NO_CORRECTIONS } from '@/lib/recordings/resolveWorkoutSummary';
import { MS_PER_DAY, MS_PER_HOUR } from '@/lib/time';
import { logGeofenceTransition } from '@/services/checkIns/geofences';
import { addManualCheckIn } from '@/services/checkIns/manualCheckIns';
import { attachMedia } from '@/services/media/attachMedia';
import { deleteWorkout } from '@/services/workouts/deleteWorkout';
import { addManualWorkout, correctWorkout } from '@/services/workouts/editWorkout';

import { SAMPLE_LOCATIONS } from '../sampleData/locations';
import type { SampleWorkout } from '../sampleData/types';
import { createSampleWorkout } from '../sampleData/workouts';
import type { Installation } from './installation';
import type { NodeAdapters } from './nodeAdapters';
import { createPickedMedia } from './pickedFiles';

/** Returns the same run for the same `ageDays`. */
export function createSmallRun({ clock }: NodeAdapters, ageDays: number): SampleWorkout {
  const start = clock.currentTime - ageDays * MS_PER_DAY;
  return createSampleWorkout({
    kind: 'easyRun',
    start,
    seed: ageDays,
    sampleCounts: { route: 60, heartRate: 60 },
  });
}

/** Gives the stand-ins, which live in memory, three runs of which two apps recorded the newest. */
export function seedStandIns(adapters: NodeAdapters): void {
  adapters.location.access = 'always';
  for (const ageDays of [1, 2, 3])
    adapters.healthStore.saveRecord(createSmallRun(adapters, ageDays));
  const { workout } = createSmallRun(adapters, 1);
  adapters.healthStore.saveRecord({
    workout: { ...workout, healthUuid: 'copy', sourceId: 'strava', sourceName: 'Strava' },
  });
}

/** Puts at least one row in every table, through the app's own services. */
export async function seedSmallDiary({ adapters, diary }: Installation): Promise<void> {
  const { currentTime } = adapters.clock;
  await diary.settings.updateSettings({
    birthYear: 1990,
    streakTarget: 2,
    units: 'mi',
    isOnboardingComplete: true,
  });

  const venueId = await diary.database.runTransaction(async (orm) => {
    const id = await insertVenue(orm, { name: 'Park', radiusM: 500, ...SAMPLE_LOCATIONS.home });
    await updateVenueAutomation(orm, id, { autoCheckIn: true });
    await insertPause(orm, id, { days: [4], start: '22:00', end: '02:00' });
    return id;
  });
  await logGeofenceTransition(diary, { venueId, type: 'enter', position: SAMPLE_LOCATIONS.home });
  await addManualCheckIn(diary, venueId);

  seedStandIns(adapters);
  await diary.healthImporter.importWorkouts();
  const [annotated, corrected, deleted] = await diary.database.runQuery((orm) =>
    listWorkoutItems(orm, {}),
  );
  assert(annotated && corrected && deleted, 'The import must yield 3 workouts');

  await diary.database.runTransaction(async (orm) => {
    const tagId = await insertTag(orm, { name: 'Été', color: '#C4600F' }, currentTime);
    await changeWorkoutTags(orm, [annotated.id], { addedTagIds: [tagId], removedTagIds: [] });
    await updateCard(orm, 'progress', { tagIds: [tagId], metric: 'pace' });
    await updateNote(orm, annotated.id, 'Windy by the café 🌬️');
  });
  await attachMedia(diary, annotated.id, [
    await createPickedMedia(adapters, { content: 'photo bytes' }),
    await createPickedMedia(adapters, { content: 'video bytes', durationSec: 12 }),
  ]);
  await correctWorkout(diary, corrected.id, { ...NO_CORRECTIONS, correctedDistanceM: 8000 });
  await deleteWorkout(diary, deleted.id);
  await addManualWorkout(diary, {
    activityType: 'yoga',
    start: currentTime - MS_PER_HOUR,
    durationSec: 1800,
    distanceM: null,
    energyKcal: null,
    note: '',
  });
}
