import type { ReactNode } from 'react';
import { Switch } from 'react-native';
import { useTheme } from 'styled-components/native';
import { ListCard } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { useConfirmation } from '@/contexts/ConfirmationContext';
import { updateVenueAutomation } from '@/db/venueRepository';
import { useDiaryMutation } from '@/hooks/useDiaryQuery';
import { useLocationAccess } from '@/hooks/useLocation';
import { useVenueTransaction } from '@/hooks/useVenues';
import { hasPreciseLocation } from '@/platform/location/hasPreciseLocation';
import type { Venue } from '@/types/venue';
import { LocationNotice } from './LocationNotice';

export function AutoCheckInCard({ venue }: { venue: Venue }): ReactNode {
  const { colors } = useTheme();
  const access = useLocationAccess();
  const requestConfirmation = useConfirmation();
  const update = useVenueTransaction((orm, autoCheckIn: boolean) =>
    updateVenueAutomation(orm, venue.id, { autoCheckIn }),
  );
  const accessRequest = useDiaryMutation(async ({ adapters }) => {
    if (hasPreciseLocation(await adapters.location.requestBackgroundAccess())) update.mutate(true);
  }, 'Laurel couldn’t ask for your location. Try again.');

  const isBlocked = access === 'denied' || access === 'approximate';
  const isOn = venue.autoCheckIn && access !== undefined && hasPreciseLocation(access);
  const offLabel = isBlocked ? 'Off · needs location' : 'Off';

  function handleToggle(shouldBeOn: boolean): void {
    if (!shouldBeOn || access === 'always') {
      update.mutate(shouldBeOn);
      return;
    }
    requestConfirmation({
      title: 'Check in automatically',
      message:
        'Laurel uses your location to notice when you’re at your venues, even while the app is closed. Choose “Always” so that indoor workouts check in too. Your location never leaves this phone.',
      confirmLabel: 'Continue',
      cancelLabel: 'Not now',
      onConfirm: accessRequest.mutate,
    });
  }

  const toggle = (
    <Switch
      accessibilityLabel="Auto check-in"
      value={isOn}
      disabled={isBlocked}
      onValueChange={handleToggle}
      hitSlop={12}
      trackColor={{ false: colors.textMuted, true: colors.accent }}
      thumbColor={colors.onAccent}
    />
  );
  return (
    <>
      <ListCard>
        <ListRow
          icon="radio"
          title="Auto check-in"
          subtitle={isOn ? `On for workouts that start within ${venue.radiusM} m` : offLabel}
          trailing={toggle}
        />
      </ListCard>
      {access && <LocationNotice access={access} venueId={venue.id} isAutoCheckInOn={isOn} />}
    </>
  );
}
