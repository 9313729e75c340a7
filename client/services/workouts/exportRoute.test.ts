import fs from 'node:fs';

import { addRoute, createWorkoutFixture } from '@dev/testing/fixtures';
import { createTestDiary, importFixtures } from '@dev/testing/testDiary';

import { exportRoute } from './exportRoute';

async function exportFixture(fixture) {
  const { diary, adapters } = await createTestDiary();
  const [workout] = await importFixtures(diary, fixture);
  await exportRoute(diary, workout.id);
  return adapters.sharing.sharedFiles[0];
}

it('shares a GPX file named with the local start', async () => {
  expect(await exportFixture(addRoute(createWorkoutFixture()))).toEqual({
    uri: expect.stringMatching(/\/workout-20261006-0700\.gpx$/),
    mimeType: 'application/gpx+xml',
  });
});

it('exports all 15,000 points of a route, a GPS jump among them', async () => {
  const fixture = addRoute(createWorkoutFixture(), { pointCount: 15_000 });
  fixture.route[700].lat += 1;

  const { uri } = await exportFixture(fixture);

  expect(fs.readFileSync(new URL(uri), 'utf8').match(/<trkpt /g)).toHaveLength(15_000);
});
