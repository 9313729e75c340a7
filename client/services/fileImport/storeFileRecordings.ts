import { sanitizeMeasurements } from '@/lib/recordings/sanitize';
import type { FileRecording } from '@/types/recording';
import type { DiaryStorage } from '../diary/types';
import { storeDetails } from '../recordings/storeDetails';
import { storeRecording, type StoreResult } from '../recordings/storeRecording';
import { runWorkoutTransaction } from '../writeContext';

/** Identifies a file by what it holds, so that a renamed or gzipped copy is the same source. */
function createFingerprint(recordings: FileRecording[]): string {
  const parts = recordings.flatMap((recording) => [
    recording.start,
    recording.end,
    Math.round(recording.distanceM ?? 0),
    recording.route.length,
    recording.heartRateSamples.length,
    recording.deviceName,
  ]);
  return `file:${parts.join(':')}`;
}

/** Stores the recordings of one file in one transaction, and returns the outcome of each. */
export function storeFileRecordings(
  diary: DiaryStorage,
  recordings: FileRecording[],
): Promise<StoreResult['outcome'][]> {
  const sourceId = createFingerprint(recordings);
  return runWorkoutTransaction(diary, async (orm, context) => {
    const outcomes: StoreResult['outcome'][] = [];
    for (const [legIndex, recording] of recordings.entries()) {
      const measurements = sanitizeMeasurements(recording);
      if (!measurements) throw new RangeError(`start is out of range: ${recording.start}`);

      const { deviceName, hasDeviceTotals, route, heartRateSamples } = recording;
      const result = await storeRecording(
        orm,
        {
          ...measurements,
          origin: 'file',
          sourceId,
          sourceName: deviceName ?? 'Imported file',
          externalId: String(legIndex),
          healthUuid: null,
          healthReadId: null,
          hasDeviceTotals,
        },
        context,
      );
      if (result.outcome === 'added' || result.outcome === 'merged') {
        const details = {
          route: { status: 'available', points: route },
          heartRate: { samples: heartRateSamples, isApproximate: false },
        } as const;
        await storeDetails(orm, result.recording, details, context);
      }
      outcomes.push(result.outcome);
    }
    return outcomes;
  });
}
