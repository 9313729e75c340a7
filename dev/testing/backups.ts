import { applyRestore } from '@/services/backup/applyRestore';
import { createBackup } from '@/services/backup/createBackup';
import { stageRestore } from '@/services/backup/stageRestore';

/** Creates a backup and returns it as the document picker would. */
export async function createBackupDocument(diary) {
  await createBackup(diary);
  return diary.adapters.documentPicker.savedDocuments.at(-1);
}

/** Returns the restored diary. */
export async function restoreBackup(diaryManager, backup) {
  const { diaryId } = await stageRestore(diaryManager.adapters, backup);
  await applyRestore(diaryManager, diaryId);
  return diaryManager.getDiary();
}
