import { reloadAppAsync } from 'expo';
import { registerDevMenuItems } from 'expo-dev-client';
import { type ReactNode, use } from 'react';
import { App } from '@/App';
import { createDeviceAdapters, createNativeViews } from '@/platform/deviceAdapters';
import { defineGeofenceTask } from '@/platform/location/geofenceTask';
import { moveAccessibilityFocus } from '@/platform/moveAccessibilityFocus';
import { logGeofenceTransition } from '@/services/checkIns/geofences';
import { createDevActions } from '../scenarios/devActions';
import { type DevEnvironment, launchScenario } from '../scenarios/launchScenario';
import { createScenario, SCENARIOS } from '../scenarios/scenarios';
import { FakeBackgroundImport } from '../standIns/FakeBackgroundImport';

const SCENARIO_KEY = 'dev.scenario';

// Every adapter is the real one, except the health store and its background task.
const adapters = { ...createDeviceAdapters(), backgroundImport: new FakeBackgroundImport() };
const nativeViews = createNativeViews();

async function switchScenario(name: string): Promise<void> {
  await adapters.keyValueStore.setItem(SCENARIO_KEY, name);
  await reloadAppAsync();
}

/** Launches the chosen scenario, and puts the controls in the development menu. */
async function launchOnDevice(): Promise<DevEnvironment> {
  const launchKey = (await adapters.keyValueStore.getItem(SCENARIO_KEY)) ?? 'demo';
  const environment = await launchScenario({
    adapters,
    launchKey,
    forcesCleanStart: false,
    loadScenario: (createdAt) => createScenario(launchKey, createdAt),
  });
  await registerDevMenuItems([
    ...Object.entries(createDevActions(environment)).map(([name, callback]) => ({
      name,
      callback,
    })),
    ...Object.keys(SCENARIOS).map((name) => ({
      name: `Scenario: ${name}`,
      callback: () => void switchScenario(name),
    })),
  ]);
  return environment;
}

const environmentPromise = launchOnDevice();

defineGeofenceTask(async (transition) => {
  const { diaryManager } = await environmentPromise;
  await logGeofenceTransition(await diaryManager.getDiary(), transition);
});

export function DeviceApp(): ReactNode {
  return (
    <App
      diaryManager={use(environmentPromise).diaryManager}
      nativeViews={nativeViews}
      moveAccessibilityFocus={moveAccessibilityFocus}
    />
  );
}
