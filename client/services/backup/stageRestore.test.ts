import { sql } from 'drizzle-orm';
import { strToU8, unzipSync, zipSync } from 'fflate';

import { dumpDiary } from '@dev/node/dumpDiary';
import { seedSmallDiary } from '@dev/node/seedSmallDiary';
import { createBackupDocument } from '@dev/testing/backups';
import {
  createPickedDocument,
  createTestDiary,
  listFiles,
  TEST_TIME,
} from '@dev/testing/testDiary';

import { createManifest } from './manifest';
import { stageRestore } from './stageRestore';

const FOREIGN = 'isn’t a Laurel backup';
const DAMAGED = 'damaged or cut short';
const NEWER = 'newer version';
const UNSAFE = 'outside your diary';

let diary, adapters;

beforeEach(async () => {
  const installation = await createTestDiary();
  ({ diary, adapters } = installation);
  await seedSmallDiary(installation);
});

/** Runs `statements` on the diary first. */
async function readBackup(...statements) {
  for (const statement of statements)
    await diary.database.runQuery((orm) => orm.run(sql.raw(statement)));
  return adapters.fileSystem.readBytes((await createBackupDocument(diary)).uri);
}

/** An entry for which `getContent` returns null is removed. */
async function replaceEntry(path, getContent) {
  const { [path]: original, ...entries } = unzipSync(await readBackup());
  const content = getContent(original);
  return zipSync(content ? { ...entries, [path]: content } : entries, { level: 0 });
}

function replaceManifest(changes) {
  return replaceEntry('manifest.json', () =>
    strToU8(JSON.stringify({ ...createManifest(TEST_TIME), ...changes })),
  );
}

it('says what the archive holds', async () => {
  expect(await stageRestore(adapters, await createBackupDocument(diary))).toMatchObject({
    createdAt: TEST_TIME,
    contents: { workoutCount: 3, tagCount: 1, venueCount: 1, mediaCount: 2 },
  });
});

it.each([
  ['an empty file', FOREIGN, () => ''],
  ['a file that is no zip', FOREIGN, () => 'plain text'],
  ['a zip without a manifest', FOREIGN, () => replaceEntry('manifest.json', () => null)],
  ["another app's manifest", FOREIGN, () => replaceManifest({ format: 'other' })],
  ['a newer format', NEWER, () => replaceManifest({ formatVersion: 99 })],
  ['a newer schema', NEWER, () => replaceManifest({ schemaVersion: 99 })],
  ['a database newer than its manifest', NEWER, () => readBackup('PRAGMA user_version = 99')],
  ['a truncated zip', DAMAGED, async () => (await readBackup()).slice(0, -100)],
  ['a missing database', DAMAGED, () => replaceEntry('diary.db', () => null)],
  ['an empty database', DAMAGED, () => replaceEntry('diary.db', () => new Uint8Array())],
  [
    'a truncated database',
    DAMAGED,
    () => replaceEntry('diary.db', (bytes) => bytes.slice(0, 50_000)),
  ],
  [
    'a broken foreign key',
    DAMAGED,
    () => readBackup('PRAGMA foreign_keys = OFF', 'delete from tags'),
  ],
  ['invalid settings', DAMAGED, () => replaceEntry('settings.json', () => strToU8('{}'))],
  [
    'an entry in a parent directory',
    UNSAFE,
    () => replaceEntry('../note.txt', () => strToU8('text')),
  ],
  [
    'a media row in a parent directory',
    UNSAFE,
    () => readBackup("update media set localUri = 'media/../diary.db'"),
  ],
])('refuses %s with "%s" and changes nothing', async (_, expectedMessage, createContent) => {
  const picked = await createPickedDocument(adapters, 'backup.zip', await createContent());
  const { documentDirectory, cacheDirectory } = adapters.fileSystem;
  const readState = async () => [
    await dumpDiary(diary),
    listFiles(documentDirectory),
    listFiles(cacheDirectory),
  ];
  const expectedState = await readState();

  await expect(stageRestore(adapters, picked)).rejects.toThrow(expectedMessage);

  expect(await readState()).toEqual(expectedState);
});
