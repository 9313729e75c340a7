import type { Coordinate } from '@/types/recording';

/** `approximate`: granted without precise location, which cannot resolve a venue's radius. */
export type LocationAccess = 'notRequested' | 'denied' | 'approximate' | 'foreground' | 'always';

export interface Geofence extends Coordinate {
  venueId: string;
  radiusM: number;
}

export interface GeofenceTransition {
  venueId: string;
  type: 'enter' | 'exit';
  /** A recent position, when the device has one at an `enter`. */
  position: Coordinate | null;
}

export type PositionResult =
  { status: 'found'; position: Coordinate } | { status: 'timeout' } | { status: 'unavailable' };

export interface LocationService {
  /** The platform's limit on monitored regions. */
  readonly maxGeofenceCount: number;
  getAccess(): Promise<LocationAccess>;
  requestForegroundAccess(): Promise<LocationAccess>;
  /** Requests foreground access first where it is missing. */
  requestBackgroundAccess(): Promise<LocationAccess>;
  openSettings(): Promise<void>;
  getCurrentPosition(): Promise<PositionResult>;
  /** Replaces the monitored regions with the first `maxGeofenceCount`; an empty array stops. */
  setGeofences(geofences: Geofence[]): Promise<void>;
}
