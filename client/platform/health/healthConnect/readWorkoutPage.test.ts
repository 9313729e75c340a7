import {
  createNativeError,
  deleteSession,
  formatInstant,
  healthConnect,
  resetHealthConnect,
  saveSession,
} from '@dev/testing/native/healthConnect';
import { DAY_MS, END, healthConnectDriver, START } from '@dev/testing/native/healthStoreDrivers';
import { readAllPages } from '@dev/testing/native/readAllPages';

jest.mock('react-native', () => jest.requireActual('@dev/testing/native/reactNative'));
jest.mock('@kingstinct/react-native-healthkit', () =>
  jest.requireActual('@dev/testing/native/healthKit'),
);

const store = healthConnectDriver.createStore();

function savePastSession(ageDays, fields = {}) {
  const id = `day-${ageDays}`;
  saveSession({ id, start: START - ageDays * DAY_MS, end: END - ageDays * DAY_MS, ...fields });
  return id;
}

function saveDailySessions(sessionCount) {
  return Array.from({ length: sessionCount }, (_, index) => savePastSession(index));
}

function listCompleteFromValues({ pages }) {
  return pages.flatMap((page) => page.completeFrom ?? []);
}

beforeEach(resetHealthConnect);

describe('session fields', () => {
  const pause = {
    startTime: formatInstant(START + 60_000),
    endTime: formatInstant(START + 180_000),
  };

  it.each([
    [{ segments: [{ ...pause, segmentType: 39 }] }, { durationSec: 1380 }],
    [{ segments: [{ ...pause, segmentType: 44 }] }, { durationSec: 1500 }],
    [{ startZoneOffset: { id: '-05:00', totalSeconds: -18_000 } }, { utcOffsetSec: -18_000 }],
    [{ startZoneOffset: null }, { utcOffsetSec: null }],
    [{ clientRecordId: 'activity-7' }, { externalId: 'activity-7' }],
    [{ origin: 'com.sec.android.app.shealth' }, { sourceName: 'Samsung Health' }],
    [{ origin: 'com.strava' }, { sourceName: 'Strava', sourceId: 'com.strava' }],
    [{ exerciseType: 57 }, { activityType: 'running' }],
    [{ exerciseType: 9 }, { activityType: 'cycling' }],
    [{ exerciseType: 81 }, { activityType: 'strength' }],
    [{ exerciseType: 74 }, { activityType: 'swimming' }],
    [{ exerciseType: 999 }, { activityType: 'other' }],
  ])('converts %j to %j', async (fields, expectedFields) => {
    savePastSession(0, fields);

    expect((await readAllPages(store)).workouts).toMatchObject([expectedFields]);
  });
});

describe('paging', () => {
  it('stops at an empty page token', async () => {
    healthConnect.lastPageToken = '';
    const expectedIds = saveDailySessions(60);

    expect((await readAllPages(store)).ids).toEqual(expectedIds);
  });

  it('lists a session that is written during the full read', async () => {
    saveDailySessions(60);
    const { anchor } = await store.listWorkouts(null);
    const newId = savePastSession(-1);

    expect((await readAllPages(store, anchor)).ids).toContain(newId);
  });

  it('reads every page of changes', async () => {
    const { anchor } = await readAllPages(store);
    const expectedIds = saveDailySessions(250);

    expect((await readAllPages(store, anchor)).ids).toEqual(expectedIds);
  });

  it('lists older sessions once the history permission is granted', async () => {
    const expectedIds = [savePastSession(0), savePastSession(90)];
    healthConnect.readableFrom = START - 30 * DAY_MS;
    const { anchor } = await readAllPages(store);
    healthConnect.readableFrom = 0;

    expect((await readAllPages(store, anchor)).ids).toEqual(expectedIds);
  });
});

describe('after the changes token expires', () => {
  let firstRead;

  beforeEach(async () => {
    saveDailySessions(60);
    firstRead = await readAllPages(store);
    deleteSession('day-3');
    healthConnect.tokenGeneration += 1;
  });

  it('lists every remaining session again', async () => {
    const { ids } = await readAllPages(store, firstRead.anchor);

    expect(ids).toEqual(firstRead.ids.filter((id) => id !== 'day-3'));
  });

  it('changes readId', async () => {
    const page = await store.listWorkouts(firstRead.anchor);

    expect(page.readId).not.toBe(firstRead.pages[0].readId);
  });

  it('sets completeFrom only on the last page of the full read', async () => {
    const { pages } = await readAllPages(store, firstRead.anchor);

    expect(pages.map((page) => page.completeFrom)).toEqual([null, START - 59 * DAY_MS, null]);
  });

  it('limits completeFrom to the history that is still readable', async () => {
    healthConnect.readableFrom = START - 10 * DAY_MS;

    const secondRead = await readAllPages(store, firstRead.anchor);

    expect(listCompleteFromValues(secondRead)).toEqual([START - 10 * DAY_MS]);
  });

  it('leaves completeFrom null when nothing is readable', async () => {
    healthConnect.readableFrom = END;

    expect(listCompleteFromValues(await readAllPages(store, firstRead.anchor))).toEqual([]);
  });

  it('leaves completeFrom null when a record was skipped', async () => {
    savePastSession(5, { isInvalid: true });

    expect(listCompleteFromValues(await readAllPages(store, firstRead.anchor))).toEqual([]);
  });
});

describe('invalid records', () => {
  it.each([0, 70, 119])('skips only the invalid session at index %i', async (invalidIndex) => {
    const ids = saveDailySessions(120);
    const invalidId = savePastSession(invalidIndex, { isInvalid: true });

    const fullRead = await readAllPages(store);

    expect([...new Set(fullRead.ids)]).toEqual(ids.filter((id) => id !== invalidId));
  });

  it('lists the valid sessions of a changes page that holds an invalid one', async () => {
    const { anchor } = await readAllPages(store);
    savePastSession(1, { isInvalid: true });
    const validId = savePastSession(0);

    expect((await readAllPages(store, anchor)).ids).toContain(validId);
  });

  it('does not repeat the full read when the oldest session is invalid', async () => {
    savePastSession(0);
    savePastSession(1, { isInvalid: true });
    const { anchor } = await readAllPages(store);

    expect((await readAllPages(store, anchor)).pages).toHaveLength(1);
  });

  it('rejects when every range is refused', async () => {
    saveDailySessions(60);
    const { anchor } = await store.listWorkouts(null);
    healthConnect.onRead = () => {
      throw createNativeError('ARGUMENT_VALIDATION_ERROR', 'Invalid request');
    };

    await expect(readAllPages(store, anchor)).rejects.toMatchObject({ code: 'unknown' });
  });
});
