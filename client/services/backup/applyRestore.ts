import { getDiaryDirectory, readSettingsFile, writeSettingsFile } from '../diary/diaryFiles';
import type { DiaryManager } from '../diary/DiaryManager';
import { loadPointer } from '../diary/diaryPointer';
import { stageRestore } from './stageRestore';

/** Activates the diary with `diaryId`, and keeps the current one, with its settings, for undo. */
export async function applyRestore(diaryManager: DiaryManager, diaryId: number): Promise<void> {
  const { adapters, directory, settings } = await diaryManager.getDiary();
  const { activeId } = await loadPointer(adapters);
  // A repeated call would otherwise name one diary twice, and the kept one would be deleted.
  if (activeId === diaryId) return;
  await writeSettingsFile(adapters.fileSystem, directory, settings.getState());
  await diaryManager.switchDiary({ activeId: diaryId, previousId: activeId });
}

/** Swaps the active diary with the kept one, so an undo loses nothing either. */
export async function undoRestore(diaryManager: DiaryManager): Promise<void> {
  const { previousId } = await loadPointer(diaryManager.adapters);
  if (previousId === null) throw new Error('previousId is null: no restore to undo');
  await applyRestore(diaryManager, previousId);
}

/** Restores a picked backup when the active diary cannot be opened. That diary's files are kept. */
export async function replaceUnreadableDiary(diaryManager: DiaryManager): Promise<void> {
  const { adapters } = diaryManager;
  const [backup] = await adapters.documentPicker.pickDocuments({ allowsMultiple: false });
  if (!backup) return;

  const { activeId } = await loadPointer(adapters);
  const { diaryId } = await stageRestore(adapters, backup);
  const settings = await readSettingsFile(
    adapters.fileSystem,
    getDiaryDirectory(adapters.fileSystem, diaryId),
  );
  // An undo needs a settings file, and the stored settings may be what cannot be read.
  await writeSettingsFile(
    adapters.fileSystem,
    getDiaryDirectory(adapters.fileSystem, activeId),
    settings,
  );
  await diaryManager.switchDiary({ activeId: diaryId, previousId: activeId });
}
