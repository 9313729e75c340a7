import * as fc from 'fast-check';

import { addDays } from '@/lib/time';
import { setWorkoutVenue } from '@/services/checkIns/manualCheckIns';
import { addTag, addVenue, runTask } from '@dev/testing/diaryActions';
import { createWorkoutFixture } from '@dev/testing/fixtures';
import { createTestDiary, importFixtures, listWorkouts } from '@dev/testing/testDiary';

import { getTotals } from './statisticsRepository';
import { updateNote } from './workoutRepository';

function importActivities(diary, activityTypes) {
  const fixtures = activityTypes.map((activityType, index) =>
    createWorkoutFixture({ activityType, start: `${addDays('2026-09-01', -index)}T07:00:00Z` }),
  );
  return importFixtures(diary, ...fixtures);
}

it('agrees with the definitions of "any" and "all" for every combination of tags', async () => {
  const { diary } = await createTestDiary();
  const imported = await importActivities(diary, [
    ...Array(16).fill('running'),
    ...Array(16).fill('cycling'),
  ]);
  const allTagIds = [];
  for (const bit of [1, 2, 4, 8]) {
    allTagIds.push(
      await addTag(
        diary,
        `Tag ${bit}`,
        imported.filter((_, index) => index & bit).map(({ id }) => id),
      ),
    );
  }
  const workouts = await listWorkouts(diary);
  const filterArbitrary = fc.record({
    tagIds: fc.array(fc.constantFrom(...allTagIds), { maxLength: 5 }),
    tagMatch: fc.constantFrom('any', 'all'),
    activityType: fc.constantFrom(null, 'running', 'cycling', 'yoga'),
  });

  const property = fc.asyncProperty(filterArbitrary, async (filter) => {
    const { tagIds, tagMatch, activityType } = filter;
    const expectedWorkouts = workouts.filter((workout) => {
      const hasTag = (tagId) => workout.tagIds.includes(tagId);
      const matchesTags = tagMatch === 'all' ? tagIds.every(hasTag) : tagIds.some(hasTag);
      return (
        (tagIds.length === 0 || matchesTags) && [null, workout.activityType].includes(activityType)
      );
    });

    expect(await listWorkouts(diary, filter)).toEqual(expectedWorkouts);
    expect(await runTask(diary, getTotals, filter)).toHaveProperty(
      'workoutCount',
      expectedWorkouts.length,
    );
  });

  await fc.assert(property, { seed: 1, numRuns: 200 });
});

it.each([
  ['CAFE', ['running']],
  ['crème', ['running']],
  ['%', ['running']],
  ['_', ['cycling']],
  ["o'neil", ['cycling']],
  ['"fast"', ['cycling']],
  ['\\', ['cycling']],
  ['ete', ['strength']],
  ['gym', ['strength']],
  ['cycl', ['cycling']],
  ['sondre', ['yoga']],
  ['effort running', ['running']],
  ['effort cycling', []],
  ["' or 1=1 --", []],
  ['  ', ['running', 'cycling', 'strength', 'yoga']],
])('searches notes, tags, activities and venues for %p', async (searchText, expectedTypes) => {
  const { diary } = await createTestDiary();
  const [run, ride, gym, yoga] = await importActivities(diary, [
    'running',
    'cycling',
    'strength',
    'yoga',
  ]);
  await runTask(diary, updateNote, run.id, '100% effort, then café creme');
  await runTask(diary, updateNote, ride.id, 'O’Neil was “fast” on loop_2\\3');
  await addTag(diary, 'Été', [gym.id]);
  await runTask(diary, setWorkoutVenue, yoga.id, await addVenue(diary, 'Søndre Hall'));

  const matches = await listWorkouts(diary, { searchText });

  expect(matches.map(({ activityType }) => activityType)).toEqual(expectedTypes);
});
