import { settingsSchema } from '@/lib/validation/settings';
import type { FileSystem } from '@/platform/files/types';
import type { Settings } from '@/types/settings';

// The entries of a diary directory. A backup holds the same ones.
export const DATABASE_FILE_NAME = 'diary.db';
export const SETTINGS_FILE_NAME = 'settings.json';
export const MEDIA_DIRECTORY_NAME = 'media';

/** A config plugin excludes this directory from iCloud backup by name. */
function getDiariesDirectory(fileSystem: FileSystem): string {
  return `${fileSystem.documentDirectory}/diaries`;
}

export function getDiaryDirectory(fileSystem: FileSystem, diaryId: number): string {
  return `${getDiariesDirectory(fileSystem)}/${diaryId}`;
}

export async function listDiaryIds(fileSystem: FileSystem): Promise<number[]> {
  const names = await fileSystem.listDirectory(getDiariesDirectory(fileSystem));
  return names.map(Number).filter(Number.isInteger);
}

/** Creates an empty diary directory and returns its id. */
export async function createDiaryDirectory(fileSystem: FileSystem): Promise<number> {
  const diaryId = Math.max(0, ...(await listDiaryIds(fileSystem))) + 1;
  await fileSystem.createDirectory(getDiaryDirectory(fileSystem, diaryId));
  return diaryId;
}

export async function readJsonFile(fileSystem: FileSystem, uri: string): Promise<unknown> {
  return JSON.parse(new TextDecoder().decode(await fileSystem.readBytes(uri)));
}

export async function readSettingsFile(
  fileSystem: FileSystem,
  directory: string,
): Promise<Settings> {
  const json = await readJsonFile(fileSystem, `${directory}/${SETTINGS_FILE_NAME}`);
  return { ...settingsSchema.parse(json), lastImportAnchor: null };
}

/** Leaves out the import anchor, which is valid only with the rows that this phone has now. */
export function writeSettingsFile(
  fileSystem: FileSystem,
  directory: string,
  { lastImportAnchor, ...settings }: Settings,
): Promise<void> {
  return fileSystem.writeFile(`${directory}/${SETTINGS_FILE_NAME}`, JSON.stringify(settings));
}
