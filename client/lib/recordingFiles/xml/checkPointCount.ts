import { readChunks } from '../chunks';
import { isGzipFile } from '../fileTypes';
import { MAX_POINT_COUNT } from '../limits';
import { RefusalError } from '../refusals';
import type { Scheduler } from '../scheduler';

const POINT_TAG = /<(trkpt|Trackpoint)[\s>]/g;
const MIN_POINT_BYTES = 60;
const MIN_GZIPPED_POINT_BYTES = 6;

/**
 * Refuses an XML file with too many points in a fraction of the time that parsing takes. The
 * search can miss a few tags, so the parser enforces the exact limit.
 */
export async function checkPointCount(bytes: Uint8Array, scheduler: Scheduler): Promise<void> {
  const minPointBytes = isGzipFile(bytes) ? MIN_GZIPPED_POINT_BYTES : MIN_POINT_BYTES;
  if (bytes.length < MAX_POINT_COUNT * minPointBytes) return;

  const decoder = new TextDecoder();
  let pointCount = 0;
  for (const chunk of readChunks(bytes)) {
    pointCount += decoder.decode(chunk).match(POINT_TAG)?.length ?? 0;
    if (pointCount > MAX_POINT_COUNT) throw new RefusalError('tooManyPoints');
    await scheduler.yieldIfDue();
  }
}
