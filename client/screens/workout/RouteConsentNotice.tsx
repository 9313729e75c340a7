import type { ReactNode } from 'react';
import { Notice } from '@/components/Notice';
import { useDiary } from '@/contexts/DiaryContext';
import { useDiaryMutation } from '@/hooks/useDiaryQuery';
import { importRouteWithConsent } from '@/services/healthImport/importDetails';
import type { WorkoutDetail } from '@/services/workouts/loadWorkoutDetail';

export function RouteConsentNotice({ detail }: { detail: WorkoutDetail }): ReactNode {
  const { displayName } = useDiary().adapters.healthStore;
  const routeImport = useDiaryMutation(
    importRouteWithConsent,
    'The route couldn’t be read. Try again.',
  );
  const recording = detail.recordings.find(
    ({ needsRouteConsent, isRemoved }) => needsRouteConsent && !isRemoved,
  );
  if (!recording || detail.routeShape) return null;
  return (
    <Notice
      icon="map"
      title="This workout has a route"
      message={`${displayName} asks you before it shares a route with Laurel.`}
      actions={[{ label: 'Show route', onPress: () => routeImport.mutate(recording) }]}
    />
  );
}
