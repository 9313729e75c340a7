import { toLocalTime } from '@/lib/time';
import {
  addAnnotations,
  ANNOTATIONS,
  listAnnotations,
  reimportWorkouts,
} from '@dev/testing/diaryActions';
import { addRoute, createWorkoutFixture } from '@dev/testing/fixtures';
import { createTestDiary, importFixtures, saveFixtures } from '@dev/testing/testDiary';
import { setDeviceTimeZone } from '@dev/testing/timeZones';

const RUN = createWorkoutFixture({ healthUuid: 'old', start: '2026-07-01T08:00:00+01:00' });

let diary, healthStore;

beforeEach(async () => {
  ({ diary } = await createTestDiary());
  ({ healthStore } = diary.adapters);
});

/** Imports a fixture with `fields` that the fixture format cannot express. */
function importWithFields(fixture, fields) {
  saveFixtures(diary.adapters, fixture);
  Object.assign(healthStore.listRecords().at(-1).workout, fields);
  return importFixtures(diary);
}

describe('a run at 08:00 in London', () => {
  const listLocalTimes = (workouts) =>
    workouts.map(({ start, utcOffsetSec }) => toLocalTime(start, utcOffsetSec));
  const copy = { ...addRoute(RUN), healthUuid: 'copy', sourceName: 'Strava' };

  beforeEach(() => setDeviceTimeZone('America/New_York'));

  it('reads 08:00 when imported in New York', async () => {
    expect(listLocalTimes(await importFixtures(diary, RUN))).toEqual(['08:00']);
  });

  it('keeps the offset of the device in London through a re-import in New York', async () => {
    setDeviceTimeZone('Europe/London');
    await importWithFields(RUN, { utcOffsetSec: null });
    setDeviceTimeZone('America/New_York');

    expect(listLocalTimes(await reimportWorkouts(diary))).toEqual(['08:00']);
  });

  it('reads 08:00 after a richer recording without an offset joins it', async () => {
    await importFixtures(diary, RUN);

    expect(listLocalTimes(await importWithFields(copy, { utcOffsetSec: null }))).toEqual(['08:00']);
  });

  it('reads 08:00 after it joins a richer recording without an offset', async () => {
    await importWithFields(copy, { utcOffsetSec: null });

    expect(listLocalTimes(await importFixtures(diary, RUN))).toEqual(['08:00']);
  });
});

describe('an annotated workout', () => {
  const rewrite = { ...RUN, healthUuid: 'new', distanceM: 5200 };

  const SOURCE_CHANGES = {
    'updates it': () => importFixtures(diary, { ...RUN, distanceM: 5200 }),
    'deletes it and writes a new id': () => {
      healthStore.deleteRecord('old');
      return importFixtures(diary, rewrite);
    },
    'writes a new id and deletes the old one later': async () => {
      await importFixtures(diary, rewrite);
      healthStore.deleteRecord('old');
      return importFixtures(diary);
    },
    'trims its start under a new id': () => {
      healthStore.deleteRecord('old');
      return importFixtures(diary, { ...rewrite, start: '2026-07-01T08:01:30+01:00' });
    },
    'writes a new id while the token is expired': () => {
      healthStore.deleteRecord('old');
      healthStore.expireAnchors();
      return importFixtures(diary, rewrite);
    },
    'moves it to another day under its sync identifier': () =>
      importWithFields(createWorkoutFixture({ distanceM: 5200 }), { externalId: 'sync-1' }),
  };

  it.each(Object.entries(SOURCE_CHANGES))(
    'changes only in measurements when the source %s',
    async (_, changeSource) => {
      const [{ id }] = await importWithFields(RUN, { externalId: 'sync-1' });
      await addAnnotations(diary, id);

      expect(await changeSource()).toMatchObject([{ id, distanceM: 5200, deletedInHealth: false }]);
      expect(await listAnnotations(diary)).toEqual([ANNOTATIONS]);
    },
  );

  it('keeps its annotations through a re-import', async () => {
    const [{ id }] = await importFixtures(diary, RUN);
    await addAnnotations(diary, id);

    await reimportWorkouts(diary, { restoresDeleted: true });

    expect(await listAnnotations(diary)).toEqual([ANNOTATIONS]);
  });
});
