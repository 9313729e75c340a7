import { sql } from 'drizzle-orm';
import fs from 'node:fs';

import { DISK_FULL_MESSAGE, getUserMessage } from '@/lib/UserFacingError';
import { addTag, runTask } from '@dev/testing/diaryActions';
import { createWorkoutFixture } from '@dev/testing/fixtures';
import { createTestDiary, createTestInstallation, importFixtures } from '@dev/testing/testDiary';

import { listCards } from './dashboardRepository';
import { SCHEMA_VERSION } from './database';
import migrations from './migrations/bundle.json';
import { insertTag, listTags } from './tagRepository';

function queryValues(diary, statement) {
  return diary.database.runQuery((orm) => orm.values(sql.raw(statement)));
}

async function insertTagAndFail(orm) {
  await insertTag(orm, { name: 'Rolled back', color: '#000000' }, 0);
  throw new Error('Task failed');
}

describe('runTransaction', () => {
  let diary, adapters;

  beforeEach(async () => {
    ({ diary, adapters } = await createTestDiary());
  });

  it('rolls back when the task rejects', async () => {
    await expect(runTask(diary, insertTagAndFail)).rejects.toThrow('Task failed');

    expect(await runTask(diary, listTags)).toEqual([]);
  });

  it('rolls back when the commit fails', async () => {
    adapters.sqlite.failNextStatement();

    await expect(addTag(diary, 'Hills')).rejects.toThrow('Injected');

    expect(await runTask(diary, listTags)).toEqual([]);
  });

  it('keeps a concurrent write out of a transaction that rolls back', async () => {
    await Promise.allSettled([runTask(diary, insertTagAndFail), addTag(diary, 'Hills')]);

    expect(await runTask(diary, listTags)).toMatchObject([{ name: 'Hills' }]);
  });

  it('hides uncommitted rows from a concurrent query', async () => {
    const [, query] = await Promise.allSettled([
      runTask(diary, insertTagAndFail),
      diary.database.runQuery(listTags),
    ]);

    expect(query.value).toEqual([]);
  });

  it('reports SQLITE_FULL as a full disk', async () => {
    await queryValues(diary, 'PRAGMA max_page_count = 1');

    const error = await addTag(diary, 'x'.repeat(100_000)).catch((reason) => reason);

    expect(getUserMessage(error, 'Default.')).toBe(DISK_FULL_MESSAGE);
  });

  it.each([
    ['FOREIGN KEY', "update recordings set workoutId = 'unknown'"],
    ['UNIQUE', "update recordings set healthUuid = 'shared'"],
  ])('enforces the %s constraint of recordings', async (constraint, statement) => {
    await importFixtures(
      diary,
      createWorkoutFixture(),
      createWorkoutFixture({ start: '2026-10-01T07:00:00Z' }),
    );

    await expect(queryValues(diary, statement)).rejects.toHaveProperty(
      'cause.message',
      expect.stringContaining(constraint),
    );
  });
});

describe('migrations', () => {
  it('are bundled exactly as the SQL files hold them', () => {
    const directory = 'client/db/migrations';
    const fileNames = fs
      .readdirSync(directory)
      .filter((name) => name.endsWith('.sql'))
      .sort();

    expect(migrations).toEqual(
      fileNames.map((name) => fs.readFileSync(`${directory}/${name}`, 'utf8')),
    );
  });

  it('run once', async () => {
    const { diary, diaryManager } = await createTestDiary();
    await queryValues(diary, 'delete from dashboard_cards');
    await diaryManager.closeDiary();

    expect(await runTask(await diaryManager.getDiary(), listCards)).toEqual([]);
  });

  it('resume at the next attempt after one fails', async () => {
    const { adapters, diaryManager } = createTestInstallation();
    adapters.sqlite.failNextStatement(/INSERT INTO `dashboard_cards`/);
    await expect(diaryManager.getDiary()).rejects.toThrow('Injected');

    const diary = await diaryManager.getDiary();

    expect(await queryValues(diary, 'PRAGMA user_version')).toEqual([[SCHEMA_VERSION]]);
  });

  it('refuse a database from a newer version', async () => {
    const { diary, diaryManager } = await createTestDiary();
    await queryValues(diary, `PRAGMA user_version = ${SCHEMA_VERSION + 1}`);
    await diaryManager.closeDiary();

    await expect(diaryManager.getDiary()).rejects.toThrow('newer version');
  });
});

it('leaves a database that will not open as it is', async () => {
  const { diary, diaryManager } = await createTestDiary();
  const databaseUrl = new URL(`${diary.directory}/diary.db`);
  await diaryManager.closeDiary();
  const damagedBytes = fs.readFileSync(databaseUrl).fill(0xff, 0, 100);
  fs.writeFileSync(databaseUrl, damagedBytes);

  await expect(diaryManager.getDiary()).rejects.toThrow('not a database');

  expect(diaryManager.state.getState().status).toBe('failed');
  expect(fs.readFileSync(databaseUrl).equals(damagedBytes)).toBe(true);
});
