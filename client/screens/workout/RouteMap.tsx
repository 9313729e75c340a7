import type { ReactNode } from 'react';
import { MapView } from '@/components/map/MapView';
import { calculateDistanceM, METRES_PER_DEGREE } from '@/lib/geo';
import { type Bounds, scaleBounds } from '@/lib/route/projection';
import type { RouteShape } from '@/lib/route/routeShape';
import { roundDownToStep } from '@/lib/route/scaleBar';
import type { Split } from '@/lib/route/splits';
import type { MapMarker } from '@/platform/map/types';

const MIN_MARKER_COUNT = 3;
/** Markers nearer to each other than this share of the route's extent would overlap. */
const MIN_MARKER_SPACING = 0.12;

interface RouteMapProps {
  routeShape: RouteShape;
  splits: Split[];
  isInteractive: boolean;
}

function createMarkers({ start, finish, bounds }: RouteShape, splits: Split[]): MapMarker[] {
  const minSpacingM =
    Math.max(bounds.latDelta, bounds.lonDelta / 2) * METRES_PER_DEGREE * MIN_MARKER_SPACING;
  const isLoop = calculateDistanceM(start, finish) < minSpacingM;
  const markers: MapMarker[] = [
    { key: 'start', kind: 'endpoint', label: isLoop ? 'S/F' : 'S', coordinate: start },
  ];
  if (!isLoop) markers.push({ key: 'finish', kind: 'endpoint', label: 'F', coordinate: finish });

  const interval = roundDownToStep(splits.length / MIN_MARKER_COUNT);
  for (const [index, { endPoint }] of splits.slice(0, -1).entries()) {
    if ((index + 1) % interval !== 0) continue;
    if (markers.some(({ coordinate }) => calculateDistanceM(coordinate, endPoint) < minSpacingM))
      continue;
    const label = String(index + 1);
    markers.unshift({ key: label, kind: 'distance', label, coordinate: endPoint });
  }
  return markers;
}

/** Leaves a margin around the route, and more below it, where the card has its controls. */
function createRegion({ bounds }: RouteShape): Bounds {
  const region = scaleBounds(bounds, 1.25);
  return { ...region, lat: region.lat - region.latDelta * 0.1, latDelta: region.latDelta * 1.22 };
}

export function RouteMap({ routeShape, splits, isInteractive }: RouteMapProps): ReactNode {
  return (
    <MapView
      region={createRegion(routeShape)}
      polylines={routeShape.polylines}
      markers={createMarkers(routeShape, splits)}
      isInteractive={isInteractive}
    />
  );
}
