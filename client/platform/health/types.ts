import type { HrSample, Measurements, RecordingTotals, RoutePoint } from '@/types/recording';
import type { Timestamp } from '@/types/time';

/** `undisclosed`: access was requested, and the store hides the outcome, as HealthKit does. */
export type HealthAccess =
  'unavailable' | 'updateRequired' | 'notRequested' | 'undisclosed' | 'granted' | 'denied';

export interface HealthWorkout extends Measurements {
  healthUuid: string;
  /** Stable identifier of the writing app: its bundle identifier or package name. */
  sourceId: string;
  sourceName: string;
  /** The writing app's own identifier for the workout, which survives a rewrite. */
  externalId: string | null;
}

export interface WorkoutPage {
  workouts: HealthWorkout[];
  deletedIds: string[];
  /** Opaque cursor for the next call, valid across launches; null restarts from the beginning. */
  anchor: string | null;
  hasMore: boolean;
  /**
   * Identifies the full read that this page belongs to or continues. It changes whenever the store
   * starts again from the beginning.
   */
  readId: string;
  /**
   * Set only on the last page of a full read that followed an expired anchor. Any workout that
   * starts at or after this time and was not listed under `readId` has been deleted.
   */
  completeFrom: Timestamp | null;
}

export type RouteResult =
  | { status: 'available'; points: RoutePoint[] }
  | { status: 'none' }
  | { status: 'consentRequired' };

export interface HeartRateResult {
  /** From one source, in time order. */
  samples: HrSample[];
  /** True when samples that span an interval were expanded into points. */
  isApproximate: boolean;
}

/** Read methods reject with `HealthStoreError`. An unknown `id` resolves to an empty result. */
export interface HealthStore {
  /** The store's name as users know it, such as "Apple Health". */
  readonly displayName: string;
  /** Tells the user where to grant access after `openSettings`. */
  readonly settingsDirections: string;
  getAccess(): Promise<HealthAccess>;
  requestAccess(): Promise<HealthAccess>;
  canReadInBackground(): Promise<boolean>;
  openSettings(): Promise<void>;
  listWorkouts(anchor: string | null): Promise<WorkoutPage>;
  /** Never prompts. */
  getRoute(id: string): Promise<RouteResult>;
  /** Prompts for consent where the store needs it, so call it only on a tap. */
  requestRoute(id: string): Promise<RouteResult>;
  getHeartRate(id: string): Promise<HeartRateResult>;
  getTotals(id: string): Promise<RecordingTotals>;
}
