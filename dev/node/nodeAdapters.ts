import { pathToFileURL } from 'node:url';
import type { Adapters } from '@/platform/types';
import type { Region } from '@/types/settings';
import type { Timestamp } from '@/types/time';
import { FakeBackgroundImport } from '../standIns/FakeBackgroundImport';
import { FakeHealthStore } from '../standIns/FakeHealthStore';
import { FakeLocation } from '../standIns/FakeLocation';
import { FaultySqliteDriver } from '../standIns/FaultySqliteDriver';
import { createFflateZipArchiver } from '../standIns/fflateZipArchiver';
import { createNodeFileSystem } from './nodeFileSystem';
import { createNodeKeyValueStore } from './nodeKeyValueStore';
import { nodeSqliteDriver } from './nodeSqliteDriver';
import {
  createScriptedDocumentPicker,
  createScriptedMediaLibrary,
  createScriptedSharing,
  type ScriptedDocumentPicker,
  type ScriptedMediaLibrary,
  type ScriptedSharing,
} from './scriptedDialogs';

const UK_REGION: Region = {
  isMonthBeforeDay: false,
  uses24HourClock: true,
  decimalSeparator: '.',
  groupingSeparator: ',',
  defaultUnits: 'km',
};

export interface NodeAdapters extends Adapters {
  backgroundImport: FakeBackgroundImport;
  documentPicker: ScriptedDocumentPicker;
  healthStore: FakeHealthStore;
  location: FakeLocation;
  mediaLibrary: ScriptedMediaLibrary;
  sharing: ScriptedSharing;
  sqlite: FaultySqliteDriver;
  loggedErrors: unknown[];
  /** Constant until a caller sets it. */
  clock: { currentTime: Timestamp };
}

/** Adapters for tests, benchmarks and tools: real SQLite and real files under `rootPath`. */
export function createNodeAdapters(rootPath: string, currentTime: Timestamp): NodeAdapters {
  const fileSystem = createNodeFileSystem(rootPath);
  const clock = { currentTime };
  const loggedErrors: unknown[] = [];
  return {
    backgroundImport: new FakeBackgroundImport(),
    documentPicker: createScriptedDocumentPicker(
      fileSystem,
      pathToFileURL(`${rootPath}/saved`).href,
    ),
    fileSystem,
    healthStore: new FakeHealthStore(),
    keyValueStore: createNodeKeyValueStore(`${rootPath}/keys`),
    location: new FakeLocation(),
    mediaLibrary: createScriptedMediaLibrary(fileSystem),
    sharing: createScriptedSharing(fileSystem),
    sqlite: new FaultySqliteDriver(nodeSqliteDriver),
    zip: createFflateZipArchiver(fileSystem),
    region: UK_REGION,
    loggedErrors,
    logError: (error) => void loggedErrors.push(error),
    clock,
    getCurrentTime: () => clock.currentTime,
  };
}
