import type { Adapters } from '@/platform/types';
import { deleteAllData } from '@/services/diary/deleteAllData';
import { DiaryManager } from '@/services/diary/DiaryManager';
import type { Timestamp } from '@/types/time';
import { FakeHealthStore } from '../standIns/FakeHealthStore';
import { FakeLocation } from '../standIns/FakeLocation';
import { FaultySqliteDriver } from '../standIns/FaultySqliteDriver';
import type { Scenario } from './types';

const LAUNCH_KEY = 'dev.launch';

/** Stored at each clean start, so that a reload finds the same health store and diary. */
interface StoredLaunch {
  launchKey: string;
  createdAt: Timestamp;
}

export interface LaunchOptions {
  adapters: Omit<Adapters, 'healthStore' | 'getCurrentTime'>;
  /** Identifies the scenario or the fixture. Another launchKey than the last one starts clean. */
  launchKey: string;
  forcesCleanStart: boolean;
  loadScenario: (createdAt: Timestamp) => Scenario | Promise<Scenario>;
}

export interface DevEnvironment {
  diaryManager: DiaryManager;
  healthStore: FakeHealthStore;
  sqlite: FaultySqliteDriver;
}

function createHealthStore({
  records,
  healthAccess = 'granted',
  healthErrorCode,
}: Scenario): FakeHealthStore {
  const healthStore = new FakeHealthStore();
  healthStore.access = 'notRequested';
  healthStore.requestOutcome = healthAccess;
  healthStore.errorCode = healthErrorCode ?? null;
  for (const record of records) healthStore.saveRecord(record);
  return healthStore;
}

export async function launchScenario({
  adapters,
  launchKey,
  forcesCleanStart,
  loadScenario,
}: LaunchOptions): Promise<DevEnvironment> {
  const { keyValueStore, location } = adapters;
  const lastLaunch = JSON.parse(
    (await keyValueStore.getItem(LAUNCH_KEY)) ?? 'null',
  ) as StoredLaunch | null;
  const isResumed = !forcesCleanStart && lastLaunch?.launchKey === launchKey;
  const launch = isResumed ? lastLaunch : { launchKey, createdAt: Date.now() };

  const scenario = await loadScenario(launch.createdAt);
  const clockOffsetMs = (scenario.currentTime ?? Date.now()) - Date.now();
  const healthStore = createHealthStore(scenario);
  const sqlite = new FaultySqliteDriver(adapters.sqlite);
  const diaryManager = new DiaryManager({
    ...adapters,
    healthStore,
    sqlite,
    getCurrentTime: () => Date.now() + clockOffsetMs,
  });
  if (location instanceof FakeLocation && scenario.locationAccess === 'denied')
    location.access = 'denied';

  if (!isResumed) {
    await keyValueStore.removeItem(LAUNCH_KEY);
    await deleteAllData(diaryManager);
    const diary = await diaryManager.getDiary();
    await diary.settings.updateSettings(scenario.settings ?? {});
    await scenario.seedDiary?.(diary);
    await keyValueStore.setItem(LAUNCH_KEY, JSON.stringify(launch));
  }

  // The stand-ins do not persist permissions, so after onboarding they count as requested.
  if ((await diaryManager.getDiary()).settings.getState().isOnboardingComplete) {
    await healthStore.requestAccess();
    if (location instanceof FakeLocation) await location.requestBackgroundAccess();
  }
  return { diaryManager, healthStore, sqlite };
}
