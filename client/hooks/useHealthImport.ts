import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useDiary } from '@/contexts/DiaryContext';
import type { ImportStatus } from '@/services/healthImport/importStatus';
import { type Mutation, reloadQueries, useDeviceAction, useDiaryMutation } from './useDiaryQuery';
import { useStore, useStoreValue } from './useStore';

const RELOAD_INTERVAL_MS = 1500;

export function useImportStatus(): ImportStatus {
  return useStore(useDiary().healthImporter.status);
}

/** Unlike `useImportStatus`, it does not render again for each step of progress. */
export function useImportState(): ImportStatus['state'] {
  return useStoreValue(useDiary().healthImporter.status, ({ state }) => state);
}

/** Reloads the screens at an import's first commit, at intervals while it runs, and at its end. */
export function useReloadDuringImport(): void {
  const { commitCount, status } = useDiary().healthImporter;
  const queryClient = useQueryClient();

  useEffect(() => {
    let loadedCommitCount = commitCount.getState();
    let lastReloadTime = -Infinity;
    function reloadIfDue(): void {
      const { state } = status.getState();
      const isRunning = state === 'readingWorkouts' || state === 'readingDetails';
      const isThrottled = isRunning && performance.now() - lastReloadTime < RELOAD_INTERVAL_MS;
      if (isThrottled || loadedCommitCount === commitCount.getState()) return;
      loadedCommitCount = commitCount.getState();
      lastReloadTime = performance.now();
      void reloadQueries(queryClient);
    }
    const unsubscribers = [commitCount.subscribe(reloadIfDue), status.subscribe(reloadIfDue)];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [commitCount, status, queryClient]);
}

export function useRequestHealthAccess(): Mutation {
  return useDeviceAction(async ({ adapters, healthImporter }) => {
    await adapters.healthStore.requestAccess();
    void healthImporter.importWorkouts();
  }, 'Laurel couldn’t ask for access. Try again.');
}

export function useOpenHealthSettings(): Mutation {
  return useDeviceAction(
    ({ adapters }) => adapters.healthStore.openSettings(),
    'Settings couldn’t be opened.',
  );
}

export function useReimport(): Mutation<{ restoresDeleted: boolean }> {
  return useDiaryMutation(async ({ healthImporter }, options) => {
    await healthImporter.resetAnchor(options);
    void healthImporter.importWorkouts();
  });
}
