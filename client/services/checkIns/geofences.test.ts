import { listGeofenceEvents } from '@/db/geofenceEventRepository';
import { MS_PER_DAY, MS_PER_MINUTE } from '@/lib/time';
import { addCheckInAt, addVenue, listCheckIns, runTask } from '@dev/testing/diaryActions';
import { addRoute, createWorkoutFixture, moveNorth, ORIGIN } from '@dev/testing/fixtures';
import { createTestDiary, importFixtures, TEST_TIME } from '@dev/testing/testDiary';
import { logGeofenceTransition, syncGeofences } from './geofences';

const WORKOUT = createWorkoutFixture({ activityType: 'strength' });

let diary, adapters, gymId;

beforeEach(async () => {
  ({ diary, adapters } = await createTestDiary());
  adapters.location.access = 'always';
  gymId = await addVenue(diary, 'Gym', { radiusM: 50 });
});

/** `offsetMinutes` counts from the start of `WORKOUT`. */
async function logEvent(type, offsetMinutes, venueId = gymId) {
  adapters.clock.currentTime = Date.parse(WORKOUT.start) + offsetMinutes * MS_PER_MINUTE;
  await logGeofenceTransition(diary, { venueId, type, position: null });
  adapters.clock.currentTime = TEST_TIME;
}

describe('logGeofenceTransition, then an import without a route', () => {
  it.each([
    [
      'an enter before and an exit after',
      1,
      [
        ['enter', -10],
        ['exit', 40],
      ],
    ],
    ['a missing exit', 1, [['enter', -239]]],
    ['an enter that has expired', 0, [['enter', -240]]],
    [
      'a replayed enter that refreshes an expired one',
      1,
      [
        ['enter', -600],
        ['enter', -30],
        ['enter', -30],
      ],
    ],
    [
      'replayed exits around the visit',
      1,
      [
        ['exit', -60],
        ['enter', -10],
        ['exit', 40],
        ['exit', 90],
      ],
    ],
    ['an enter delivered 6 minutes late', 1, [['enter', 6]]],
    ['an enter delivered 7 minutes late', 0, [['enter', 7]]],
    [
      'an exit before the start',
      0,
      [
        ['enter', -30],
        ['exit', -20],
      ],
    ],
    ['a missing enter', 0, [['exit', 40]]],
  ])('after %s makes %d check-ins', async (_, expectedCount, events) => {
    for (const event of events) await logEvent(...event);

    await importFixtures(diary, WORKOUT);

    expect(await listCheckIns(diary, gymId)).toHaveLength(expectedCount);
  });

  it('checks in at the gym although the import runs at home', async () => {
    const homeId = await addVenue(diary, 'Home', {
      position: adapters.location.positionResult.position,
    });
    await logEvent('enter', -10);
    await logEvent('enter', 60, homeId);

    expect(await importFixtures(diary, WORKOUT)).toMatchObject([{ venueName: 'Gym' }]);
  });

  it('withdraws the check-in when a late route starts elsewhere', async () => {
    await logEvent('enter', -10);
    await importFixtures(diary, WORKOUT);

    await importFixtures(diary, addRoute(WORKOUT, { from: moveNorth(ORIGIN, 900) }));

    expect(await listCheckIns(diary, gymId)).toEqual([]);
  });
});

describe('the event log', () => {
  const listEvents = () => runTask(diary, listGeofenceEvents, 0, Number.MAX_SAFE_INTEGER);

  it('skips an event of a deleted venue', async () => {
    await logEvent('enter', 0, 'deleted');

    expect(await listEvents()).toEqual([]);
  });

  it.each([
    [30, 1],
    [31, 0],
  ])('after %d days holds %d events', async (ageDays, expectedCount) => {
    await logEvent('enter', 0);
    adapters.clock.currentTime = Date.parse(WORKOUT.start) + ageDays * MS_PER_DAY;

    await syncGeofences(diary);

    expect(await listEvents()).toHaveLength(expectedCount);
  });
});

describe('syncGeofences', () => {
  it('registers only the automatic venues', async () => {
    await addVenue(diary, 'Pool', { autoCheckIn: false });

    await syncGeofences(diary);

    expect(adapters.location.geofences).toEqual([{ venueId: gymId, ...ORIGIN, radiusM: 50 }]);
  });

  it('unregisters every region when background access is revoked', async () => {
    await syncGeofences(diary);
    adapters.location.access = 'foreground';

    await syncGeofences(diary);

    expect(adapters.location.geofences).toEqual([]);
  });

  it('keeps the most recently visited venues within the platform limit', async () => {
    const poolId = await addVenue(diary, 'Pool');
    await addCheckInAt(diary, gymId, '2026-09-01T12:00:00Z');
    await addCheckInAt(diary, poolId, '2026-10-01T12:00:00Z');
    adapters.location.maxGeofenceCount = 1;

    await syncGeofences(diary);

    expect(adapters.location.geofences).toMatchObject([{ venueId: poolId }]);
  });
});
