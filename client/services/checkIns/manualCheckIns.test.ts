import { deleteVenue } from '@/db/venueRepository';
import { addCheckInAt, addVenue, listCheckIns, runTask } from '@dev/testing/diaryActions';
import { addRoute, createWorkoutFixture } from '@dev/testing/fixtures';
import { createTestDiary, importFixtures, listWorkouts } from '@dev/testing/testDiary';
import { deleteWorkout } from '../workouts/deleteWorkout';
import { addManualCheckIn, deleteCheckIn, setWorkoutVenue } from './manualCheckIns';
import { listPastMatches } from './matchPastWorkouts';

const toDateTime = (time) => `2026-10-06T${time}:00+02:00`;
const createRun = (time) => addRoute(createWorkoutFixture({ start: toDateTime(time) }));

// Every run starts at the park, which checks in automatically.
let diary, parkId, gymId;

beforeEach(async () => {
  ({ diary } = await createTestDiary());
  diary.adapters.location.access = 'always';
  parkId = await addVenue(diary, 'Park');
  gymId = await addVenue(diary, 'Gym', { autoCheckIn: false, scheduleDays: [] });
});

async function listVenueNames() {
  return (await listWorkouts(diary)).map(({ venueName }) => venueName);
}

describe('a manual check-in', () => {
  it('is saved outside the schedule and without location access', async () => {
    diary.adapters.location.access = 'denied';

    await addManualCheckIn(diary, gymId);

    expect(await listCheckIns(diary, gymId)).toMatchObject([{ source: 'manual', workoutId: null }]);
  });

  it('counts a double tap once', async () => {
    const outcomes = await Promise.all([
      addManualCheckIn(diary, gymId),
      addManualCheckIn(diary, gymId),
    ]);

    expect(outcomes).toEqual(['added', 'duplicate']);
    expect(await listCheckIns(diary, gymId)).toHaveLength(1);
  });

  it('at 17:50 links to an 18:00 workout imported later, with no second check-in', async () => {
    await addCheckInAt(diary, parkId, toDateTime('17:50'));
    diary.adapters.clock.currentTime = Date.parse(toDateTime('21:00'));

    const [workout] = await importFixtures(diary, createRun('18:00'));

    expect(await listCheckIns(diary, parkId)).toMatchObject([
      { source: 'manual', workoutId: workout.id },
    ]);
  });

  it('moves to a nearer workout imported later, and the first gets its own venue back', async () => {
    await importFixtures(diary, createRun('16:00'));
    await addCheckInAt(diary, gymId, toDateTime('17:50'));

    await importFixtures(diary, createRun('18:00'));

    expect(await listVenueNames()).toEqual(['Gym', 'Park']);
  });
});

describe('a workout from 18:00 to 18:25 with an automatic check-in', () => {
  let workoutId;

  beforeEach(async () => {
    [{ id: workoutId }] = await importFixtures(diary, createRun('18:00'));
  });

  it.each([
    ['20:25', 'Gym', 0],
    ['20:26', 'Park', 1],
  ])(
    'after a manual check-in at %s has the venue %s',
    async (time, expectedName, expectedAutoCount) => {
      await addCheckInAt(diary, gymId, toDateTime(time));

      expect(await listVenueNames()).toEqual([expectedName]);
      expect(await listCheckIns(diary, parkId)).toHaveLength(expectedAutoCount);
    },
  );

  it('moves its check-in to a venue set on Detail', async () => {
    const [{ id }] = await listCheckIns(diary, parkId);

    await runTask(diary, setWorkoutVenue, workoutId, gymId);

    expect(await listCheckIns(diary, gymId)).toMatchObject([{ id, source: 'manual', workoutId }]);
  });

  it('gets a new check-in when a venue is set after clearing it', async () => {
    await runTask(diary, setWorkoutVenue, workoutId, null);

    await runTask(diary, setWorkoutVenue, workoutId, gymId);

    expect(await listCheckIns(diary, gymId)).toMatchObject([
      { time: Date.parse(toDateTime('18:00')), workoutId },
    ]);
  });

  it('keeps a venue set on Detail over a later manual check-in', async () => {
    await runTask(diary, setWorkoutVenue, workoutId, gymId);

    await addCheckInAt(diary, parkId, toDateTime('18:30'));

    expect(await listVenueNames()).toEqual(['Gym']);
  });

  it('keeps a venue set on Detail when a check-in at another venue is deleted', async () => {
    const poolId = await addVenue(diary, 'Pool');
    await addCheckInAt(diary, parkId, toDateTime('18:30'));
    await addCheckInAt(diary, poolId, toDateTime('18:31'));
    await addCheckInAt(diary, gymId, toDateTime('18:32'));
    await runTask(diary, setWorkoutVenue, workoutId, gymId);

    await deleteCheckIn(diary, (await listCheckIns(diary, parkId))[0].id);

    expect(await listVenueNames()).toEqual(['Gym']);
  });

  it('leaves a manual check-in unlinked when it is deleted', async () => {
    await addCheckInAt(diary, gymId, toDateTime('18:30'));

    await deleteWorkout(diary, workoutId);

    expect(await listCheckIns(diary, gymId)).toMatchObject([{ workoutId: null, workout: null }]);
  });

  it('stays when its venue is deleted', async () => {
    await runTask(diary, deleteVenue, parkId);

    expect(await listVenueNames()).toEqual([null]);
  });

  it('takes the venue of its other check-in when its venue is deleted', async () => {
    await addCheckInAt(diary, parkId, toDateTime('18:30'));
    await addCheckInAt(diary, gymId, toDateTime('18:31'));

    await runTask(diary, deleteVenue, parkId);

    expect(await listVenueNames()).toEqual(['Gym']);
  });

  it('can be matched again after the venue set on Detail is deleted', async () => {
    await runTask(diary, setWorkoutVenue, workoutId, gymId);

    await runTask(diary, deleteVenue, gymId);

    expect(await runTask(diary, listPastMatches, parkId)).toMatchObject([{ id: workoutId }]);
  });
});

it('restores the automatic check-in when a mistaken manual one is deleted', async () => {
  await importFixtures(diary, createRun('18:00'));
  await addCheckInAt(diary, gymId, toDateTime('18:30'));
  const [mistakenCheckIn] = await listCheckIns(diary, gymId);

  await deleteCheckIn(diary, mistakenCheckIn.id);

  expect(await listVenueNames()).toEqual(['Park']);
});

it('keeps a manual check-in, unlinked, when the venue of its workout is cleared', async () => {
  const [workout] = await importFixtures(diary, createRun('16:00'));
  await addCheckInAt(diary, gymId, toDateTime('17:50'));

  await runTask(diary, setWorkoutVenue, workout.id, null);

  expect(await listCheckIns(diary, gymId)).toMatchObject([{ workoutId: null }]);
});
