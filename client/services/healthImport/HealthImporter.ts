import { listIdsAwaitingDetails } from '@/db/recordingRepository';
import { deleteTombstones } from '@/db/tombstoneRepository';
import { listIdsWithOldAnalysis } from '@/db/workoutRepository';
import { ROUTE_ANALYSIS_VERSION } from '@/lib/route/analyzeRoute';
import { createStore } from '@/lib/store';
import { createTaskQueue } from '@/lib/taskQueue';
import { MS_PER_DAY } from '@/lib/time';
import type { DiaryStorage } from '../diary/types';
import { refreshWorkout } from '../recordings/refreshWorkout';
import { runWorkoutTransaction } from '../writeContext';
import { importDetails } from './importDetails';
import { importPages } from './importPages';
import { getFailureStatus, type ImportStatus } from './importStatus';

/** A route or heart rate can reach the store this long after its workout. */
const LATE_DETAIL_WINDOW_MS = 7 * MS_PER_DAY;

/** Runs the health import, one at a time, and publishes its progress. */
export class HealthImporter {
  readonly status = createStore<ImportStatus>({ state: 'notStarted' });
  /** Increases with each commit, so that screens can reload. */
  readonly commitCount = createStore(0);

  private readonly diary: DiaryStorage;
  private readonly enqueueTask = createTaskQueue();
  private activeImport: Promise<ImportStatus> | null = null;
  private hasNewRequest = false;
  private hasPendingReset = false;
  private isStopped = false;

  constructor(diary: DiaryStorage) {
    this.diary = diary;
  }

  /**
   * Imports what changed, and resolves with the outcome; it never rejects. A second caller joins
   * the running import, which then checks for changes again before it continues with details.
   */
  importWorkouts(): Promise<ImportStatus> {
    this.hasNewRequest = true;
    this.activeImport ??= this.serveRequests();
    return this.activeImport;
  }

  /** Ends the running import, and makes the next one read the whole history again. */
  resetAnchor({ restoresDeleted }: { restoresDeleted: boolean }): Promise<void> {
    this.hasPendingReset = true;
    return this.enqueueTask(async () => {
      this.hasPendingReset = false;
      await this.diary.settings.updateSettings({ lastImportAnchor: null });
      if (restoresDeleted) await this.diary.database.runTransaction(deleteTombstones);
    });
  }

  /** Ends the running import after its current commit, and makes later ones do nothing. */
  stopImports(): Promise<void> {
    this.isStopped = true;
    return this.enqueueTask(() => Promise.resolve());
  }

  private isInterrupted(): boolean {
    return this.isStopped || this.hasPendingReset;
  }

  /** Repeats the import until one has started after the latest request, however each one ends. */
  private async serveRequests(): Promise<ImportStatus> {
    let status: ImportStatus;
    do {
      status = await this.enqueueTask(() => this.runImport()).catch(getFailureStatus);
    } while (this.hasNewRequest);
    this.activeImport = null;
    this.status.setState(status);
    return status;
  }

  private async runImport(): Promise<ImportStatus> {
    this.hasNewRequest = false;
    if (this.isStopped) return { state: 'notStarted' };

    this.status.setState({ state: 'readingWorkouts', workoutCount: 0 });
    await this.backfillRouteAnalysis();
    const access = await this.diary.adapters.healthStore.getAccess();
    if (access !== 'granted' && access !== 'undisclosed') return { state: 'noAccess', access };

    await this.readWorkouts();
    await this.readDetails();
    return { state: 'complete', isAccessConfirmed: access === 'granted' };
  }

  private async readWorkouts(): Promise<void> {
    let workoutCount = 0;
    for await (const batchCount of importPages(this.diary)) {
      workoutCount += batchCount;
      this.status.setState({ state: 'readingWorkouts', workoutCount });
      this.reportCommit();
      if (this.isInterrupted()) return;
    }
  }

  private async readDetails(): Promise<void> {
    const recentFrom = this.diary.adapters.getCurrentTime() - LATE_DETAIL_WINDOW_MS;
    const ids = await this.diary.database.runQuery((orm) =>
      listIdsAwaitingDetails(orm, recentFrom),
    );
    for (const [completedCount, recordingId] of ids.entries()) {
      if (this.isInterrupted() || this.hasNewRequest) return;
      this.status.setState({ state: 'readingDetails', completedCount, totalCount: ids.length });
      if (await importDetails(this.diary, recordingId)) this.reportCommit();
    }
  }

  private async backfillRouteAnalysis(): Promise<void> {
    const { diary } = this;
    const ids = await diary.database.runQuery((orm) =>
      listIdsWithOldAnalysis(orm, ROUTE_ANALYSIS_VERSION),
    );
    for (const workoutId of ids) {
      if (this.isInterrupted()) return;
      await runWorkoutTransaction(diary, (orm, context) => refreshWorkout(orm, workoutId, context));
      this.reportCommit();
    }
  }

  private reportCommit(): void {
    this.commitCount.setState(this.commitCount.getState() + 1);
  }
}
