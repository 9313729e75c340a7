// Each directory here was written by dev/tools/createFormatFixtures.ts, and never changes.
import fs from 'node:fs';

import { assertIntegrity } from '@/db/integrity';

import { dumpDiary } from '../../node/dumpDiary';
import { restoreBackup } from '../backups';
import { loadDetail } from '../diaryActions';
import {
  createPickedDocument,
  createTestDiary,
  createTestInstallation,
  listWorkouts,
} from '../testDiary';

const VERSION_NAMES = fs.readdirSync(__dirname).filter((name) => /^v\d/.test(name));

describe.each([...VERSION_NAMES])('format %s', (versionName) => {
  const directory = `${__dirname}/${versionName}`;
  const expectedDump = JSON.parse(fs.readFileSync(`${directory}/dump.json`, 'utf8'));

  function openDatabaseFixture() {
    const { rootPath, diaryManager } = createTestInstallation();
    fs.cpSync(`${directory}/diary.db`, `${rootPath}/documents/diaries/1/diary.db`);
    return diaryManager.getDiary();
  }

  it('has a row in every table', () => {
    expect(Object.entries(expectedDump.tables).filter(([, rows]) => rows.length === 0)).toEqual([]);
  });

  it('opens its database with every row', async () => {
    const diary = await openDatabaseFixture();

    await diary.database.runQuery(assertIntegrity);
    expect((await dumpDiary(diary)).tables).toMatchObject(expectedDump.tables);
  });

  it('decodes a route and heart rate that agree with their workout', async () => {
    const diary = await openDatabaseFixture();
    const [{ id }] = await listWorkouts(diary, { searchText: 'cafe' });

    const { workout, routeShape, heartRate } = await loadDetail(diary, id);

    expect(routeShape.polylines.flat()).toHaveLength(60);
    expect(routeShape.start).toMatchObject({
      lat: expect.closeTo(workout.startLat, 6),
      time: workout.start,
    });
    expect(Math.max(...heartRate.curve.map(({ bpm }) => bpm))).toBe(workout.maxHr);
  });

  it('restores its backup with every row, setting and media file', async () => {
    const { adapters, diaryManager } = await createTestDiary();
    const backup = await createPickedDocument(
      adapters,
      'backup.zip',
      fs.readFileSync(`${directory}/backup.zip`),
    );

    expect(await dumpDiary(await restoreBackup(diaryManager, backup))).toMatchObject(expectedDump);
  });
});
