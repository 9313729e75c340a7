import type { ReactNode } from 'react';
import { ListCard } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { useDiary } from '@/contexts/DiaryContext';
import {
  useImportStatus,
  useOpenHealthSettings,
  useRequestHealthAccess,
} from '@/hooks/useHealthImport';
import { useLocationAccess, useOpenLocationSettings } from '@/hooks/useLocation';
import type { LocationAccess } from '@/platform/location/types';

const LOCATION_STATUSES: Record<LocationAccess, string> = {
  notRequested: 'Not asked yet. Used only for venue check-ins.',
  denied: 'Off. Manual check-ins still work.',
  approximate: 'Approximate. Auto check-in needs precise location.',
  foreground: 'While using the app. Indoor check-ins need “Always”.',
  always: 'Always. Used only for venue check-ins.',
};

export function AccessCard(): ReactNode {
  const { displayName, settingsDirections } = useDiary().adapters.healthStore;
  const importStatus = useImportStatus();
  const locationAccess = useLocationAccess();
  const { mutate: requestHealthAccess } = useRequestHealthAccess();
  const { mutate: openHealthSettings } = useOpenHealthSettings();
  const { mutate: openLocationSettings } = useOpenLocationSettings();
  const isHealthUnrequested =
    importStatus.state === 'noAccess' && importStatus.access === 'notRequested';
  const externalIcon = <Icon name="external-link" size={18} color="textMuted" />;

  return (
    <ListCard>
      {isHealthUnrequested ? (
        <ListRow
          icon="activity"
          title={displayName}
          subtitle="Not connected. Tap to allow access."
          onPress={requestHealthAccess}
        />
      ) : (
        <ListRow
          icon="activity"
          title={displayName}
          subtitle={settingsDirections}
          trailing={externalIcon}
          onPress={openHealthSettings}
        />
      )}
      <ListRow
        icon="map-pin"
        title="Location"
        subtitle={locationAccess && LOCATION_STATUSES[locationAccess]}
        trailing={externalIcon}
        onPress={openLocationSettings}
      />
    </ListCard>
  );
}
