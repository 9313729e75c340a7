import { createStore } from '@/lib/store';
import { createTaskQueue } from '@/lib/taskQueue';
import type { Adapters } from '@/platform/types';
import { getDiaryDirectory, readSettingsFile } from './diaryFiles';
import { type DiaryPointer, savePointer } from './diaryPointer';
import { openDiary } from './openDiary';
import type { Diary } from './types';

export type DiaryState =
  { status: 'closed' } | { status: 'open'; diary: Diary } | { status: 'failed'; error: unknown };

/** Owns the one open diary, which the screens and the background tasks share. */
export class DiaryManager {
  readonly adapters: Adapters;
  readonly state = createStore<DiaryState>({ status: 'closed' });

  private readonly enqueueTask = createTaskQueue();

  constructor(adapters: Adapters) {
    this.adapters = adapters;
  }

  /** Opens the diary unless it is open. After a failure, the next call tries again. */
  getDiary(): Promise<Diary> {
    return this.enqueueTask(() => this.ensureOpen());
  }

  closeDiary(): Promise<void> {
    return this.enqueueTask(() => this.ensureClosed());
  }

  /**
   * Activates another diary directory, which must hold a settings file. If writing the pointer
   * fails, the current diary opens again.
   */
  switchDiary(ids: Pick<DiaryPointer, 'activeId' | 'previousId'>): Promise<void> {
    const { fileSystem } = this.adapters;
    return this.enqueueTask(async () => {
      // A pointer to a directory without valid settings would fail at every launch.
      await readSettingsFile(fileSystem, getDiaryDirectory(fileSystem, ids.activeId));
      try {
        await this.ensureClosed();
        await savePointer(this.adapters, { ...ids, hasPendingSettings: true });
      } finally {
        await this.ensureOpen();
      }
    });
  }

  private async ensureOpen(): Promise<Diary> {
    const state = this.state.getState();
    if (state.status === 'open') return state.diary;
    try {
      const diary = await openDiary(this.adapters);
      this.state.setState({ status: 'open', diary });
      return diary;
    } catch (error) {
      this.adapters.logError(error);
      this.state.setState({ status: 'failed', error });
      throw error;
    }
  }

  private async ensureClosed(): Promise<void> {
    const state = this.state.getState();
    if (state.status !== 'open') return;
    this.state.setState({ status: 'closed' });
    const { healthImporter, enqueueMediaTask, database, settings } = state.diary;
    await healthImporter.stopImports();
    await settings.close();
    await enqueueMediaTask(() => database.close());
  }
}
