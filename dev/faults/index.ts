// npm run test:faults: kills a real process at 100 seeded points, and checks each recovery.
import { checkRecovery } from './checkRecovery';
import { killProcess } from './faults';

const POINT_COUNTS = [
  ['import', 65],
  ['media', 18],
  ['restore', 17],
] as const;

async function checkKillPoints(): Promise<void> {
  for (const [scenarioName, pointCount] of POINT_COUNTS) {
    const { writeCount, checkedCount, failures } = await checkRecovery(
      scenarioName,
      killProcess,
      pointCount,
    );
    console.log(
      `${scenarioName}: killed at ${checkedCount} of ${writeCount} writes, ${failures.length} failed`,
    );
    for (const failure of failures) console.error(failure);
    if (failures.length > 0) process.exitCode = 1;
  }
}

void checkKillPoints();
