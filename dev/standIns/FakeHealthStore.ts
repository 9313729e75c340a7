import { HealthStoreError, type HealthStoreErrorCode } from '@/platform/health/HealthStoreError';
import type {
  HealthAccess,
  HealthStore,
  HealthWorkout,
  HeartRateResult,
  RouteResult,
  WorkoutPage,
} from '@/platform/health/types';
import type { HrSample, RecordingTotals, RoutePoint } from '@/types/recording';

export interface FakeHealthRecord {
  workout: HealthWorkout;
  getRoute?: () => RoutePoint[];
  getHeartRateSamples?: () => HrSample[];
  needsRouteConsent?: boolean;
}

interface Anchor {
  generation: number;
  changeIndex: number;
  followsExpiry: boolean;
}

/** An in-memory health store. Its anchor is an index into a log of changed ids. */
export class FakeHealthStore implements HealthStore {
  readonly displayName = 'Apple Health';
  readonly settingsDirections = 'In Health, tap your picture, then Apps, then Laurel.';

  access: HealthAccess = 'granted';
  /** What `requestAccess` changes `notRequested` to. */
  requestOutcome: HealthAccess = 'granted';
  pageSize = 50;
  /** While it is set, every read rejects with this code. */
  errorCode: HealthStoreErrorCode | null = null;

  private readonly records = new Map<string, FakeHealthRecord>();
  private changedIds: string[] = [];
  private generation = 0;
  private shouldFailNextList = false;

  /** Adds a record, or replaces the one with the same `healthUuid`. */
  saveRecord(record: FakeHealthRecord): void {
    this.records.set(record.workout.healthUuid, record);
    this.changedIds.push(record.workout.healthUuid);
  }

  /** Changes a record's details without a change event, as a late route or sample does. */
  updateDetails(id: string, details: Omit<FakeHealthRecord, 'workout'>): void {
    const record = this.records.get(id);
    if (!record) throw new RangeError(`No record has id ${id}`);
    this.records.set(id, { ...record, ...details });
  }

  deleteRecord(id: string): void {
    this.records.delete(id);
    this.changedIds.push(id);
  }

  listRecords(): FakeHealthRecord[] {
    return [...this.records.values()];
  }

  /** Invalidates every anchor and forgets deletions, as Health Connect does after 30 days. */
  expireAnchors(): void {
    this.generation += 1;
    this.changedIds = [...this.records.keys()];
  }

  failNextList(): void {
    this.shouldFailNextList = true;
  }

  getAccess(): Promise<HealthAccess> {
    return Promise.resolve(this.access);
  }

  requestAccess(): Promise<HealthAccess> {
    if (this.access === 'notRequested') this.access = this.requestOutcome;
    return this.getAccess();
  }

  canReadInBackground(): Promise<boolean> {
    return Promise.resolve(true);
  }

  /** Stands in for a user who grants access in the system's settings. */
  openSettings(): Promise<void> {
    if (this.access === 'denied') this.access = 'granted';
    return Promise.resolve();
  }

  async listWorkouts(anchorText: string | null): Promise<WorkoutPage> {
    await this.assertReadable();
    if (this.shouldFailNextList) {
      this.shouldFailNextList = false;
      throw new HealthStoreError('unknown', 'Injected failure in listWorkouts');
    }
    const { changeIndex, followsExpiry } = this.parseAnchor(anchorText);
    const endIndex = Math.min(changeIndex + this.pageSize, this.changedIds.length);
    const ids = [...new Set(this.changedIds.slice(changeIndex, endIndex))];
    const hasMore = endIndex < this.changedIds.length;
    const anchor: Anchor = {
      generation: this.generation,
      changeIndex: endIndex,
      followsExpiry: followsExpiry && hasMore,
    };
    return {
      workouts: ids.flatMap((id) => this.records.get(id)?.workout ?? []),
      deletedIds: ids.filter((id) => !this.records.has(id)),
      anchor: JSON.stringify(anchor),
      hasMore,
      readId: `read-${this.generation}`,
      completeFrom: followsExpiry && !hasMore ? 0 : null,
    };
  }

  async getRoute(id: string): Promise<RouteResult> {
    const record = await this.readRecord(id);
    if (record?.needsRouteConsent) return { status: 'consentRequired' };
    return this.requestRoute(id);
  }

  async requestRoute(id: string): Promise<RouteResult> {
    const points = (await this.readRecord(id))?.getRoute?.() ?? [];
    return points.length > 0 ? { status: 'available', points } : { status: 'none' };
  }

  async getHeartRate(id: string): Promise<HeartRateResult> {
    const samples = (await this.readRecord(id))?.getHeartRateSamples?.() ?? [];
    return { samples, isApproximate: false };
  }

  async getTotals(id: string): Promise<RecordingTotals> {
    const workout = (await this.readRecord(id))?.workout;
    const { distanceM = null, energyKcal = null, avgHr = null, maxHr = null } = workout ?? {};
    return { distanceM, energyKcal, avgHr, maxHr };
  }

  private parseAnchor(anchorText: string | null): Anchor {
    const { generation } = this;
    if (anchorText === null) return { generation, changeIndex: 0, followsExpiry: false };
    const anchor = JSON.parse(anchorText) as Anchor;
    return anchor.generation === generation
      ? anchor
      : { generation, changeIndex: 0, followsExpiry: true };
  }

  private async readRecord(id: string): Promise<FakeHealthRecord | undefined> {
    await this.assertReadable();
    return this.records.get(id);
  }

  private assertReadable(): Promise<void> {
    const isAllowed = this.access === 'granted' || this.access === 'undisclosed';
    const code = isAllowed ? this.errorCode : 'permission';
    if (code === null) return Promise.resolve();
    return Promise.reject(new HealthStoreError(code, `Read rejected with code ${code}`));
  }
}
