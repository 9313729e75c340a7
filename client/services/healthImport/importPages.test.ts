import { clearHealthReadIds } from '@/db/recordingRepository';
import { getTotals } from '@/db/statisticsRepository';
import {
  addAnnotations,
  ANNOTATIONS,
  listAnnotations,
  reimportWorkouts,
  runTask,
} from '@dev/testing/diaryActions';
import { createWorkoutFixture } from '@dev/testing/fixtures';
import { createTestDiary, importFixtures, saveFixtures } from '@dev/testing/testDiary';

const RUN = createWorkoutFixture({ healthUuid: 'run' });
const OLDER_RUN = createWorkoutFixture({ start: '2026-09-01T07:00:00Z' });

let diary, healthStore;

beforeEach(async () => {
  ({ diary } = await createTestDiary());
  ({ healthStore } = diary.adapters);
  healthStore.pageSize = 1;
});

describe('the anchor', () => {
  it('is not saved when the commit of its page fails', async () => {
    await importFixtures(diary, OLDER_RUN);
    saveFixtures(diary.adapters, RUN);
    diary.adapters.sqlite.failNextStatement();
    expect(await diary.healthImporter.importWorkouts()).toHaveProperty('state', 'failed');

    expect(await importFixtures(diary)).toHaveLength(2);
  });

  it('limits the next import to what changed', async () => {
    await importFixtures(diary, RUN, OLDER_RUN);
    const { lastImportAnchor } = diary.settings.getState();
    const listPage = jest.spyOn(healthStore, 'listWorkouts');

    await importFixtures(diary);

    expect(listPage.mock.calls).toEqual([[lastImportAnchor]]);
  });

  it('is ignored by a database with no imported workout', async () => {
    saveFixtures(diary.adapters, RUN);
    await diary.settings.updateSettings({
      lastImportAnchor: (await healthStore.listWorkouts(null)).anchor,
    });

    expect(await importFixtures(diary)).toHaveLength(1);
  });
});

describe('a workout that the store deleted', () => {
  beforeEach(async () => {
    const [workout] = await importFixtures(diary, RUN);
    await addAnnotations(diary, workout.id);
    healthStore.deleteRecord('run');
  });

  it('stays listed, marked as removed', async () => {
    expect(await importFixtures(diary)).toMatchObject([{ deletedInHealth: true }]);
  });

  it('keeps its annotations', async () => {
    await importFixtures(diary);

    expect(await listAnnotations(diary)).toEqual([ANNOTATIONS]);
  });

  it('still counts in statistics', async () => {
    await importFixtures(diary);

    expect(await runTask(diary, getTotals, {})).toMatchObject({ workoutCount: 1, distanceM: 5000 });
  });

  it('is marked by its absence from a complete read after the token expired', async () => {
    healthStore.expireAnchors();

    expect(await importFixtures(diary, OLDER_RUN)).toMatchObject([
      { deletedInHealth: true },
      { deletedInHealth: false },
    ]);
  });

  it('is not marked by absence when another installation read it', async () => {
    await runTask(diary, clearHealthReadIds);
    healthStore.expireAnchors();
    await importFixtures(diary, OLDER_RUN);
    healthStore.expireAnchors();

    expect((await importFixtures(diary))[0].deletedInHealth).toBe(false);
  });

  it('is not marked by an empty read from the beginning, as after revoked access', async () => {
    healthStore.expireAnchors();

    expect(await reimportWorkouts(diary)).toMatchObject([{ deletedInHealth: false }]);
  });
});

it.each([
  [['run'], false],
  [['run', 'copy'], true],
])(
  'after deleting %j of two merged recordings, deletedInHealth is %p',
  async (ids, deletedInHealth) => {
    await importFixtures(diary, RUN, { ...RUN, healthUuid: 'copy', sourceName: 'Strava' });
    for (const id of ids) healthStore.deleteRecord(id);

    expect(await importFixtures(diary)).toMatchObject([{ deletedInHealth }]);
  },
);
