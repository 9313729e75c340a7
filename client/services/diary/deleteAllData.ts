import { createDefaultSettings } from '@/lib/validation/settings';
import { MEDIA_CACHE_DIRECTORY_NAMES } from '@/platform/files/cacheDirectories';
import { PENDING_PICK_KEY } from '../media/pickMedia';
import { createDiaryDirectory, getDiaryDirectory, writeSettingsFile } from './diaryFiles';
import type { DiaryManager } from './DiaryManager';

/** Switches to an empty diary with default settings. Opening that one deletes every other. */
export async function deleteAllData(diaryManager: DiaryManager): Promise<void> {
  const { backgroundImport, fileSystem, keyValueStore, location, region } = diaryManager.adapters;
  const diaryId = await createDiaryDirectory(fileSystem);
  const settings = createDefaultSettings(region.defaultUnits);
  await writeSettingsFile(fileSystem, getDiaryDirectory(fileSystem, diaryId), settings);

  await location.setGeofences([]);
  await backgroundImport.unregisterTask();
  await keyValueStore.removeItem(PENDING_PICK_KEY);
  for (const name of MEDIA_CACHE_DIRECTORY_NAMES) {
    await fileSystem.deleteEntry(`${fileSystem.cacheDirectory}/${name}`);
  }
  await diaryManager.switchDiary({ activeId: diaryId, previousId: null });
}
