import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { Circle, Polyline, type LatLng } from 'react-native-maps';
import { useTheme } from 'styled-components/native';
import type { Coordinate } from '@/types/recording';
import { convertCoordinate, convertRegion } from './convertCoordinates';
import { TileMapMarker } from './TileMapMarker';
import type { TileMapProps } from './types';
import { useTileFailure } from './useTileFailure';

const REGION_ANIMATION_MS = 250;
const CIRCLE_FILL_ALPHA_HEX = '26';

interface PolylinesProps {
  lines: Coordinate[][];
  color: string;
  width: number;
}

function Polylines({ lines, color, width }: PolylinesProps): ReactElement[] {
  return lines
    .filter((line) => line.length > 1)
    .map((line, index) => (
      <Polyline
        key={index}
        coordinates={line.map(convertCoordinate)}
        strokeColor={color}
        strokeWidth={width}
        lineCap="round"
        lineJoin="round"
      />
    ));
}

function ThemedMap(props: TileMapProps): ReactElement {
  const { region, polylines, secondaryPolylines = [], markers, circle, isInteractive } = props;
  const { colors, isDark } = useTheme();
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  const [hasLoadedTiles, setHasLoadedTiles] = useState(false);
  useTileFailure(hasLoadedTiles, props.onTilesUnavailable);

  // The effect depends on the values, so that an equal region does not undo the user's panning.
  const { lat, lon, latDelta, lonDelta } = region;
  useEffect(() => {
    if (!isReady) return;
    mapRef.current?.animateToRegion(
      convertRegion({ lat, lon, latDelta, lonDelta }),
      REGION_ANIMATION_MS,
    );
  }, [isReady, lat, lon, latDelta, lonDelta]);

  function handlePress({ nativeEvent }: { nativeEvent: { coordinate: LatLng } }): void {
    props.onPress?.({
      lat: nativeEvent.coordinate.latitude,
      lon: nativeEvent.coordinate.longitude,
    });
  }

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={convertRegion(region)}
      userInterfaceStyle={isDark ? 'dark' : 'light'}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      onMapLoaded={() => setHasLoadedTiles(true)}
      onPress={handlePress}
      // Google Maps reports a tap on a labelled place, such as a gym, only through this event.
      onPoiClick={handlePress}
    >
      <Polylines lines={secondaryPolylines} color={colors.textMuted} width={1.5} />
      <Polylines lines={polylines} color={colors.accent} width={4} />
      {circle && (
        <Circle
          center={convertCoordinate(circle.center)}
          radius={circle.radiusM}
          strokeColor={colors.accent}
          strokeWidth={2}
          fillColor={`${colors.accent}${CIRCLE_FILL_ALPHA_HEX}`}
        />
      )}
      {markers.map((marker) => (
        // Android draws a marker to a bitmap once, so a new label needs a new marker.
        <TileMapMarker key={`${marker.key}:${marker.label}`} marker={marker} />
      ))}
    </MapView>
  );
}

export function DeviceTileMap(props: TileMapProps): ReactElement {
  const { isDark } = useTheme();
  return (
    <View style={StyleSheet.absoluteFill} pointerEvents={props.isInteractive ? 'auto' : 'none'}>
      {/* Android reads userInterfaceStyle only at mount. */}
      <ThemedMap key={isDark ? 'dark' : 'light'} {...props} />
    </View>
  );
}
