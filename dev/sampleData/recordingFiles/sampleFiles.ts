import { strToU8 } from 'fflate';
import { createFileIdMessage, createRecordMessage, createSessionMessage, encodeFit } from './fit';
import { formatGpx, formatGpxTrack } from './gpx';
import { createFilePoints, SAMPLE_FILE_SPEED_MPS } from './points';
import { formatTcx, formatTcxActivity } from './tcx';

/** Encodes the same run, with a position and a heart rate every second, in any format. */
export function createSampleFile(format: 'gpx' | 'tcx' | 'fit', pointCount: number): Uint8Array {
  const points = createFilePoints(pointCount);
  const durationSec = pointCount - 1;
  const totals = { durationSec, distanceM: durationSec * SAMPLE_FILE_SPEED_MPS };
  switch (format) {
    case 'gpx':
      return strToU8(formatGpx(formatGpxTrack([points])));
    case 'tcx':
      return strToU8(formatTcx(formatTcxActivity([{ tracks: [points], ...totals }])));
    case 'fit':
      return encodeFit([
        createFileIdMessage('activity'),
        ...points.map(createRecordMessage),
        createSessionMessage({ sport: 'running', elapsedSec: durationSec, ...totals }),
      ]);
  }
}
