import type { LatLng, Region } from 'react-native-maps';
import type { Coordinate } from '@/types/recording';
import type { MapRegion } from './types';

/** Wraps the longitude, because MapKit rejects one beyond ±180°. */
export function convertCoordinate({ lat, lon }: Coordinate): LatLng {
  return { latitude: lat, longitude: lon - 360 * Math.round(lon / 360) };
}

export function convertRegion(region: MapRegion): Region {
  return {
    ...convertCoordinate(region),
    latitudeDelta: Math.min(region.latDelta, 180),
    longitudeDelta: Math.min(region.lonDelta, 360),
  };
}
