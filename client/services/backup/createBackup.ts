import { listMediaUris } from '@/db/mediaRepository';
import { toDeviceDate, toDeviceTime } from '@/lib/time';
import type { ProgressListener } from '@/platform/zip/types';
import type { Timestamp } from '@/types/time';
import {
  DATABASE_FILE_NAME,
  MEDIA_DIRECTORY_NAME,
  SETTINGS_FILE_NAME,
  writeSettingsFile,
} from '../diary/diaryFiles';
import type { DiaryStorage } from '../diary/types';
import { assertFreeSpace, createTemporaryDirectory } from '../temporaryFiles';
import { createManifest, MANIFEST_FILE_NAME } from './manifest';

/** The database is written twice: as a snapshot, and then into the archive. */
async function estimateRequiredBytes({
  adapters,
  database,
  directory,
}: DiaryStorage): Promise<number> {
  const mediaUris = await database.runQuery(listMediaUris);
  let byteCount = 0;
  for (const relativeUri of [DATABASE_FILE_NAME, DATABASE_FILE_NAME, ...mediaUris]) {
    byteCount += (await adapters.fileSystem.getFileSize(`${directory}/${relativeUri}`)) ?? 0;
  }
  return byteCount;
}

function createArchiveName(createdAt: Timestamp): string {
  const time = toDeviceTime(createdAt).replace(':', '');
  return `laurel-backup-${toDeviceDate(createdAt)}-${time}.zip`;
}

async function writeArchive(
  diary: DiaryStorage,
  outputDirectory: string,
  createdAt: Timestamp,
  onProgress?: ProgressListener,
): Promise<string> {
  const { fileSystem, zip } = diary.adapters;
  await assertFreeSpace(fileSystem, await estimateRequiredBytes(diary));

  const databaseUri = `${outputDirectory}/${DATABASE_FILE_NAME}`;
  const manifestUri = `${outputDirectory}/${MANIFEST_FILE_NAME}`;
  const settingsUri = `${outputDirectory}/${SETTINGS_FILE_NAME}`;
  await diary.database.exportDatabase(databaseUri);
  await fileSystem.writeFile(manifestUri, JSON.stringify(createManifest(createdAt)));
  await writeSettingsFile(fileSystem, outputDirectory, {
    ...diary.settings.getState(),
    lastBackupAt: createdAt,
  });

  const mediaDirectory = `${diary.directory}/${MEDIA_DIRECTORY_NAME}`;
  const archiveUri = `${outputDirectory}/${createArchiveName(createdAt)}`;
  await zip.createArchive(
    [mediaDirectory, databaseUri, settingsUri, manifestUri],
    archiveUri,
    onProgress,
  );
  return archiveUri;
}

/** Writes a backup and saves it where the user chooses. Returns false when the user cancels. */
export async function createBackup(
  diary: DiaryStorage,
  onProgress?: ProgressListener,
): Promise<boolean> {
  const { documentPicker, fileSystem, getCurrentTime } = diary.adapters;
  const destination = await documentPicker.pickDestination();
  if (!destination) return false;

  const createdAt = getCurrentTime();
  const outputDirectory = await createTemporaryDirectory(fileSystem);
  try {
    const archiveUri = await diary.enqueueMediaTask(() =>
      writeArchive(diary, outputDirectory, createdAt, onProgress),
    );
    await destination.saveFile(archiveUri);
  } finally {
    await fileSystem.deleteEntry(outputDirectory);
  }
  await diary.settings.updateSettings({ lastBackupAt: createdAt });
  return true;
}
