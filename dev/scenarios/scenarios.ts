import { MS_PER_HOUR } from '@/lib/time';
import type { Timestamp } from '@/types/time';
import { createDemoHistory, createLargeHistory } from '../sampleData/histories';
import { createSampleWorkout } from '../sampleData/workouts';
import { seedDemoDiary } from './seedDemoDiary';
import type { Scenario } from './types';

function createNewInstall(currentTime: Timestamp): Scenario {
  const kinds = ['intervals', 'strength', 'ride'] as const;
  const records = kinds.map((kind, index) =>
    createSampleWorkout({
      kind,
      start: currentTime - (2 + 23 * index) * MS_PER_HOUR,
      seed: index + 1,
    }),
  );
  return { records };
}

function createDemo(currentTime: Timestamp): Scenario {
  const records = createDemoHistory(currentTime);
  return {
    records,
    settings: { streakTarget: 3, maxHrOverride: 190 },
    seedDiary: (diary) => seedDemoDiary(diary, records),
  };
}

export const SCENARIOS: Record<string, (currentTime: Timestamp) => Scenario> = {
  demo: createDemo,
  'new-install': createNewInstall,
  'no-workouts': () => ({ records: [] }),
  'access-denied': (currentTime) => ({
    ...createNewInstall(currentTime),
    healthAccess: 'denied',
    locationAccess: 'denied',
  }),
  'health-store-error': () => ({ records: [], healthErrorCode: 'unknown' }),
  large: (currentTime) => ({
    records: createLargeHistory({ currentTime, workoutCount: 5000, detailedCount: 500, seed: 1 }),
  }),
};

export function createScenario(name: string, currentTime: Timestamp): Scenario {
  const createNamedScenario = SCENARIOS[name];
  if (!createNamedScenario)
    throw new RangeError(
      `scenario must be one of ${Object.keys(SCENARIOS).join(', ')}; got ${name}`,
    );
  return createNamedScenario(currentTime);
}
