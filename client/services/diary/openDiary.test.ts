import { createWorkoutFixture } from '@dev/testing/fixtures';
import { US_LOCALE } from '@dev/testing/locales';
import {
  createTestDiary,
  createTestInstallation,
  importFixtures,
  listWorkouts,
} from '@dev/testing/testDiary';

describe('the settings', () => {
  it("start with a target of 1 and the region's unit", async () => {
    const { adapters, diaryManager } = createTestInstallation();
    adapters.region = US_LOCALE;

    const { settings } = await diaryManager.getDiary();

    expect(settings.getState()).toMatchObject({
      streakTarget: 1,
      units: 'mi',
      theme: 'system',
      isOnboardingComplete: false,
    });
  });

  it('keep concurrent updates through a restart', async () => {
    const { diary, diaryManager } = await createTestDiary();
    await Promise.all([
      diary.settings.updateSettings({ theme: 'dark' }),
      diary.settings.updateSettings({ streakTarget: 3 }),
    ]);

    await diaryManager.closeDiary();

    expect((await diaryManager.getDiary()).settings.getState()).toMatchObject({
      theme: 'dark',
      streakTarget: 3,
    });
  });

  it('refuse an invalid update', async () => {
    const { diary } = await createTestDiary();

    await expect(diary.settings.updateSettings({ streakTarget: 15 })).rejects.toThrow(
      'streakTarget',
    );

    expect(diary.settings.getState().streakTarget).toBe(1);
  });
});

it('opens one diary for concurrent callers', async () => {
  const { diaryManager } = createTestInstallation();

  const [first, second] = await Promise.all([diaryManager.getDiary(), diaryManager.getDiary()]);

  expect(second).toBe(first);
});

it('keeps the diary when the key-value store has lost its pointer', async () => {
  const { adapters, diary, diaryManager } = await createTestDiary();
  const workouts = await importFixtures(diary, createWorkoutFixture());
  await diaryManager.closeDiary();

  await adapters.keyValueStore.removeItem('diaryPointer');

  expect(await listWorkouts(await diaryManager.getDiary())).toEqual(workouts);
});

it('gives an invalid stored setting its default, and keeps the others', async () => {
  const { adapters, diaryManager } = createTestInstallation();
  await adapters.keyValueStore.setItem('settings', '{"streakTarget":99,"units":"mi"}');

  const { settings } = await diaryManager.getDiary();

  expect(settings.getState()).toMatchObject({ streakTarget: 1, units: 'mi' });
});
