import fs from 'node:fs';

import { checkRecovery } from './checkRecovery';
import { failWrite, killProcess } from './faults';

it.each(['import', 'media', 'restore'])(
  'recovers from SIGKILL in the %s scenario',
  async (scenarioName) => {
    expect(await checkRecovery(scenarioName, killProcess, 2)).toMatchObject({
      checkedCount: 2,
      failures: [],
    });
  },
);

it.each(['import', 'restore', 'deleteAll'])(
  'recovers from the failure of each write in the %s scenario',
  async (scenarioName) => {
    expect(await checkRecovery(scenarioName, failWrite)).toMatchObject({ failures: [] });
  },
);

it('reports a fault that loses data', async () => {
  const deleteMedia = ({ rootPath }) =>
    fs.rmSync(`${rootPath}/documents/diaries/1/media`, { recursive: true });

  expect((await checkRecovery('media', deleteMedia, 1)).failures).toHaveLength(1);
});
