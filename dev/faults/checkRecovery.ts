import assert from 'node:assert/strict';
import fs from 'node:fs';
import { isDeepStrictEqual } from 'node:util';

import { assertIntegrity } from '@/db/integrity';
import { deleteOrphanedMedia } from '@/services/media/mediaFiles';

import { type DiaryDump, dumpDiary, normalizeIds } from '../node/dumpDiary';
import { type Installation, withInstallation, withTemporaryDirectory } from '../node/installation';
import { createRandom } from '../sampleData/random';
import { interceptWrites } from './interceptWrites';
import { FAULT_SCENARIOS, type FaultPoint, type ScenarioName } from './scenarios';

const SEED = 1;

/** The result of an uninterrupted run. */
interface Baseline {
  before: DiaryDump;
  after: DiaryDump;
  writeCount: number;
}

export interface RecoveryReport {
  writeCount: number;
  checkedCount: number;
  /** One message for each fault point that the diary did not recover from. */
  failures: string[];
}

async function dumpActiveDiary({ diaryManager }: Installation): Promise<DiaryDump> {
  return normalizeIds(await dumpDiary(await diaryManager.getDiary()));
}

function measureBaseline(scenarioName: ScenarioName, rootPath: string): Promise<Baseline> {
  return withInstallation(rootPath, async (installation) => {
    const before = await dumpActiveDiary(installation);
    let writeCount = 0;
    interceptWrites(installation.adapters, () => (writeCount += 1));
    await FAULT_SCENARIOS[scenarioName].runOperation(installation);
    const after = await dumpActiveDiary(installation);
    assert.notDeepEqual(after, before, `Scenario ${scenarioName} must change the diary`);
    return { before, after, writeCount };
  });
}

function assertRecovery(
  { scenarioName, rootPath }: FaultPoint,
  { before, after }: Baseline,
): Promise<void> {
  const { runOperation, isAtomic } = FAULT_SCENARIOS[scenarioName];
  return withInstallation(rootPath, async (installation) => {
    const { fileSystem } = installation.adapters;
    await installation.diary.database.runQuery(assertIntegrity);
    assert.deepEqual(await fileSystem.listDirectory(fileSystem.cacheDirectory), []);
    // The app does this at each launch.
    await deleteOrphanedMedia(installation.diary);

    const interrupted = await dumpActiveDiary(installation);
    if (isAtomic && !isDeepStrictEqual(interrupted, before)) assert.deepEqual(interrupted, after);

    await runOperation(installation);
    assert.deepEqual(await dumpActiveDiary(installation), after);
  });
}

function chooseWriteIndexes(writeCount: number, maxCount: number): Set<number> {
  const random = createRandom(SEED);
  const indexes = new Set<number>();
  while (indexes.size < Math.min(writeCount, maxCount))
    indexes.add(random.getInteger(0, writeCount - 1));
  return indexes;
}

/** Interrupts a scenario at up to `maxPointCount` of its writes, each in a copy of one diary. */
export function checkRecovery(
  scenarioName: ScenarioName,
  injectFault: (point: FaultPoint) => Promise<void> | void,
  maxPointCount = Infinity,
): Promise<RecoveryReport> {
  return withTemporaryDirectory(async (path) => {
    await withInstallation(`${path}/template`, FAULT_SCENARIOS[scenarioName].prepareDiary);
    function copyTemplate(name: string): string {
      fs.cpSync(`${path}/template`, `${path}/${name}`, { recursive: true });
      return `${path}/${name}`;
    }

    const baseline = await measureBaseline(scenarioName, copyTemplate('baseline'));
    const writeIndexes = chooseWriteIndexes(baseline.writeCount, maxPointCount);
    const failures: string[] = [];
    for (const writeIndex of writeIndexes) {
      const point = { scenarioName, rootPath: copyTemplate(`write-${writeIndex}`), writeIndex };
      try {
        await injectFault(point);
        await assertRecovery(point, baseline);
      } catch (error) {
        failures.push(`writeIndex ${writeIndex}: ${String(error)}`);
      }
    }
    return { writeCount: baseline.writeCount, checkedCount: writeIndexes.size, failures };
  });
}
