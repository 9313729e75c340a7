import type { ReactNode } from 'react';
import { QueryContent } from '@/components/QueryContent';
import { useWorkoutDetail } from '@/hooks/useWorkouts';
import { ElevationCard } from './ElevationCard';
import { HeartRateCard } from './HeartRateCard';
import { MediaCard } from './MediaCard';
import { NoteCard } from './NoteCard';
import { RecordsCard } from './RecordsCard';
import { RouteConsentNotice } from './RouteConsentNotice';
import { SourcesCard } from './SourcesCard';
import { SplitsCard } from './SplitsCard';
import { WorkoutVenueCard } from './WorkoutVenueCard';

export function WorkoutSections({ workoutId }: { workoutId: string }): ReactNode {
  const query = useWorkoutDetail(workoutId);
  return (
    <QueryContent query={query} skeletonHeights={[380, 140]}>
      {(detail) =>
        detail && (
          <>
            <RouteConsentNotice detail={detail} />
            <RecordsCard records={detail.records} />
            <HeartRateCard detail={detail} />
            <SplitsCard splits={detail.splits} activityType={detail.workout.activityType} />
            {detail.elevation && <ElevationCard {...detail.elevation} />}
            <MediaCard workoutId={workoutId} />
            <NoteCard workoutId={workoutId} note={detail.workout.note} />
            <WorkoutVenueCard detail={detail} />
            <SourcesCard detail={detail} />
          </>
        )
      }
    </QueryContent>
  );
}
