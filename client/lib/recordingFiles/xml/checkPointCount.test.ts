import { strToU8 } from 'fflate';
import { MAX_POINT_COUNT } from '../limits';
import { createScheduler } from '../scheduler';
import { checkPointCount } from './checkPointCount';

const POINT = '<trkpt lat="48.7" lon="9.1"><time>2026-07-01T06:00:00Z</time></trkpt>';

const checkPoints = (count) => checkPointCount(strToU8(POINT.repeat(count)), createScheduler());

it('accepts MAX_POINT_COUNT points', async () => {
  await expect(checkPoints(MAX_POINT_COUNT)).resolves.toBeUndefined();
});

it('refuses 1% more than MAX_POINT_COUNT points', async () => {
  await expect(checkPoints(MAX_POINT_COUNT * 1.01)).rejects.toMatchObject({
    code: 'tooManyPoints',
  });
});
