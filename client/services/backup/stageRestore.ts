import { openDatabase } from '@/db/database';
import { type DiaryContents, getDiaryContents } from '@/db/diaryContents';
import { assertIntegrity } from '@/db/integrity';
import { listMediaUris } from '@/db/mediaRepository';
import { clearHealthReadIds } from '@/db/recordingRepository';
import { sumBy } from '@/lib/collections';
import { getUserMessage, UserFacingError } from '@/lib/UserFacingError';
import type { PickedDocument } from '@/platform/files/types';
import type { Adapters } from '@/platform/types';
import type { ProgressListener } from '@/platform/zip/types';
import { ZipError } from '@/platform/zip/ZipError';
import type { Timestamp } from '@/types/time';
import {
  createDiaryDirectory,
  DATABASE_FILE_NAME,
  getDiaryDirectory,
  MEDIA_DIRECTORY_NAME,
  readJsonFile,
  readSettingsFile,
  SETTINGS_FILE_NAME,
} from '../diary/diaryFiles';
import { loadPointer } from '../diary/diaryPointer';
import { isZipFile, withLocalCopy } from '../pickedDocuments';
import { assertFreeSpace } from '../temporaryFiles';
import { isFromNewerApp, type Manifest, MANIFEST_FILE_NAME, manifestSchema } from './manifest';

const REFUSALS = {
  foreign: 'This file isn’t a Laurel backup.',
  damaged: 'This backup is damaged or cut short. Try another copy of it.',
  newer: 'This backup was made by a newer version of Laurel. Update the app first.',
  unsafePath: 'This archive points to files outside your diary, so Laurel won’t open it.',
};

const MEDIA_URI_PATTERN = new RegExp(`^${MEDIA_DIRECTORY_NAME}/[\\w-]+(\\.\\w+)?$`);

/** A validated backup, unpacked beside the active diary. */
export interface StagedRestore {
  diaryId: number;
  createdAt: Timestamp;
  contents: DiaryContents;
}

async function extractBackup(
  { fileSystem, zip }: Adapters,
  archiveUri: string,
  directory: string,
  onProgress?: ProgressListener,
): Promise<Manifest> {
  const entries = (await isZipFile(fileSystem, archiveUri))
    ? await zip.listEntries(archiveUri)
    : [];
  if (!entries.some(({ path }) => path === MANIFEST_FILE_NAME))
    throw new UserFacingError(REFUSALS.foreign);
  await assertFreeSpace(
    fileSystem,
    sumBy(entries, ({ byteCount }) => byteCount),
  );

  await zip.extractEntries(archiveUri, directory, { paths: [MANIFEST_FILE_NAME] });
  const manifestUri = `${directory}/${MANIFEST_FILE_NAME}`;
  const manifest = manifestSchema.safeParse(await readJsonFile(fileSystem, manifestUri)).data;
  if (!manifest) throw new UserFacingError(REFUSALS.foreign);
  if (isFromNewerApp(manifest)) throw new UserFacingError(REFUSALS.newer);
  await fileSystem.deleteEntry(manifestUri);

  // The archive is flat, so extract all of it as media and move the other files up.
  const mediaDirectory = `${directory}/${MEDIA_DIRECTORY_NAME}`;
  await zip.extractEntries(archiveUri, mediaDirectory, { onProgress });
  await fileSystem.deleteEntry(`${mediaDirectory}/${MANIFEST_FILE_NAME}`);
  for (const fileName of [DATABASE_FILE_NAME, SETTINGS_FILE_NAME]) {
    await fileSystem.moveFile(`${mediaDirectory}/${fileName}`, `${directory}/${fileName}`);
  }
  return manifest;
}

/** Checks and migrates the staged database, and detaches it from the phone that wrote it. */
async function prepareDatabase(
  { fileSystem, sqlite }: Adapters,
  directory: string,
): Promise<DiaryContents> {
  const uri = `${directory}/${DATABASE_FILE_NAME}`;
  // SQLite would accept an empty file as a new database.
  if (!(await fileSystem.getFileSize(uri))) throw new UserFacingError(REFUSALS.damaged);

  const database = await openDatabase(sqlite, uri);
  try {
    return await database.runTransaction(async (orm) => {
      await assertIntegrity(orm);
      const mediaUris = await listMediaUris(orm);
      if (!mediaUris.every((mediaUri) => MEDIA_URI_PATTERN.test(mediaUri))) {
        throw new UserFacingError(REFUSALS.unsafePath);
      }
      await clearHealthReadIds(orm);
      return getDiaryContents(orm);
    });
  } finally {
    await database.close();
  }
}

function getRefusal(error: unknown): string {
  if (error instanceof ZipError && error.code === 'unsafePath') return REFUSALS.unsafePath;
  if (error instanceof ZipError && error.code === 'encrypted') return REFUSALS.foreign;
  return getUserMessage(error, REFUSALS.damaged);
}

/** Validates a backup and unpacks it as a complete diary. The active diary does not change. */
export function stageRestore(
  adapters: Adapters,
  backup: PickedDocument,
  onProgress?: ProgressListener,
): Promise<StagedRestore> {
  const { fileSystem } = adapters;
  return withLocalCopy(fileSystem, backup, async (archiveUri) => {
    const diaryId = await createDiaryDirectory(fileSystem);
    const directory = getDiaryDirectory(fileSystem, diaryId);
    try {
      const manifest = await extractBackup(adapters, archiveUri, directory, onProgress);
      await readSettingsFile(fileSystem, directory);
      const contents = await prepareDatabase(adapters, directory);
      return { diaryId, createdAt: Date.parse(manifest.createdAt), contents };
    } catch (error) {
      await fileSystem.deleteEntry(directory);
      throw new UserFacingError(getRefusal(error), { cause: error });
    }
  });
}

/** Does nothing once the restore has been applied. */
export async function discardStagedRestore(
  adapters: Adapters,
  { diaryId }: StagedRestore,
): Promise<void> {
  const { activeId, previousId } = await loadPointer(adapters);
  if (diaryId === activeId || diaryId === previousId) return;
  await adapters.fileSystem.deleteEntry(getDiaryDirectory(adapters.fileSystem, diaryId));
}
