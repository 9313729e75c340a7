import { createHash } from 'node:crypto';

import { sql } from 'drizzle-orm';

import type { Orm } from '@/db/database';
import type { SqlValue } from '@/platform/sqlite/types';
import { MEDIA_DIRECTORY_NAME } from '@/services/diary/diaryFiles';
import type { DiaryStorage } from '@/services/diary/types';
import type { Settings } from '@/types/settings';

type Row = Record<string, SqlValue | undefined>;

/** A blob or a file appears as its SHA-256 hash. */
export interface DiaryDump {
  tables: Record<string, Row[]>;
  settings: Omit<Settings, 'lastImportAnchor'>;
  mediaFiles: Record<string, string>;
}

function hashBytes(bytes: Uint8Array): string {
  return createHash('sha256').update(bytes).digest('hex');
}

async function dumpTable(orm: Orm, tableName: string): Promise<Row[]> {
  const columns = await orm.values<[string, number]>(
    sql`select name, cid from pragma_table_info(${tableName}) where name != 'healthReadId'`,
  );
  const rows = await orm.values<SqlValue[]>(
    sql`select * from ${sql.identifier(tableName)} order by rowid`,
  );
  return rows
    .map((row) => row.map((value) => (ArrayBuffer.isView(value) ? hashBytes(value) : value)))
    .map((row) => Object.fromEntries(columns.map(([name, index]) => [name, row[index]])));
}

/** Reads everything but the anchor and `healthReadId`, which belong to one installation. */
export async function dumpDiary(diary: DiaryStorage): Promise<DiaryDump> {
  const { lastImportAnchor, ...settings } = diary.settings.getState();
  const dump: DiaryDump = { tables: {}, settings, mediaFiles: {} };

  await diary.database.runQuery(async (orm) => {
    const tables = await orm.values<[string]>(
      sql`select name from sqlite_schema where type = 'table' order by name`,
    );
    for (const [name] of tables) dump.tables[name] = await dumpTable(orm, name);
  });

  const { fileSystem } = diary.adapters;
  const mediaDirectory = `${diary.directory}/${MEDIA_DIRECTORY_NAME}`;
  for (const name of await fileSystem.listDirectory(mediaDirectory)) {
    dump.mediaFiles[name] = hashBytes(await fileSystem.readBytes(`${mediaDirectory}/${name}`));
  }
  return dump;
}

/** Numbers the random ids in order of creation, so that the dumps of two runs can be compared. */
export function normalizeIds(dump: DiaryDump): DiaryDump {
  const ids = Object.values(dump.tables)
    .flatMap((rows) => rows.map(({ id }) => id))
    .filter((id) => typeof id === 'string');
  const json = ids.reduce(
    (text, id, index) => text.replaceAll(id, `#${index}`),
    JSON.stringify(dump),
  );
  return JSON.parse(json) as DiaryDump;
}
