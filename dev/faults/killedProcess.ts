// Runs a scenario, and sends itself SIGKILL at the `FaultPoint` that its argument holds as JSON.
import { withInstallation } from '../node/installation';
import { interceptWrites } from './interceptWrites';
import { FAULT_SCENARIOS, type FaultPoint } from './scenarios';

const { scenarioName, rootPath, writeIndex } = JSON.parse(String(process.argv[2])) as FaultPoint;

void withInstallation(rootPath, (installation) => {
  interceptWrites(installation.adapters, (index) => {
    if (index === writeIndex) process.kill(process.pid, 'SIGKILL');
  });
  return FAULT_SCENARIOS[scenarioName].runOperation(installation);
});
