import type { ReactNode } from 'react';
import { Notice } from '@/components/Notice';
import { useDiary } from '@/contexts/DiaryContext';
import { useDiaryQuery } from '@/hooks/useDiaryQuery';
import { useOpenLocationSettings } from '@/hooks/useLocation';
import type { LocationAccess } from '@/platform/location/types';
import { listMonitoredVenues } from '@/services/checkIns/geofences';

interface LocationNoticeProps {
  access: LocationAccess;
  venueId: string;
  isAutoCheckInOn: boolean;
}

/** Explains what keeps auto check-in from working fully. */
export function LocationNotice({
  access,
  venueId,
  isAutoCheckInOn,
}: LocationNoticeProps): ReactNode {
  const { maxGeofenceCount } = useDiary().adapters.location;
  const { mutate: openSettings } = useOpenLocationSettings();
  const { data: monitoredVenues, isFetching } = useDiaryQuery(['monitoredVenues'], (orm) =>
    listMonitoredVenues(orm, maxGeofenceCount),
  );
  const actions = [{ label: 'Open settings', onPress: openSettings }];

  if (access === 'denied')
    return (
      <Notice
        icon="slash"
        title="Location is off for Laurel"
        message="Auto check-in needs it. You can still check in yourself."
        actions={actions}
      />
    );
  if (access === 'approximate')
    return (
      <Notice
        icon="crosshair"
        title="Precise location is off"
        message="Auto check-in needs it to tell when you’re here. You can still check in yourself."
        actions={actions}
      />
    );
  if (!isAutoCheckInOn) return null;
  if (access === 'foreground')
    return (
      <Notice
        icon="info"
        title="Only workouts with a route"
        message="Indoor workouts check in once you set location to “Always”."
        actions={actions}
      />
    );
  if (isFetching || !monitoredVenues) return null;
  if (monitoredVenues.some(({ id }) => id === venueId)) return null;
  return (
    <Notice
      icon="info"
      title="Only workouts with a route"
      message={`Your phone can watch ${maxGeofenceCount} venues, and Laurel picks those you visited last.`}
    />
  );
}
