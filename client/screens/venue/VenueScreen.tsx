import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Card, Highlight } from '@/components/Card';
import { StackHeader } from '@/components/Header';
import { QueryContent } from '@/components/QueryContent';
import { Screen } from '@/components/Screen';
import { VenueVisitRow } from '@/components/VenueVisitRow';
import { useConfirmation } from '@/contexts/ConfirmationContext';
import { deleteVenue } from '@/db/venueRepository';
import { useLocale } from '@/hooks/useSettings';
import { useVenues, useVenueTransaction, type VenueListItem } from '@/hooks/useVenues';
import { formatCount } from '@/lib/format/numbers';
import type { ScreenProps } from '@/types/navigation';
import { AutoCheckInCard } from './AutoCheckInCard';
import { CheckInHistoryCard } from './CheckInHistoryCard';
import { PastMatchesNotice } from './PastMatchesNotice';
import { PausesCard } from './PausesCard';
import { ScheduleCard } from './ScheduleCard';

export function VenueScreen({ navigation, route }: ScreenProps<'Venue'>): ReactNode {
  const { venueId } = route.params;
  const locale = useLocale();
  const requestConfirmation = useConfirmation();
  const query = useVenues();
  const deletion = useVenueTransaction(deleteVenue);
  const venue = query.data?.find(({ id }) => id === venueId);
  const editAction = {
    icon: 'edit-2',
    label: 'Edit venue',
    onPress: () => navigation.navigate('VenueEditor', { venueId }),
  } as const;

  function confirmDeletion({ name, checkInCount }: VenueListItem): void {
    requestConfirmation({
      title: `Delete ${name}?`,
      message: `Its schedule and ${formatCount(checkInCount, 'check-in', locale)} go with it. Your workouts stay.`,
      confirmLabel: 'Delete venue',
      isDestructive: true,
      onConfirm: () => deletion.mutate(venueId, { onSuccess: () => navigation.goBack() }),
    });
  }

  return (
    <Screen header={<StackHeader title={venue?.name ?? 'Venue'} action={venue && editAction} />}>
      <QueryContent query={query} skeletonHeights={[84, 204, 100]}>
        {() =>
          venue && (
            <>
              <Highlight>
                <Card>
                  <VenueVisitRow venue={venue} />
                </Card>
              </Highlight>
              <AutoCheckInCard venue={venue} />
              <PastMatchesNotice venueId={venueId} />
              <ScheduleCard venue={venue} />
              <PausesCard venue={venue} />
              <CheckInHistoryCard venue={venue} />
              <Button
                variant="plainDanger"
                icon="trash-2"
                label="Delete this venue"
                onPress={() => confirmDeletion(venue)}
              />
            </>
          )
        }
      </QueryContent>
    </Screen>
  );
}
