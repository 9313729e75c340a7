import { type ReactNode, useState } from 'react';
import styled from 'styled-components/native';
import { Icon } from '@/components/Icon';
import { CenteredOverlay } from '@/components/Layout';
import { MapFrame, MapView } from '@/components/map/MapView';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { calculateDistanceM } from '@/lib/geo';
import { type Bounds, createBoundsAround } from '@/lib/route/projection';
import type { MapMarker } from '@/platform/map/types';
import type { Coordinate } from '@/types/recording';
import type { Venue } from '@/types/venue';
import { useRecentRoutes } from './useRecentRoutes';

const MAP_HEIGHT = 260;
const PIN_EXTENT_M = 1200;
const NEIGHBOURHOOD_EXTENT_M = 4000;
const WORLD_REGION: Bounds = { lat: 30, lon: 0, latDelta: 100, lonDelta: 100 };

interface PinMapProps {
  pin: Coordinate | undefined;
  radiusM: number;
  otherVenues: Venue[];
  onPress: (position: Coordinate) => void;
}

const Frame = styled(MapFrame)`
  height: ${MAP_HEIGHT}px;
`;

const Prompt = styled(CenteredOverlay)`
  gap: 8px;
  pointer-events: none;
`;

/** Shows the user's own routes and venues for orientation, because there may be no tiles. */
export function PinMap({ pin, radiusM, otherVenues, onPress }: PinMapProps): ReactNode {
  const { data: routes = [], isPending } = useRecentRoutes();
  const [lastTap, setLastTap] = useState<{ position: Coordinate; region: Bounds } | null>(null);

  function getRegion(): Bounds {
    // A tapped pin leaves the view where it is; any other change of the pin centres it.
    if (pin && lastTap && calculateDistanceM(pin, lastTap.position) < 2) return lastTap.region;
    if (pin) return createBoundsAround(pin, PIN_EXTENT_M);
    const knownPosition = routes[0]?.start ?? otherVenues[0];
    return knownPosition ? createBoundsAround(knownPosition, NEIGHBOURHOOD_EXTENT_M) : WORLD_REGION;
  }
  const region = getRegion();

  function handlePress(position: Coordinate): void {
    setLastTap({ position, region });
    onPress(position);
  }

  const markers = otherVenues.map((venue): MapMarker => ({
    key: venue.id,
    kind: 'secondaryPin',
    label: venue.name,
    coordinate: venue,
  }));
  if (pin) markers.push({ key: 'pin', kind: 'pin', label: '', coordinate: pin });
  if (isPending) return <Skeleton heights={[MAP_HEIGHT]} />;
  return (
    <Frame role="group" aria-label="Map">
      <MapView
        isInteractive
        region={region}
        polylines={[]}
        secondaryPolylines={routes.flatMap(({ polylines }) => polylines)}
        markers={markers}
        circle={pin && { center: pin, radiusM }}
        onPress={handlePress}
      />
      {!pin && (
        <Prompt>
          <Icon name="map-pin" size={28} color="accent" />
          <Text variant="smallStrong">Tap to drop the pin</Text>
        </Prompt>
      )}
    </Frame>
  );
}
