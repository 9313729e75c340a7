import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';

import { withInstallation } from '../node/installation';
import { interceptWrites } from './interceptWrites';
import { FAULT_SCENARIOS, type FaultPoint } from './scenarios';

export function killProcess(point: FaultPoint): void {
  const args = ['--import', 'tsx', `${__dirname}/killedProcess.ts`, JSON.stringify(point)];
  const { signal, stderr } = spawnSync(process.execPath, args, { encoding: 'utf8' });
  assert.equal(signal, 'SIGKILL', `The child process must end with SIGKILL. stderr: ${stderr}`);
}

/** Also asserts that the operation reports the failure. */
export function failWrite({ scenarioName, rootPath, writeIndex }: FaultPoint): Promise<void> {
  return withInstallation(rootPath, (installation) => {
    interceptWrites(installation.adapters, (index) => {
      if (index === writeIndex) throw new Error('Injected I/O error');
    });
    return assert.rejects(FAULT_SCENARIOS[scenarioName].runOperation(installation));
  });
}
