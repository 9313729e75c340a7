import { addDays } from 'date-fns/addDays';
import { set } from 'date-fns/set';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { subWeeks } from 'date-fns/subWeeks';
import { MS_PER_HOUR } from '@/lib/time';
import type { Timestamp } from '@/types/time';
import { PROFILES } from './profiles';
import { createRandom } from './random';
import { planWeek } from './trainingPlan';
import type { SampleKind, SampleWorkout } from './types';
import { createSampleWorkout } from './workouts';

export { SAMPLE_LOCATIONS } from './locations';
export { createSampleWorkout };

const MAX_SEED = 2 ** 30;

const DEMO_WEEK_COUNT = 156;
const DEMO_SPEED_GAIN = 0.11;

const LARGE_WORKOUTS_PER_YEAR = 500;
const LARGE_MAX_YEAR_COUNT = 50;
/** Latest first. The gaps exceed the longest workout, so that no two overlap. */
const LARGE_START_HOURS = [17.5, 12, 6.5];
const LARGE_KINDS: SampleKind[] = [
  'easyRun',
  'easyRun',
  'easyRun',
  'intervals',
  'tempoRun',
  'longRun',
  'ride',
  'longRide',
  'walk',
  'hike',
  'swim',
  'strength',
  'strength',
  'yoga',
];
const LARGE_OUTDOOR_KINDS = LARGE_KINDS.filter((kind) => PROFILES[kind].surface !== null);

function createDemoWeek(currentTime: Timestamp, weekOffset: number): SampleWorkout[] {
  const monday = subWeeks(startOfISOWeek(currentTime), weekOffset);
  const random = createRandom(weekOffset);
  const speedFactor = 1.02 - (DEMO_SPEED_GAIN * weekOffset) / DEMO_WEEK_COUNT;
  return planWeek(weekOffset, monday.getMonth(), random).map(
    ({ kind, weekday, startHour, distanceM }) => {
      const minutes = startHour * 60 + random.getInteger(0, 35);
      const start = set(addDays(monday, weekday), { minutes }).getTime();
      const seed = random.getInteger(0, MAX_SEED);
      return createSampleWorkout({ kind, start, seed, distanceM, speedFactor });
    },
  );
}

/** Three years of training, newest first. It ends with a run this morning once that is past. */
export function createDemoHistory(currentTime: Timestamp): SampleWorkout[] {
  const today = startOfDay(currentTime).getTime();
  const earlierWorkouts = Array.from({ length: DEMO_WEEK_COUNT + 1 }, (_, weekOffset) =>
    createDemoWeek(currentTime, weekOffset).reverse(),
  )
    .flat()
    .filter(({ workout }) => workout.start < today);
  const morningRun = createSampleWorkout({
    kind: 'easyRun',
    start: today + 6.7 * MS_PER_HOUR,
    seed: 1,
    speedFactor: 1.02,
  });
  return [morningRun, ...earlierWorkouts].filter(({ workout }) => workout.end <= currentTime);
}

interface LargeHistoryOptions {
  currentTime: Timestamp;
  workoutCount: number;
  /** The number of newest workouts that have 3,000 route points and 700 heart rate samples. */
  detailedCount: number;
  seed: number;
}

/** Non-overlapping workouts that end yesterday, newest first. */
export function createLargeHistory(options: LargeHistoryOptions): SampleWorkout[] {
  const { currentTime, workoutCount, detailedCount, seed } = options;
  const random = createRandom(seed);
  const today = startOfDay(currentTime).getTime();
  const workoutsPerYear = Math.max(LARGE_WORKOUTS_PER_YEAR, workoutCount / LARGE_MAX_YEAR_COUNT);
  const slotsPerDay = LARGE_START_HOURS.length;
  const slotsPerWorkout = Math.max(1, (365 * slotsPerDay) / workoutsPerYear);

  return Array.from({ length: workoutCount }, (_, index) => {
    const slotIndex = Math.floor(index * slotsPerWorkout);
    const dayOffset = 1 + Math.floor(slotIndex / slotsPerDay);
    const startHour = LARGE_START_HOURS[slotIndex % slotsPerDay] ?? 0;
    const isDetailed = index < detailedCount;
    return createSampleWorkout({
      kind: random.pickItem(isDetailed ? LARGE_OUTDOOR_KINDS : LARGE_KINDS),
      start: today + (startHour - 24 * dayOffset) * MS_PER_HOUR,
      seed: random.getInteger(0, MAX_SEED),
      sampleCounts: isDetailed ? { route: 3000, heartRate: 700 } : { route: 0, heartRate: 0 },
    });
  });
}
