import { openDatabase } from '@/db/database';
import { createTaskQueue } from '@/lib/taskQueue';
import type { Adapters } from '@/platform/types';
import { HealthImporter } from '../healthImport/HealthImporter';
import { deleteTemporaryFiles } from '../temporaryFiles';
import {
  DATABASE_FILE_NAME,
  getDiaryDirectory,
  listDiaryIds,
  MEDIA_DIRECTORY_NAME,
  readSettingsFile,
} from './diaryFiles';
import { loadPointer, savePointer } from './diaryPointer';
import { openSettingsStore, saveSettings } from './settingsStore';
import type { Diary } from './types';

/** Opens the diary that the pointer names, after finishing any switch that was interrupted. */
export async function openDiary(adapters: Adapters): Promise<Diary> {
  const { fileSystem } = adapters;
  const pointer = await loadPointer(adapters);
  const directory = getDiaryDirectory(fileSystem, pointer.activeId);

  for (const diaryId of await listDiaryIds(fileSystem)) {
    if (diaryId === pointer.activeId || diaryId === pointer.previousId) continue;
    await fileSystem.deleteEntry(getDiaryDirectory(fileSystem, diaryId));
  }
  await deleteTemporaryFiles(fileSystem);
  if (pointer.hasPendingSettings) {
    await saveSettings(adapters, await readSettingsFile(fileSystem, directory));
    await savePointer(adapters, { ...pointer, hasPendingSettings: false });
  }

  await fileSystem.createDirectory(`${directory}/${MEDIA_DIRECTORY_NAME}`);
  const storage = {
    adapters,
    directory,
    settings: await openSettingsStore(adapters),
    database: await openDatabase(adapters.sqlite, `${directory}/${DATABASE_FILE_NAME}`),
    enqueueMediaTask: createTaskQueue(),
  };
  return {
    ...storage,
    healthImporter: new HealthImporter(storage),
    canUndoRestore: pointer.previousId !== null,
  };
}
