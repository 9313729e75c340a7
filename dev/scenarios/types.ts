import type { HealthStoreErrorCode } from '@/platform/health/HealthStoreError';
import type { Diary } from '@/services/diary/types';
import type { Settings } from '@/types/settings';
import type { Timestamp } from '@/types/time';
import type { FakeHealthRecord } from '../standIns/FakeHealthStore';

/** The state of the stand-ins, and of the diary when it starts clean. */
export interface Scenario {
  records: FakeHealthRecord[];
  /** The answer to each permission request; `granted` by default. */
  healthAccess?: 'granted' | 'denied';
  locationAccess?: 'granted' | 'denied';
  healthErrorCode?: HealthStoreErrorCode;
  /** The clock starts here and keeps running. */
  currentTime?: Timestamp;
  settings?: Partial<Settings>;
  seedDiary?: (diary: Diary) => Promise<void>;
}
