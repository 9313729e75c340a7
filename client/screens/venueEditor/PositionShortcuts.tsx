import { type ReactNode, useState } from 'react';
import { Chip } from '@/components/Chip';
import { WrappingRow } from '@/components/Layout';
import { MenuSheet } from '@/components/MenuSheet';
import { Notice } from '@/components/Notice';
import { WorkoutThumbnail } from '@/components/workouts/WorkoutThumbnail';
import { useToday } from '@/contexts/TodayContext';
import { useDeviceAction } from '@/hooks/useDiaryQuery';
import { useOpenLocationSettings } from '@/hooks/useLocation';
import { useLocale } from '@/hooks/useSettings';
import { formatDate } from '@/lib/format/dates';
import { describeFigures } from '@/lib/format/workoutFigures';
import { hasPreciseLocation } from '@/platform/location/hasPreciseLocation';
import type { Coordinate } from '@/types/recording';
import { useRecentRoutes } from './useRecentRoutes';

const POSITION_PROBLEMS = {
  denied: 'Location is off for Laurel. You can still tap the map or type coordinates.',
  approximate:
    'Precise location is off, so the pin could be kilometres out. Turn it on, or tap the map.',
  timeout: 'Finding your position took too long. Try again near a window, or tap the map.',
  unavailable: 'Your phone can’t find its position. Check that location is on, or tap the map.',
};

/** Places the pin at the current position or at a workout's start. */
export function PositionShortcuts({
  onChange,
}: {
  onChange: (position: Coordinate) => void;
}): ReactNode {
  const locale = useLocale();
  const today = useToday();
  const { data: routes = [] } = useRecentRoutes();
  const { mutate: openSettings } = useOpenLocationSettings();
  const [isChoosingWorkout, setIsChoosingWorkout] = useState(false);

  const positionRequest = useDeviceAction(async ({ adapters: { location } }) => {
    const access = await location.requestForegroundAccess();
    if (!hasPreciseLocation(access)) return access === 'approximate' ? access : 'denied';
    const result = await location.getCurrentPosition();
    if (result.status !== 'found') return result.status;
    onChange(result.position);
    return null;
  }, POSITION_PROBLEMS.unavailable);
  const problem = positionRequest.data;
  const isAccessProblem = problem === 'denied' || problem === 'approximate';

  const workoutItems = routes.map(({ workout, start }) => ({
    title: formatDate(workout.localDate, locale, { hasWeekday: true, today }),
    subtitle: describeFigures(workout, locale),
    leading: <WorkoutThumbnail {...workout} size={44} />,
    onPress: () => onChange(start),
  }));
  return (
    <>
      <WrappingRow $gap={8}>
        <Chip
          icon="crosshair"
          label={positionRequest.isPending ? 'Finding you…' : 'My position'}
          onPress={positionRequest.mutate}
        />
        {routes.length > 0 && (
          <Chip icon="flag" label="A workout’s start" onPress={() => setIsChoosingWorkout(true)} />
        )}
      </WrappingRow>
      {problem && (
        <Notice
          icon="crosshair"
          title="No position"
          message={POSITION_PROBLEMS[problem]}
          actions={isAccessProblem ? [{ label: 'Open settings', onPress: openSettings }] : []}
        />
      )}
      {isChoosingWorkout && (
        <MenuSheet
          title="Use the start of"
          items={workoutItems}
          onClose={() => setIsChoosingWorkout(false)}
        />
      )}
    </>
  );
}
