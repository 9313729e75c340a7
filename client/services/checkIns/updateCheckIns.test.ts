import { insertPause, updateVenue } from '@/db/venueRepository';
import { parseFixtureWorkout } from '@dev/scenarios/fixture';
import { addVenue, listCheckIns, reimportWorkouts, runTask } from '@dev/testing/diaryActions';
import { addRoute, createWorkoutFixture, moveNorth, ORIGIN } from '@dev/testing/fixtures';
import { createTestDiary, importFixtures } from '@dev/testing/testDiary';

import { deleteWorkout } from '../workouts/deleteWorkout';
import { deleteCheckIn, setWorkoutVenue } from './manualCheckIns';
import { listPastMatches, matchPastWorkouts } from './matchPastWorkouts';

function createRun(start, distanceFromVenueM = 40) {
  return addRoute(createWorkoutFixture({ start }), { from: moveNorth(ORIGIN, distanceFromVenueM) });
}

const RUN = createRun('2026-10-06T19:00:00+02:00');

let diary, adapters;

beforeEach(async () => {
  ({ diary, adapters } = await createTestDiary());
  adapters.location.access = 'always';
});

describe('an automatic check-in', () => {
  let venueId;

  beforeEach(async () => {
    venueId = await addVenue(diary, 'Park');
  });

  it.each([
    ['Monday 18:00', '2026-10-05T18:00:00+02:00', []],
    ['Monday 19:00', '2026-10-05T19:00:00+02:00', []],
    ['Monday 19:00 in Los Angeles', '2026-10-05T19:00:00-07:00', []],
    ['Monday 20:00', '2026-10-05T20:00:00+02:00', [{ source: 'auto' }]],
    ['Tuesday 19:00', '2026-10-06T19:00:00+02:00', [{ source: 'auto' }]],
  ])(
    'follows a Monday pause of 18:00–20:00 for a run on %s',
    async (_, start, expectedCheckIns) => {
      await runTask(diary, insertPause, venueId, { days: [0], start: '18:00', end: '20:00' });

      await importFixtures(diary, createRun(start));

      expect(await listCheckIns(diary, venueId)).toMatchObject(expectedCheckIns);
    },
  );

  it('is made every day, all day by default', async () => {
    const starts = [1, 2, 3, 4, 5, 6, 7].flatMap((day) => [
      `2026-09-0${day}T00:00:00Z`,
      `2026-09-0${day}T23:59:00Z`,
    ]);

    await importFixtures(diary, ...starts.map((start) => createRun(start)));

    expect(await listCheckIns(diary, venueId)).toHaveLength(14);
  });

  it.each([
    ['foreground', 'Park'],
    ['approximate', null],
    ['denied', null],
  ])('with %s location access gives a route the venue %p', async (access, venueName) => {
    adapters.location.access = access;

    expect(await importFixtures(diary, RUN)).toMatchObject([{ venueName }]);
  });

  it('is made once for a workout that two apps recorded and that is imported again', async () => {
    await importFixtures(diary, RUN, { ...RUN, healthUuid: 'copy', sourceName: 'Strava' });

    await reimportWorkouts(diary);

    expect(await listCheckIns(diary, venueId)).toHaveLength(1);
  });

  it('is made when the route arrives late', async () => {
    await importFixtures(diary, { ...RUN, route: [] });
    adapters.healthStore.updateDetails(RUN.healthUuid, {
      getRoute: parseFixtureWorkout(RUN).getRoute,
    });

    expect(await importFixtures(diary)).toMatchObject([{ venueName: 'Park' }]);
  });

  it('follows its workout when the source moves the start', async () => {
    await importFixtures(diary, RUN);

    const [{ start }] = await importFixtures(diary, {
      ...createRun('2025-10-06T19:00:00Z'),
      healthUuid: RUN.healthUuid,
    });

    expect(await listCheckIns(diary, venueId)).toMatchObject([{ time: start, utcOffsetSec: 0 }]);
  });

  it('is removed with its workout', async () => {
    const [workout] = await importFixtures(diary, RUN);

    await deleteWorkout(diary, workout.id);

    expect(await listCheckIns(diary, venueId)).toEqual([]);
  });

  describe.each([
    ['clears the venue', ({ workoutId }) => runTask(diary, setWorkoutVenue, workoutId, null)],
    ['deletes the check-in', ({ id }) => deleteCheckIn(diary, id)],
  ])('after the user %s', (_, undoCheckIn) => {
    beforeEach(async () => {
      await importFixtures(diary, RUN);
      await undoCheckIn((await listCheckIns(diary, venueId))[0]);
    });

    it('is not made again by a re-import', async () => {
      expect(await reimportWorkouts(diary)).toMatchObject([{ venueName: null }]);
    });

    it('is not made again by a rewrite that arrives before its deletion', async () => {
      await importFixtures(diary, { ...RUN, healthUuid: 'rewritten' });
      adapters.healthStore.deleteRecord(RUN.healthUuid);

      expect(await importFixtures(diary)).toMatchObject([{ venueName: null }]);
      expect(await listCheckIns(diary, venueId)).toEqual([]);
    });

    it('is not offered by "Match past workouts"', async () => {
      expect(await runTask(diary, listPastMatches, venueId)).toEqual([]);
    });
  });
});

describe('a past workout', () => {
  it('is not changed by a new venue', async () => {
    await importFixtures(diary, RUN);
    await addVenue(diary, 'Park');

    expect(await reimportWorkouts(diary)).toMatchObject([{ venueName: null }]);
  });

  it('is not changed by moving its venue', async () => {
    const venueId = await addVenue(diary, 'Park');
    await importFixtures(diary, RUN);
    await runTask(diary, updateVenue, venueId, {
      name: 'Park',
      radiusM: 50,
      ...moveNorth(ORIGIN, 5000),
    });

    expect(await reimportWorkouts(diary)).toMatchObject([{ venueName: 'Park' }]);
  });

  it('checks in through "Match past workouts" when it started within the radius', async () => {
    const [nearby] = await importFixtures(diary, RUN, createRun('2026-10-01T07:00:00Z', 101));
    const venueId = await addVenue(diary, 'Park', { autoCheckIn: false });

    expect(await runTask(diary, matchPastWorkouts, venueId)).toBe(1);
    expect(await listCheckIns(diary, venueId)).toMatchObject([{ workoutId: nearby.id }]);
  });
});
