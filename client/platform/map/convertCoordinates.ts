import type { LatLng, Region } from 'react-native-maps';
import { wrapLongitude } from '@/lib/geo';
import type { Bounds } from '@/lib/route/projection';
import type { Coordinate } from '@/types/recording';

/** Wraps the longitude, because MapKit rejects one beyond ±180°. */
export function convertCoordinate({ lat, lon }: Coordinate): LatLng {
  return { latitude: lat, longitude: wrapLongitude(lon) };
}

export function convertRegion(region: Bounds): Region {
  return {
    ...convertCoordinate(region),
    latitudeDelta: Math.min(region.latDelta, 180),
    longitudeDelta: Math.min(region.lonDelta, 360),
  };
}
