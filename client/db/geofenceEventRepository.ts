import { between, lt } from 'drizzle-orm';
import { MS_PER_DAY } from '@/lib/time';
import type { Timestamp } from '@/types/time';
import type { GeofenceEvent } from '@/types/venue';
import type { Orm } from './database';
import { geofenceEvents } from './schema';

const RETENTION_MS = 30 * MS_PER_DAY;

export async function insertGeofenceEvent(orm: Orm, event: GeofenceEvent): Promise<void> {
  await orm.insert(geofenceEvents).values(event);
}

export async function deleteExpiredGeofenceEvents(orm: Orm, currentTime: Timestamp): Promise<void> {
  await orm.delete(geofenceEvents).where(lt(geofenceEvents.time, currentTime - RETENTION_MS));
}

export function listGeofenceEvents(
  orm: Orm,
  from: Timestamp,
  until: Timestamp,
): Promise<GeofenceEvent[]> {
  return orm
    .select()
    .from(geofenceEvents)
    .where(between(geofenceEvents.time, from, until))
    .orderBy(geofenceEvents.time, geofenceEvents.id);
}
