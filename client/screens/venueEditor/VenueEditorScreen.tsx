import type { ReactNode } from 'react';
import { PendingFormScreen } from '@/components/forms/FormScreen';
import { useVenues } from '@/hooks/useVenues';
import type { ScreenProps } from '@/types/navigation';
import { VenueForm } from './VenueForm';

export function VenueEditorScreen({ route }: ScreenProps<'VenueEditor'>): ReactNode {
  const { venueId, workoutId, position } = route.params;
  const query = useVenues();
  const title = venueId ? 'Edit venue' : 'New venue';
  if (!query.data) return <PendingFormScreen title={title} query={query} />;
  return (
    <VenueForm
      title={title}
      venue={query.data.find(({ id }) => id === venueId)}
      otherVenues={query.data.filter(({ id }) => id !== venueId)}
      workoutId={workoutId}
      initialPosition={position}
    />
  );
}
