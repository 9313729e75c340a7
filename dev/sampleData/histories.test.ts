import { calculateDistanceM } from '@/lib/geo';
import { calculateRouteDistanceM } from '@/lib/route/track';
import { createDemoHistory, createLargeHistory } from './histories';
import { SAMPLE_LOCATIONS } from './locations';
import { createSampleWorkout } from './workouts';

const currentTime = new Date(2026, 9, 8, 12).getTime();
const YEAR_MS = 365.25 * 86_400_000;

function findOverlaps(history) {
  return history
    .slice(1)
    .filter(({ workout }, index) => workout.end > history[index].workout.start);
}

describe('createDemoHistory', () => {
  it('ends today', () => {
    const [{ workout }] = createDemoHistory(currentTime);

    expect(new Date(workout.start).toDateString()).toBe(new Date(currentTime).toDateString());
  });

  it('holds no workout that ends after currentTime', () => {
    const earlyTime = new Date(2026, 9, 8, 7).getTime();

    expect(createDemoHistory(earlyTime)[0].workout.end).toBeLessThanOrEqual(earlyTime);
  });

  it('lists workouts newest first without overlaps', () => {
    expect(findOverlaps(createDemoHistory(currentTime))).toEqual([]);
  });
});

describe('createLargeHistory', () => {
  it('fits 50,000 workouts into 50 years without overlaps', () => {
    const history = createLargeHistory({
      currentTime,
      workoutCount: 50_000,
      detailedCount: 0,
      seed: 1,
    });

    expect(findOverlaps(history)).toEqual([]);
    expect(currentTime - history.at(-1).workout.start).toBeLessThan(50 * YEAR_MS);
  });

  it('gives details to the newest detailedCount workouts only', () => {
    const history = createLargeHistory({ currentTime, workoutCount: 3, detailedCount: 2, seed: 1 });

    expect(history.map((sample) => sample.getRoute().length)).toEqual([3000, 3000, 0]);
    expect(history.map((sample) => sample.getHeartRateSamples().length)).toEqual([700, 700, 0]);
  });
});

describe('createSampleWorkout', () => {
  it.each(['easyRun', 'intervals', 'longRide', 'hike'])(
    'matches the route length of %s to distanceM',
    (kind) => {
      const { workout, getRoute } = createSampleWorkout({ kind, start: currentTime, seed: 4 });

      expect(
        calculateRouteDistanceM(getRoute(), workout.activityType) / workout.distanceM,
      ).toBeCloseTo(1, 2);
    },
  );

  it('starts intervals at the track', () => {
    const { getRoute } = createSampleWorkout({ kind: 'intervals', start: currentTime, seed: 4 });

    expect(calculateDistanceM(getRoute()[0], SAMPLE_LOCATIONS.track)).toBeLessThan(5);
  });

  it('returns the same route on every call', () => {
    const { getRoute } = createSampleWorkout({ kind: 'walk', start: currentTime, seed: 4 });

    expect(getRoute()).toEqual(getRoute());
  });

  it('matches the highest heart rate sample to maxHr', () => {
    const sample = createSampleWorkout({ kind: 'intervals', start: currentTime, seed: 4 });

    expect(Math.max(...sample.getHeartRateSamples().map(({ bpm }) => bpm))).toBe(
      sample.workout.maxHr,
    );
  });
});
