// Writes a database, a backup and their contents, which every later release must open.
// Run it once for each released schema version: npx tsx dev/tools/createFormatFixtures.ts
import assert from 'node:assert/strict';
import fs from 'node:fs';
import { pathToFileURL } from 'node:url';

import { SCHEMA_VERSION } from '@/db/database';
import { createBackup } from '@/services/backup/createBackup';
import { FORMAT_VERSION } from '@/services/backup/manifest';

import { dumpDiary } from '../node/dumpDiary';
import { type Installation, withInstallation, withTemporaryDirectory } from '../node/installation';
import { seedSmallDiary } from '../node/seedSmallDiary';

const OUTPUT_DIRECTORY = `dev/testing/formats/v${FORMAT_VERSION}-schema${SCHEMA_VERSION}`;

async function writeFixtures(installation: Installation): Promise<void> {
  const { adapters, diary } = installation;
  await seedSmallDiary(installation);
  await createBackup(diary);
  const [backup] = adapters.documentPicker.savedDocuments;
  assert(backup, 'createBackup must save a document');

  // This throws when the directory exists, so a released version's fixtures are never replaced.
  fs.mkdirSync(OUTPUT_DIRECTORY);
  fs.copyFileSync(new URL(backup.uri), `${OUTPUT_DIRECTORY}/backup.zip`);
  await diary.database.exportDatabase(pathToFileURL(`${OUTPUT_DIRECTORY}/diary.db`).href);
  fs.writeFileSync(
    `${OUTPUT_DIRECTORY}/dump.json`,
    `${JSON.stringify(await dumpDiary(diary), null, 2)}\n`,
  );
}

void withTemporaryDirectory((rootPath) => withInstallation(rootPath, writeFixtures));
