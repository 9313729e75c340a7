import { registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { IMPORT_TASK_NAME } from './importTask';
import type { BackgroundImport } from './types';

// An installed app keeps its registered interval until the task is unregistered.
const MIN_INTERVAL_MINUTES = 60;

export function createDeviceBackgroundImport(): BackgroundImport {
  return {
    registerTask: () =>
      registerTaskAsync(IMPORT_TASK_NAME, { minimumInterval: MIN_INTERVAL_MINUTES }),
    unregisterTask: () => unregisterTaskAsync(IMPORT_TASK_NAME),
  };
}
