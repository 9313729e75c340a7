import type { Action } from '@/components/Button';
import { useDiary } from '@/contexts/DiaryContext';
import {
  useImportStatus,
  useOpenHealthSettings,
  useRequestHealthAccess,
} from '@/hooks/useHealthImport';

interface ImportProblem {
  title: string;
  message: string;
  actions: Action[];
}

/** Describes why the last import did not complete, or returns null when it did. */
export function useImportProblem(): ImportProblem | null {
  const { adapters, healthImporter } = useDiary();
  const { displayName, settingsDirections } = adapters.healthStore;
  const status = useImportStatus();
  const { mutate: openSettings } = useOpenHealthSettings();
  const { mutate: requestAccess } = useRequestHealthAccess();
  const retryAction = { label: 'Retry', onPress: () => void healthImporter.importWorkouts() };
  const settingsAction = { label: 'Open settings', onPress: openSettings };

  if (status.state === 'failed') {
    return {
      title: `Couldn’t import from ${displayName}`,
      message: status.message,
      actions: [retryAction, settingsAction],
    };
  }
  if (status.state === 'quotaReached') {
    return {
      title: 'Import paused',
      message: `${displayName} limits how fast apps can read. Laurel will continue later.`,
      actions: [retryAction],
    };
  }
  if (status.state !== 'noAccess') return null;

  switch (status.access) {
    case 'notRequested':
      return {
        title: `${displayName} isn’t connected`,
        message: 'Allow access and your workouts will appear here.',
        actions: [{ label: 'Allow health access', onPress: requestAccess }],
      };
    case 'denied':
      return {
        title: `No access to ${displayName}`,
        message: `Laurel can’t read your workouts. ${settingsDirections}`,
        actions: [settingsAction, retryAction],
      };
    case 'updateRequired':
      return {
        title: `${displayName} needs an update`,
        message: `Install the latest ${displayName} and your workouts will appear here.`,
        actions: [{ label: `Get ${displayName}`, onPress: openSettings }, retryAction],
      };
    case 'unavailable':
      return {
        title: `${displayName} isn’t available`,
        message: `Laurel can’t reach ${displayName} on this phone.`,
        actions: [settingsAction, retryAction],
      };
  }
}
