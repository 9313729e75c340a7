import { TAG_COLORS } from '@/constants/tagColors';
import type { Orm } from '@/db/database';
import { listRecordingsByUuid } from '@/db/recordingRepository';
import { changeWorkoutTags, insertTag } from '@/db/tagRepository';
import { insertPause, insertVenue, updateVenueAutomation } from '@/db/venueRepository';
import { getWorkout, updateNote } from '@/db/workoutRepository';
import { setWorkoutVenue } from '@/services/checkIns/manualCheckIns';
import { addAutoCheckIn } from '@/services/checkIns/updateCheckIns';
import type { Diary } from '@/services/diary/types';
import { importPages } from '@/services/healthImport/importPages';
import { attachMedia } from '@/services/media/attachMedia';
import { createTemporaryDirectory } from '@/services/temporaryFiles';
import type { TagInput } from '@/types/tag';
import type { Timestamp } from '@/types/time';
import { SAMPLE_LOCATIONS } from '../sampleData/locations';
import { createSamplePicture } from '../sampleData/pictures';
import type { SampleKind, SampleWorkout } from '../sampleData/types';

const [ORANGE, BLUE, GREEN, RED, PURPLE, GOLD, TEAL] = TAG_COLORS;

/** Each tag goes on every `interval`th workout of its kinds, starting at `offset`. */
const DEMO_TAGS: (TagInput & { kinds: SampleKind[]; interval?: number; offset?: number })[] = [
  { name: 'Intervals', color: ORANGE.light, kinds: ['intervals'] },
  { name: 'Long', color: BLUE.light, kinds: ['longRun', 'longRide'] },
  { name: 'Legs', color: GREEN.light, kinds: ['strength'], interval: 2 },
  { name: 'Race prep', color: RED.light, kinds: ['intervals', 'tempoRun'], interval: 2 },
  { name: 'Upper body', color: PURPLE.light, kinds: ['strength'], interval: 2, offset: 1 },
  { name: 'Race', color: GOLD.light, kinds: ['race'] },
  { name: 'With friends', color: TEAL.light, kinds: ['easyRun', 'longRide', 'hike'], interval: 5 },
];

const DEMO_NOTES: Partial<Record<SampleKind, string>> = {
  intervals: 'Legs came round after the second rep. Kept the recoveries honest.',
  longRun: 'Cold start, perfect by halfway. Café stop on the way home.',
  race: 'Went out too fast and hung on. Would do it again tomorrow.',
  strength: 'Squats felt light. Add 2.5 kg next time.',
  hike: 'Above the fog all morning.',
};

const PICTURED_KINDS: SampleKind[] = ['intervals', 'longRun', 'longRide', 'hike', 'race'];
const PICTURED_WORKOUT_COUNT = 8;
const NOTED_WORKOUT_COUNT = 40;

interface DemoWorkout {
  id: string;
  kind: SampleKind;
}

async function listDemoWorkouts(orm: Orm, samples: SampleWorkout[]): Promise<DemoWorkout[]> {
  const stored = await listRecordingsByUuid(
    orm,
    samples.map(({ workout }) => workout.healthUuid),
  );
  const idsByUuid = new Map(stored.map(({ healthUuid, workoutId }) => [healthUuid, workoutId]));
  return samples.flatMap(({ kind, workout }) => {
    const id = idsByUuid.get(workout.healthUuid);
    return id ? [{ id, kind }] : [];
  });
}

async function addTagsAndNotes(
  orm: Orm,
  demoWorkouts: DemoWorkout[],
  currentTime: Timestamp,
): Promise<void> {
  for (const { kinds, interval = 1, offset = 0, ...tag } of DEMO_TAGS) {
    const tagged = demoWorkouts
      .filter(({ kind }) => kinds.includes(kind))
      .filter((_, index) => index % interval === offset);
    const addedTagIds = [await insertTag(orm, tag, currentTime)];
    await changeWorkoutTags(
      orm,
      tagged.map(({ id }) => id),
      { addedTagIds, removedTagIds: [] },
    );
  }
  for (const { id, kind } of demoWorkouts.slice(0, NOTED_WORKOUT_COUNT)) {
    await updateNote(orm, id, DEMO_NOTES[kind] ?? '');
  }
}

/** The track's check-ins follow by themselves, as the import adds the routes. */
async function addVenues(orm: Orm, demoWorkouts: DemoWorkout[]): Promise<void> {
  const { gym, track, pool } = SAMPLE_LOCATIONS;
  const gymId = await insertVenue(orm, { name: 'Northside Gym', radiusM: 100, ...gym });
  const trackId = await insertVenue(orm, { name: 'Riverside Track', radiusM: 200, ...track });
  const poolId = await insertVenue(orm, { name: 'Town Lido', radiusM: 100, ...pool });
  await updateVenueAutomation(orm, gymId, {
    autoCheckIn: true,
    scheduleDays: [0, 1, 2, 3, 4],
    scheduleStart: '06:00',
    scheduleEnd: '22:00',
  });
  await insertPause(orm, gymId, { days: [0], start: '12:00', end: '14:00' });
  await updateVenueAutomation(orm, trackId, { autoCheckIn: true });

  for (const { id, kind } of demoWorkouts) {
    if (kind === 'strength') await addAutoCheckIn(orm, await getWorkout(orm, id), gymId);
    if (kind === 'swim') await setWorkoutVenue(orm, id, poolId);
  }
}

async function addPictures(diary: Diary, demoWorkouts: DemoWorkout[]): Promise<void> {
  const { fileSystem } = diary.adapters;
  const directory = await createTemporaryDirectory(fileSystem);
  const pictured = demoWorkouts.filter(({ kind }) => PICTURED_KINDS.includes(kind));
  let seed = 0;
  for (const [index, { id }] of pictured.slice(0, PICTURED_WORKOUT_COUNT).entries()) {
    for (let remainingCount = 3 - (index % 3); remainingCount > 0; remainingCount--) {
      seed += 1;
      const uri = `${directory}/${seed}.png`;
      await fileSystem.writeFile(uri, createSamplePicture(seed));
      await attachMedia(diary, id, [{ uri, kind: 'photo', durationSec: null }]);
    }
  }
}

/** Imports the workouts without their details, and annotates them through the app's services. */
export async function seedDemoDiary(diary: Diary, samples: SampleWorkout[]): Promise<void> {
  const { adapters, database } = diary;
  await adapters.healthStore.requestAccess();
  const pages = importPages(diary);
  while (!(await pages.next()).done);

  const demoWorkouts = await database.runQuery((orm) => listDemoWorkouts(orm, samples));
  await database.runTransaction((orm) =>
    addTagsAndNotes(orm, demoWorkouts, adapters.getCurrentTime()),
  );
  await database.runTransaction((orm) => addVenues(orm, demoWorkouts));
  await addPictures(diary, demoWorkouts);
  await adapters.location.requestBackgroundAccess();
}
