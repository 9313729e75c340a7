import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import styled from 'styled-components/native';
import { Button, IconButton } from '@/components/Button';
import { Row } from '@/components/Layout';
import { MapFrame } from '@/components/map/MapView';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useExportRoute, useWorkoutDetail } from '@/hooks/useWorkouts';
import { RouteMap } from './RouteMap';

export const RouteFrame = styled(MapFrame)`
  height: 272px;
`;

const Controls = styled(Row)`
  position: absolute;
  right: 8px;
  bottom: 8px;
`;

/** Fills a `RouteFrame`. */
export function RouteCard({ workoutId }: { workoutId: string }): ReactNode {
  const navigation = useAppNavigation();
  const { data: detail } = useWorkoutDetail(workoutId);
  const routeExport = useExportRoute(workoutId);
  if (!detail?.routeShape) return null;

  const openFullScreen = (): void => navigation.navigate('RouteMap', { workoutId });
  return (
    <>
      <RouteMap routeShape={detail.routeShape} splits={detail.splits} isInteractive={false} />
      <Pressable
        aria-hidden
        tabIndex={-1}
        style={StyleSheet.absoluteFill}
        onPress={openFullScreen}
      />
      <Controls $gap={8} $align="flex-end">
        <Button
          isSmall
          variant="floating"
          icon="share"
          label="Export"
          accessibilityLabel="Export route"
          isBusy={routeExport.isPending}
          onPress={routeExport.mutate}
        />
        <IconButton
          icon="maximize-2"
          label="Open the map full screen"
          fill="background"
          onPress={openFullScreen}
        />
      </Controls>
    </>
  );
}
