import type { SampleKind } from './types';

const WARM_UP_SEC = 600;
const COOL_DOWN_SEC = 420;

/** Returns the effort at `activeSec`: 0 is steady, 1 is a hard repetition, below 0 is recovery. */
export function getEffort(kind: SampleKind, activeSec: number, durationSec: number): number {
  const isMainSet = activeSec >= WARM_UP_SEC && activeSec < durationSec - COOL_DOWN_SEC;
  switch (kind) {
    case 'intervals':
      if (!isMainSet) return 0;
      return (activeSec - WARM_UP_SEC) % 320 < 200 ? 1 : -0.3;
    case 'tempoRun':
      return isMainSet ? 0.55 : 0;
    case 'race':
      return activeSec > durationSec - 150 ? 0.15 : 0;
    case 'swim':
      return activeSec % 300 < 250 ? 0.2 : -0.2;
    case 'strength':
      return activeSec % 170 < 55 ? 0.7 : -0.2;
    default:
      return 0;
  }
}
