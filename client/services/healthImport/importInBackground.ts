import type { DiaryManager } from '../diary/DiaryManager';

/** The background task's handler. Rejects when the import fails, so that the system retries. */
export async function importInBackground(diaryManager: DiaryManager): Promise<void> {
  const { adapters, healthImporter, settings } = await diaryManager.getDiary();
  if (!settings.getState().isOnboardingComplete) return;
  if (!(await adapters.healthStore.canReadInBackground())) return;
  const status = await healthImporter.importWorkouts();
  if (status.state === 'failed') throw new Error(`Background import failed: ${status.message}`);
}
