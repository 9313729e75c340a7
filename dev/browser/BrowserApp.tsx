import { type ReactNode, use } from 'react';
import { App } from '@/App';
import { DeviceVideoPlayer } from '@/platform/media/DeviceVideoPlayer';
import type { NativeViews } from '@/platform/types';
import type { Timestamp } from '@/types/time';
import { createDevActions } from '../scenarios/devActions';
import { parseFixture } from '../scenarios/fixture';
import { type DevEnvironment, launchScenario } from '../scenarios/launchScenario';
import { createScenario } from '../scenarios/scenarios';
import type { Scenario } from '../scenarios/types';
import { createBrowserAdapters } from './browserAdapters';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { showActionButtons, showScenarioLinks, showStatus } from './controls';

// A browser has no tile map, which is also the state of an Android build without a Maps key.
const nativeViews: NativeViews = {
  DateTimePicker: BrowserDateTimePicker,
  TileMap: null,
  VideoPlayer: DeviceVideoPlayer,
};

/** The browser's SQLite allows one tab, so hold a lock for as long as this one lives. */
function acquireTabLock(): Promise<void> {
  return new Promise((resolve) => {
    void navigator.locks.request('laurel-database', () => {
      resolve();
      return new Promise(() => undefined);
    });
  });
}

async function fetchFixture(url: string): Promise<Scenario> {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`Fixture ${url} returned status ${response.status}`);
  return parseFixture(await response.json());
}

async function loadScenario(parameters: URLSearchParams, createdAt: Timestamp): Promise<Scenario> {
  const fixtureUrl = parameters.get('fixture');
  if (fixtureUrl) return fetchFixture(fixtureUrl);
  const currentTime = Date.parse(parameters.get('currentTime') ?? '') || undefined;
  return {
    ...createScenario(parameters.get('scenario') ?? 'demo', currentTime ?? createdAt),
    currentTime,
  };
}

async function launchInBrowser(): Promise<DevEnvironment> {
  showScenarioLinks();
  showStatus('Laurel runs in one tab at a time. Close the other tab to continue here.');
  await acquireTabLock();
  showStatus('Preparing sample data…');

  const parameters = new URLSearchParams(location.search);
  const [pageLoad] = performance.getEntriesByType('navigation') as PerformanceNavigationTiming[];
  const environment = await launchScenario({
    adapters: await createBrowserAdapters(),
    launchKey: location.search,
    forcesCleanStart: parameters.has('scenario') && pageLoad?.type !== 'reload',
    loadScenario: (createdAt) => loadScenario(parameters, createdAt),
  });
  showActionButtons(createDevActions(environment));
  showStatus('');
  return environment;
}

const environmentPromise = launchInBrowser().catch((error: unknown) => {
  showStatus(String(error));
  return null;
});

export function BrowserApp(): ReactNode {
  const environment = use(environmentPromise);
  return environment && <App diaryManager={environment.diaryManager} nativeViews={nativeViews} />;
}
