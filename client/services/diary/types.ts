import type { Database } from '@/db/database';
import type { EnqueueTask } from '@/lib/taskQueue';
import type { Adapters } from '@/platform/types';
import type { HealthImporter } from '../healthImport/HealthImporter';
import type { SettingsStore } from './settingsStore';

/** Everything that a service works on. */
export interface DiaryStorage {
  adapters: Adapters;
  /** Holds the database and the media. */
  directory: string;
  database: Database;
  settings: SettingsStore;
  /** Serializes the tasks that need media rows and media files to agree. */
  enqueueMediaTask: EnqueueTask;
}

export interface Diary extends DiaryStorage {
  healthImporter: HealthImporter;
  /** True when a restore has kept the diary that it replaced. */
  canUndoRestore: boolean;
}
