import { BackgroundTaskResult } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

export const IMPORT_TASK_NAME = 'import-workouts';

/** Call this at module scope of the entry file: an event for an undefined task unregisters it. */
export function defineImportTask(runImport: () => Promise<void>): void {
  defineTask(IMPORT_TASK_NAME, async () => {
    try {
      await runImport();
      return BackgroundTaskResult.Success;
    } catch (error) {
      console.error('The background import failed', error);
      return BackgroundTaskResult.Failed;
    }
  });
}
