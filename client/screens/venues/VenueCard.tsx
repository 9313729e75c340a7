import type { ReactNode } from 'react';
import { Card } from '@/components/Card';
import { Icon, IconCircle, type IconName } from '@/components/Icon';
import { IconLabel } from '@/components/IconLabel';
import { Divider, Fill, Row } from '@/components/Layout';
import { SpringPressable } from '@/components/SpringPressable';
import { Text } from '@/components/Text';
import { VenueVisitRow } from '@/components/VenueVisitRow';
import { useCurrentTime } from '@/contexts/TodayContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLocale } from '@/hooks/useSettings';
import type { VenueListItem } from '@/hooks/useVenues';
import { findActivePause, getSchedule } from '@/lib/checkIns/windows';
import { formatLocalTime } from '@/lib/format/dates';
import { formatWindow } from '@/lib/format/schedules';
import { getDeviceUtcOffsetSec } from '@/lib/time';
import { hasPreciseLocation } from '@/platform/location/hasPreciseLocation';
import type { LocationAccess } from '@/platform/location/types';

interface VenueCardProps {
  venue: VenueListItem;
  locationAccess: LocationAccess | undefined;
}

function useAutomationStatus({ venue, locationAccess }: VenueCardProps): {
  icon: IconName;
  label: string;
} {
  const locale = useLocale();
  const time = useCurrentTime();
  if (!venue.autoCheckIn) return { icon: 'mouse-pointer', label: 'Manual check-ins only' };
  if (locationAccess && !hasPreciseLocation(locationAccess))
    return { icon: 'alert-circle', label: 'Auto check-in needs location' };

  const pause = findActivePause(venue, { time, utcOffsetSec: getDeviceUtcOffsetSec(time) });
  if (!pause)
    return { icon: 'radio', label: `Automatic · ${formatWindow(getSchedule(venue), locale)}` };
  const label =
    pause.start === pause.end
      ? 'Paused today'
      : `Paused until ${formatLocalTime(pause.end, locale)}`;
  return { icon: 'pause-circle', label };
}

export function VenueCard(props: VenueCardProps): ReactNode {
  const { id, name } = props.venue;
  const navigation = useAppNavigation();
  const status = useAutomationStatus(props);

  return (
    <Card>
      <SpringPressable
        aria-label={`${name}, ${status.label}`}
        onPress={() => navigation.navigate('Venue', { venueId: id })}
      >
        <Row $gap={12}>
          <IconCircle>
            <Icon name="map-pin" color="accent" />
          </IconCircle>
          <Fill>
            <Text variant="bodyStrong">{name}</Text>
            <IconLabel {...status} />
          </Fill>
          <Icon name="chevron-right" color="textMuted" />
        </Row>
      </SpringPressable>
      <Divider />
      <VenueVisitRow venue={props.venue} />
    </Card>
  );
}
