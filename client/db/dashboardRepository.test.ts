import { CARD_TYPES } from '@/types/dashboard';
import { runTask } from '@dev/testing/diaryActions';
import { createTestDiary } from '@dev/testing/testDiary';

import { appendCard, listCards, reorderCards, showCard, updateCard } from './dashboardRepository';

async function listShownTypes(diary) {
  return (await runTask(diary, listCards)).filter(({ hidden }) => !hidden).map(({ type }) => type);
}

it('shows all five card types by default', async () => {
  const { diary } = await createTestDiary();

  expect(await listShownTypes(diary)).toEqual(CARD_TYPES);
});

it('keeps a new order after a restart', async () => {
  const { diary, diaryManager } = await createTestDiary();
  await runTask(diary, reorderCards, CARD_TYPES.toReversed());

  await diaryManager.closeDiary();

  expect(await listShownTypes(await diaryManager.getDiary())).toEqual(CARD_TYPES.toReversed());
});

it('shows a hidden card again at the end', async () => {
  const { diary } = await createTestDiary();
  await runTask(diary, updateCard, 'streak', { hidden: true });

  await runTask(diary, showCard, 'streak');

  expect(await listShownTypes(diary)).toEqual([...CARD_TYPES.slice(1), 'streak']);
});

it('appends a second card of one type', async () => {
  const { diary } = await createTestDiary();

  await runTask(diary, appendCard, 'progress');

  expect(await listShownTypes(diary)).toEqual([...CARD_TYPES, 'progress']);
});
