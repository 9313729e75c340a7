import { useEffect, useEffectEvent } from 'react';
import { useDiary } from '@/contexts/DiaryContext';
import { deleteOrphanedMedia } from '@/services/media/mediaFiles';
import { resumePendingPick } from '@/services/media/pickMedia';
import { useDeviceAction, useDiaryMutation } from './useDiaryQuery';
import { useForegroundEffect } from './useForegroundEffect';
import { useReportRejections } from './useMedia';
import { useSyncGeofences } from './useVenues';

/** Runs the import and the geofence registration at launch and on each return to the foreground. */
export function useDiarySync(): void {
  const { healthImporter } = useDiary();
  const reportRejections = useReportRejections();
  const geofenceSync = useSyncGeofences();
  const taskRegistration = useDeviceAction(
    ({ adapters }) => adapters.backgroundImport.registerTask(),
    'Laurel can’t import in the background, so it will import when you open it.',
  );
  const mediaRecovery = useDiaryMutation(async (diary) => {
    await deleteOrphanedMedia(diary);
    return resumePendingPick(diary);
  }, 'Your photos and videos couldn’t be checked.');

  const runLaunchTasks = useEffectEvent(() => {
    taskRegistration.mutate();
    mediaRecovery.mutate(undefined, { onSuccess: reportRejections });
  });
  useEffect(() => runLaunchTasks(), []);

  useForegroundEffect(() => {
    void healthImporter.importWorkouts();
    geofenceSync.mutate();
  });
}
