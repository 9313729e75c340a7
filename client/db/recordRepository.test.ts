import { NO_CORRECTIONS } from '@/lib/recordings/resolveWorkoutSummary';
import { deleteWorkout } from '@/services/workouts/deleteWorkout';
import { correctWorkout } from '@/services/workouts/editWorkout';
import { loadDetail, runTask } from '@dev/testing/diaryActions';
import { addRoute, createWorkoutFixture, moveNorth } from '@dev/testing/fixtures';
import { createTestDiary, importFixtures } from '@dev/testing/testDiary';

import { listRecords, saveBestEfforts } from './recordRepository';
import { updateWorkout } from './workoutRepository';

let diary, fastRun, longRun;

function createRun(date, distanceM, paceSecPerKm) {
  const durationSec = (distanceM / 1000) * paceSecPerKm;
  return addRoute(createWorkoutFixture({ start: `${date}T07:00:00Z`, distanceM, durationSec }));
}

async function getKilometreRecord() {
  return (await runTask(diary, listRecords)).find(({ distanceM }) => distanceM === 1000);
}

beforeEach(async () => {
  ({ diary } = await createTestDiary());
  [fastRun, longRun] = await importFixtures(
    diary,
    createRun('2026-09-02', 6000, 240),
    createRun('2026-09-01', 43_000, 360),
  );
});

it('finds the fastest time over each distance within any run', async () => {
  const records = (await runTask(diary, listRecords)).filter(({ kind }) => kind === 'fastest');

  expect(records.map(({ workoutId, durationSec }) => [workoutId, Math.round(durationSec)])).toEqual(
    [
      [fastRun.id, 240],
      [fastRun.id, 386],
      [fastRun.id, 1200],
      [longRun.id, 3600],
      [longRun.id, 7595],
      [longRun.id, 15_190],
    ],
  );
});

it('gives a ride the longest figures of its activity and no fastest time', async () => {
  const [ride] = await importFixtures(diary, {
    ...createRun('2026-09-03', 10_000, 180),
    activityType: 'cycling',
  });

  const { records } = await loadDetail(diary, ride.id);

  expect(records.map(({ kind }) => kind)).toEqual(['distanceM', 'durationSec', 'climbM']);
});

it('leaves a tied record with the earlier workout', async () => {
  const [repeatedRun] = await importFixtures(diary, createRun('2026-09-03', 43_000, 360));

  expect((await loadDetail(diary, repeatedRun.id)).records).toEqual([]);
});

it('lets no GPS jump set a fastest time', async () => {
  const run = createRun('2026-09-03', 5000, 300);
  run.route = run.route.map((point, index) =>
    index < 50 ? point : { ...point, ...moveNorth(point, 600) },
  );

  await importFixtures(diary, run);

  expect((await getKilometreRecord()).workoutId).toBe(fastRun.id);
});

it('promotes the next best after a deletion', async () => {
  await deleteWorkout(diary, fastRun.id);

  expect((await getKilometreRecord()).workoutId).toBe(longRun.id);
});

it('promotes the next best after a run is corrected to a ride', async () => {
  await correctWorkout(diary, fastRun.id, { ...NO_CORRECTIONS, correctedActivityType: 'cycling' });

  expect((await getKilometreRecord()).workoutId).toBe(longRun.id);
});

it('backfills workouts with an old analysis, also without health access', async () => {
  await runTask(diary, saveBestEfforts, fastRun.id, []);
  await runTask(diary, updateWorkout, fastRun.id, { routeAnalysisVersion: 0 });
  diary.adapters.healthStore.access = 'denied';

  await diary.healthImporter.importWorkouts();

  expect((await getKilometreRecord()).workoutId).toBe(fastRun.id);
});
