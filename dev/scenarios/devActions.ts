import { MS_PER_HOUR } from '@/lib/time';
import { createSampleWorkout } from '../sampleData/workouts';
import type { DevEnvironment } from './launchScenario';

/** The controls of the dev entry point, by label. */
export function createDevActions({
  diaryManager,
  healthStore,
  sqlite,
}: DevEnvironment): Record<string, () => void> {
  function addWorkout(): void {
    const currentTime = diaryManager.adapters.getCurrentTime();
    healthStore.saveRecord(
      createSampleWorkout({
        kind: 'easyRun',
        start: currentTime - MS_PER_HOUR,
        seed: currentTime % 1_000_000,
      }),
    );
  }

  function removeNewestWorkout(): void {
    const [newest] = healthStore.listRecords().sort((a, b) => b.workout.start - a.workout.start);
    if (newest) healthStore.deleteRecord(newest.workout.healthUuid);
  }

  function failRead(sql: string): void {
    if (sql.startsWith('select')) throw new Error('Injected read error');
  }

  return {
    'Add a workout to the health store': addWorkout,
    'Remove the newest from the health store': removeNewestWorkout,
    'Fail the next import': () => healthStore.failNextList(),
    'Fail the next write': () => sqlite.failNextStatement(),
    'Toggle failing reads': () => {
      sqlite.beforeStatement = sqlite.beforeStatement ? null : failRead;
    },
  };
}
