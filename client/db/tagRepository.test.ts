import { addTag, runTask } from '@dev/testing/diaryActions';
import { createWorkoutFixture } from '@dev/testing/fixtures';
import { createTestDiary, importFixtures, listWorkouts } from '@dev/testing/testDiary';

import { listCards, updateCard } from './dashboardRepository';
import { changeWorkoutTags, countTagUsage, deleteTag, listTags, updateTag } from './tagRepository';

let diary, workoutIds, tagId;

beforeEach(async () => {
  ({ diary } = await createTestDiary());
  const workouts = await importFixtures(
    diary,
    createWorkoutFixture(),
    createWorkoutFixture({ start: '2026-10-01T07:00:00Z' }),
  );
  workoutIds = workouts.map(({ id }) => id);
  tagId = await addTag(diary, 'Été', workoutIds);
});

it('refuses a name that differs only in case and surrounding space', async () => {
  await expect(addTag(diary, ' été ')).rejects.toHaveProperty(
    'cause.message',
    expect.stringContaining('UNIQUE'),
  );
});

it('allows a rename that changes only the case', async () => {
  await runTask(diary, updateTag, tagId, { name: 'ÉTÉ', color: '#2F78C4' });

  expect(await runTask(diary, listTags)).toMatchObject([{ name: 'ÉTÉ' }]);
});

it('adds and removes tags in bulk, also where a workout has the tag already', async () => {
  const addedTagId = await addTag(diary, 'Hills', [workoutIds[0]]);

  await runTask(diary, changeWorkoutTags, workoutIds, {
    addedTagIds: [addedTagId],
    removedTagIds: [tagId],
  });

  expect(await runTask(diary, countTagUsage)).toEqual({ [addedTagId]: 2 });
});

it('accepts more workout ids than SQLite has parameters, and skips unknown ones', async () => {
  const unknownIds = Array.from({ length: 40_000 }, (_, index) => `unknown-${index}`);

  const addedTagId = await addTag(diary, 'Hills', [...unknownIds, ...workoutIds]);

  expect(await runTask(diary, countTagUsage)).toHaveProperty(addedTagId, 2);
});

it('keeps the workouts of a deleted tag', async () => {
  await runTask(diary, deleteTag, tagId);

  expect(await listWorkouts(diary)).toMatchObject([{ tagIds: [] }, { tagIds: [] }]);
});

it('removes a deleted tag from card filters', async () => {
  const otherTagId = await addTag(diary, 'Hills');
  await runTask(diary, updateCard, 'streak', { tagIds: [tagId, otherTagId] });

  await runTask(diary, deleteTag, tagId);

  expect((await runTask(diary, listCards))[0].tagIds).toEqual([otherTagId]);
});
