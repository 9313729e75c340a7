import { type ReactNode, useState } from 'react';
import { Button } from '@/components/Button';
import { ChoiceSheet } from '@/components/MenuSheet';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useTransaction } from '@/hooks/useDiaryQuery';
import { useVenues } from '@/hooks/useVenues';
import { setWorkoutVenue } from '@/services/checkIns/manualCheckIns';
import type { WorkoutDetail } from '@/services/workouts/loadWorkoutDetail';
import { AnnotationCard } from './AnnotationCard';

const NO_VENUE_OPTION = { value: null, label: 'No venue', icon: 'slash' } as const;

export function WorkoutVenueCard({ detail }: { detail: WorkoutDetail }): ReactNode {
  const { workout, routeShape } = detail;
  const navigation = useAppNavigation();
  const { data: venues = [] } = useVenues();
  const venueChange = useTransaction((orm, venueId: string | null) =>
    setWorkoutVenue(orm, workout.id, venueId),
  );
  const [isChoosing, setIsChoosing] = useState(false);
  const venueName = venues.find(({ id }) => id === workout.venueId)?.name ?? '';

  function createVenue(): void {
    setIsChoosing(false);
    navigation.navigate('VenueEditor', { workoutId: workout.id, position: routeShape?.start });
  }

  return (
    <>
      <AnnotationCard
        icon="map-pin"
        title="Venue"
        text={venueName}
        prompt="Where did you train?"
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <ChoiceSheet
          title="Venue"
          options={[
            NO_VENUE_OPTION,
            ...venues.map(({ id, name }) => ({ value: id, label: name, icon: 'map-pin' as const })),
          ]}
          value={workout.venueId}
          onChange={(venueId) => venueChange.mutate(venueId)}
          onClose={() => setIsChoosing(false)}
          footer={<Button variant="outline" icon="plus" label="New venue" onPress={createVenue} />}
        />
      )}
    </>
  );
}
