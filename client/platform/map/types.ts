import type { Bounds } from '@/lib/route/projection';
import type { Coordinate } from '@/types/recording';

export interface MapMarker {
  key: string;
  coordinate: Coordinate;
  /** `endpoint` and `distance` are round badges that hold `label`; the pins have it as a caption. */
  kind: 'endpoint' | 'distance' | 'pin' | 'secondaryPin';
  label: string;
}

/** The props of both the tile map and the bare SVG map. Each fills its parent. */
export interface MapProps {
  region: Bounds;
  polylines: Coordinate[][];
  /** Drawn thin and muted, for orientation. */
  secondaryPolylines?: Coordinate[][];
  markers: MapMarker[];
  circle?: { center: Coordinate; radiusM: number };
  /** Enables panning and zooming. */
  isInteractive: boolean;
  onPress?: (coordinate: Coordinate) => void;
}

export interface TileMapProps extends MapProps {
  /** Called when tiles cannot load, so that the caller shows the bare map. */
  onTilesUnavailable: () => void;
}
