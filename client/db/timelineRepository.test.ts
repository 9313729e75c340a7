import { addDays } from '@/lib/time';
import { runTask } from '@dev/testing/diaryActions';
import { createWorkoutFixture } from '@dev/testing/fixtures';
import { createTestDiary, importFixtures } from '@dev/testing/testDiary';

import { getTimelinePage } from './timelineRepository';

it('pages through workouts with equal start times without a gap or a repeat', async () => {
  const { diary } = await createTestDiary();
  const fixtures = Array.from({ length: 40 }, (_, index) =>
    createWorkoutFixture({ healthUuid: `id-${index}` }),
  );
  const workouts = await importFixtures(diary, ...fixtures);

  const firstPage = await runTask(diary, getTimelinePage, {}, null);
  const lastPage = await runTask(diary, getTimelinePage, {}, firstPage.nextCursor);

  expect([...firstPage.workouts, ...lastPage.workouts]).toEqual(workouts);
  expect(lastPage.nextCursor).toBeNull();
});

it('totals a whole week that continues on the next page', async () => {
  const { diary } = await createTestDiary();
  const fixtures = Array.from({ length: 35 }, (_, index) =>
    createWorkoutFixture({ start: `${addDays('2026-08-03', index)}T07:00:00Z` }),
  );
  await importFixtures(diary, ...fixtures);

  const { weeks } = await runTask(diary, getTimelinePage, {}, null);

  expect(weeks).toContainEqual({
    weekStart: '2026-08-03',
    workoutCount: 7,
    durationSec: 10_500,
    distanceM: 35_000,
  });
});
