import { createStore, type ReadonlyStore } from '@/lib/store';
import { createTaskQueue } from '@/lib/taskQueue';
import {
  createDefaultSettings,
  parseStoredSettings,
  settingsSchema,
} from '@/lib/validation/settings';
import type { Adapters } from '@/platform/types';
import type { Settings } from '@/types/settings';

const SETTINGS_KEY = 'settings';

export interface SettingsStore extends ReadonlyStore<Settings> {
  /** Publishes the change only after it is stored. */
  updateSettings: (changes: Partial<Settings>) => Promise<void>;
  /** Rejects later updates, which would overwrite the settings of the next diary. */
  close: () => Promise<void>;
}

export function saveSettings({ keyValueStore }: Adapters, settings: Settings): Promise<void> {
  return keyValueStore.setItem(SETTINGS_KEY, JSON.stringify(settingsSchema.parse(settings)));
}

export async function openSettingsStore(adapters: Adapters): Promise<SettingsStore> {
  const json = await adapters.keyValueStore.getItem(SETTINGS_KEY);
  const { getState, setState, subscribe } = createStore<Settings>(
    parseStoredSettings(json ?? '{}', createDefaultSettings(adapters.region.defaultUnits)),
  );
  const enqueueTask = createTaskQueue();
  let isClosed = false;
  return {
    getState,
    subscribe,
    updateSettings: (changes) =>
      enqueueTask(async () => {
        if (isClosed) throw new Error('updateSettings was called after close');
        const settings = { ...getState(), ...changes };
        await saveSettings(adapters, settings);
        setState(settings);
      }),
    close: () =>
      enqueueTask(() => {
        isClosed = true;
        return Promise.resolve();
      }),
  };
}
