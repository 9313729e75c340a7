import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import { Card } from '@/components/Card';
import { FigureRow } from '@/components/Figure';
import { StackHeader } from '@/components/Header';
import { MapFrame } from '@/components/map/MapView';
import { Screen } from '@/components/Screen';
import { useLocale } from '@/hooks/useSettings';
import { useExportRoute, useWorkoutDetail } from '@/hooks/useWorkouts';
import { formatWorkoutFigures } from '@/lib/format/workoutFigures';
import type { ScreenProps } from '@/types/navigation';
import { RouteMap } from './RouteMap';

const FullFrame = styled(MapFrame)`
  flex: 1;
  border-radius: 0px;
`;

export function RouteMapScreen({ route }: ScreenProps<'RouteMap'>): ReactNode {
  const { workoutId } = route.params;
  const locale = useLocale();
  const { data: detail } = useWorkoutDetail(workoutId);
  const routeExport = useExportRoute(workoutId);
  return (
    <Screen
      isScrollable={false}
      header={
        <StackHeader
          isModal
          title="Route"
          action={{
            icon: 'share',
            label: 'Export route',
            isDisabled: routeExport.isPending,
            onPress: routeExport.mutate,
          }}
        />
      }
      footer={
        detail && (
          <Card>
            <FigureRow figures={formatWorkoutFigures(detail.workout, locale).slice(0, 3)} />
          </Card>
        )
      }
    >
      <FullFrame>
        {detail?.routeShape && (
          <RouteMap isInteractive routeShape={detail.routeShape} splits={detail.splits} />
        )}
      </FullFrame>
    </Screen>
  );
}
