import type { ReactNode } from 'react';
import { Button, IconButton } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { TabHeader } from '@/components/Header';
import { QueryContent } from '@/components/QueryContent';
import { Screen } from '@/components/Screen';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLocationAccess } from '@/hooks/useLocation';
import { useVenues } from '@/hooks/useVenues';
import { VenueCard } from './VenueCard';

export function VenuesScreen(): ReactNode {
  const navigation = useAppNavigation();
  const query = useVenues();
  const locationAccess = useLocationAccess();
  const addVenue = (): void => navigation.navigate('VenueEditor', {});
  return (
    <Screen
      header={
        <TabHeader title="Venues">
          <IconButton icon="plus" label="New venue" onPress={addVenue} />
        </TabHeader>
      }
    >
      <QueryContent query={query} skeletonHeights={[160, 160]}>
        {(venues) =>
          venues.length === 0 ? (
            <EmptyState
              icon="map-pin"
              title="No venues yet"
              message="Add your gym, track or pool. Check in with a tap, or let Laurel do it when a workout starts there."
            >
              <Button label="Add a venue" onPress={addVenue} />
            </EmptyState>
          ) : (
            venues.map((venue) => (
              <VenueCard key={venue.id} venue={venue} locationAccess={locationAccess} />
            ))
          )
        }
      </QueryContent>
    </Screen>
  );
}
