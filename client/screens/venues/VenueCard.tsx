import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Figure } from '@/components/Figure';
import { Icon, IconCircle, type IconName } from '@/components/Icon';
import { IconLabel } from '@/components/IconLabel';
import { Column, Divider, Fill, Row, WrappingRow } from '@/components/Layout';
import { SpringPressable } from '@/components/SpringPressable';
import { Text } from '@/components/Text';
import { useToast } from '@/contexts/ToastContext';
import { useCurrentTime, useToday } from '@/contexts/TodayContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDiaryMutation } from '@/hooks/useDiaryQuery';
import { useLocale } from '@/hooks/useSettings';
import type { VenueListItem } from '@/hooks/useVenues';
import { findActivePause, getSchedule } from '@/lib/checkIns/windows';
import { formatLocalTime, formatRecentDate } from '@/lib/format/dates';
import { formatNumber, pluralizeNoun } from '@/lib/format/numbers';
import { formatWindow } from '@/lib/format/schedules';
import { getDeviceUtcOffsetSec } from '@/lib/time';
import { hasPreciseLocation } from '@/platform/location/hasPreciseLocation';
import type { LocationAccess } from '@/platform/location/types';
import { addManualCheckIn } from '@/services/checkIns/manualCheckIns';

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
  const { id, name, checkInCount, lastVisitDate } = props.venue;
  const navigation = useAppNavigation();
  const locale = useLocale();
  const today = useToday();
  const showToast = useToast();
  const status = useAutomationStatus(props);
  const checkIn = useDiaryMutation(async (diary) => {
    const outcome = await addManualCheckIn(diary, id);
    showToast(
      outcome === 'added' ? `Checked in at ${name}.` : `You’re already checked in at ${name}.`,
    );
  });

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
      <WrappingRow $justify="space-between" $rowGap={8}>
        <Column accessible>
          <Figure
            value={formatNumber(checkInCount, locale)}
            unit={pluralizeNoun(checkInCount, 'check-in')}
          />
          <Text variant="caption" color="textMuted">
            {lastVisitDate
              ? `Last ${formatRecentDate(lastVisitDate, today, locale)}`
              : 'No visits yet'}
          </Text>
        </Column>
        <Button
          isSmall
          icon="check"
          label="Check in"
          accessibilityLabel={`Check in at ${name}`}
          onPress={checkIn.mutate}
        />
      </WrappingRow>
    </Card>
  );
}
