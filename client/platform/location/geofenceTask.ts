import {
  GeofencingEventType,
  GeofencingRegionState,
  getLastKnownPositionAsync,
  type LocationObject,
  type LocationRegion,
} from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { MS_PER_MINUTE } from '@/lib/time';
import type { Coordinate } from '@/types/recording';
import type { GeofenceTransition } from './types';

export const GEOFENCE_TASK_NAME = 'venue-geofences';

const MAX_POSITION_AGE_MS = 5 * MS_PER_MINUTE;

interface GeofenceEvent {
  eventType: GeofencingEventType;
  region: LocationRegion;
}

export function convertLocation({ coords }: LocationObject): Coordinate {
  return { lat: coords.latitude, lon: coords.longitude };
}

// The task has about 10 seconds, which is too short for a new fix.
async function getRecentPosition(): Promise<Coordinate | null> {
  // The position only ranks overlapping venues, so its failure must not lose the transition.
  const location = await getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS }).catch(
    () => null,
  );
  return location && convertLocation(location);
}

/** Call this at module scope of the entry file: an event for an undefined task unregisters it. */
export function defineGeofenceTask(
  onTransition: (transition: GeofenceTransition) => Promise<void>,
): void {
  defineTask<GeofenceEvent>(GEOFENCE_TASK_NAME, async ({ data, error }) => {
    if (error) throw new Error(`Geofencing failed with ${error.code}: ${error.message}`);
    const { identifier: venueId, state } = data.region;
    // iOS reports an undetermined state as an exit.
    if (venueId === undefined || state === GeofencingRegionState.Unknown) return;
    if (data.eventType === GeofencingEventType.Enter) {
      await onTransition({ venueId, type: 'enter', position: await getRecentPosition() });
    } else {
      await onTransition({ venueId, type: 'exit', position: null });
    }
  });
}
