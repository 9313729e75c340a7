import { HealthStoreError } from '@/platform/health/HealthStoreError';
import { addRoute, createWorkoutFixture } from '@dev/testing/fixtures';
import {
  createTestDiary,
  importFixtures,
  listWorkouts,
  saveFixtures,
} from '@dev/testing/testDiary';

import { importInBackground } from './importInBackground';

const FIXTURES = ['01', '05', '03'].map((day) =>
  addRoute(createWorkoutFixture({ healthUuid: day, start: `2026-09-${day}T07:00:00Z` })),
);

let diary, diaryManager, importer, healthStore;

beforeEach(async () => {
  ({ diary, diaryManager } = await createTestDiary());
  importer = diary.healthImporter;
  ({ healthStore } = diary.adapters);
  saveFixtures(diary.adapters, ...FIXTURES);
});

/** Runs `action` inside the next call of a health store method, which then ends with its result. */
function interceptNextCall(methodName, action) {
  jest.spyOn(healthStore, methodName).mockImplementationOnce(async () => action());
}

it('lists the workouts of the store newest first', async () => {
  const workouts = await importFixtures(diary);

  expect(workouts.map(({ localDate }) => localDate)).toEqual([
    '2026-09-05',
    '2026-09-03',
    '2026-09-01',
  ]);
});

it('changes nothing when it runs again', async () => {
  const workouts = await importFixtures(diary);

  expect(await importFixtures(diary)).toEqual(workouts);
});

it('commits every workout before it reads the first route', async () => {
  let workoutCount;
  interceptNextCall('getRoute', async () => {
    workoutCount = (await listWorkouts(diary)).length;
    return { status: 'none' };
  });

  await importer.importWorkouts();

  expect(workoutCount).toBe(3);
});

it('reads details newest first', async () => {
  const getRoute = jest.spyOn(healthStore, 'getRoute');

  await importer.importWorkouts();

  expect(getRoute.mock.calls.flat()).toEqual(['05', '03', '01']);
});

it.each([
  [{ access: 'denied' }, { state: 'noAccess', access: 'denied' }],
  [{ access: 'undisclosed' }, { state: 'complete', isAccessConfirmed: false }],
  [{ errorCode: 'locked' }, { state: 'complete', isAccessConfirmed: false }],
  [{ errorCode: 'quota' }, { state: 'quotaReached' }],
  [{ errorCode: 'unknown' }, { state: 'failed' }],
])('keeps the rows when the store has %j, and reports %j', async (storeState, expectedStatus) => {
  const workouts = await importFixtures(diary);
  Object.assign(healthStore, storeState);

  expect(await importer.importWorkouts()).toMatchObject(expectedStatus);
  expect(await listWorkouts(diary)).toEqual(workouts);
});

describe('a second request', () => {
  it('joins the first', async () => {
    const listPage = jest.spyOn(healthStore, 'listWorkouts');

    await Promise.all([importer.importWorkouts(), importer.importWorkouts()]);

    expect(listPage).toHaveBeenCalledTimes(1);
  });

  it.each([
    [
      'meets a locked device',
      'listWorkouts',
      () => Promise.reject(new HealthStoreError('locked', 'Code=6')),
    ],
    ['finds no access', 'getAccess', () => 'denied'],
    ['is reading details', 'getRoute', () => ({ status: 'none' })],
  ])('is served when the import that it joined %s', async (_, methodName, getResult) => {
    interceptNextCall(methodName, () => {
      saveFixtures(diary.adapters, createWorkoutFixture());
      void importer.importWorkouts();
      return getResult();
    });

    await importer.importWorkouts();

    expect(await listWorkouts(diary)).toHaveLength(4);
  });

  it.each([0, 1, 2, 3, 4, 5, 6, 7, 8])(
    'is served %d microtasks after the last commit',
    async (microtaskCount) => {
      await importer.importWorkouts();
      saveFixtures(diary.adapters, FIXTURES[0]);
      void importer.importWorkouts();
      await new Promise((resolve) => {
        importer.commitCount.subscribe(() => {
          if (importer.status.getState().state === 'readingDetails') resolve();
        });
      });
      for (let index = 0; index < microtaskCount; index++) await Promise.resolve();

      expect(await importFixtures(diary, createWorkoutFixture())).toHaveLength(4);
    },
  );
});

describe('resetAnchor', () => {
  it('is not overwritten by the import that it interrupts', async () => {
    let reset;
    interceptNextCall('listWorkouts', () => {
      reset = importer.resetAnchor({ restoresDeleted: false });
      return {
        workouts: [],
        deletedIds: [],
        anchor: 'stale',
        hasMore: false,
        readId: 'read',
        completeFrom: null,
      };
    });

    await importer.importWorkouts();
    await reset;

    expect(diary.settings.getState().lastImportAnchor).toBeNull();
  });

  it('does not restart an importer that stops meanwhile', async () => {
    await Promise.all([importer.resetAnchor({ restoresDeleted: false }), importer.stopImports()]);

    await importer.importWorkouts();

    expect(await listWorkouts(diary)).toEqual([]);
  });
});

describe('importInBackground', () => {
  it.each([
    [true, true, 3],
    [false, true, 0],
    [true, false, 0],
  ])(
    'with onboarding complete %p and background access %p imports %d workouts',
    async (isOnboardingComplete, canRead, expectedCount) => {
      await diary.settings.updateSettings({ isOnboardingComplete });
      interceptNextCall('canReadInBackground', () => canRead);

      await importInBackground(diaryManager);

      expect(await listWorkouts(diary)).toHaveLength(expectedCount);
    },
  );

  it('rejects when the import fails, so that the system retries', async () => {
    await diary.settings.updateSettings({ isOnboardingComplete: true });
    healthStore.failNextList();

    await expect(importInBackground(diaryManager)).rejects.toThrow('Background import failed');
  });
});
