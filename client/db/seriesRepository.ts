import { eq } from 'drizzle-orm';
import type { HrSample, RoutePoint } from '@/types/recording';
import { decodeHeartRate, decodeRoute, encodeHeartRate, encodeRoute } from './codec';
import type { Orm } from './database';
import { heartRates, routes } from './schema';

export async function getRoute(orm: Orm, recordingId: number | null): Promise<RoutePoint[]> {
  if (recordingId === null) return [];
  const row = await orm.select().from(routes).where(eq(routes.recordingId, recordingId)).get();
  return row ? decodeRoute(row.points) : [];
}

export async function saveRoute(orm: Orm, recordingId: number, route: RoutePoint[]): Promise<void> {
  await orm.delete(routes).where(eq(routes.recordingId, recordingId));
  await orm.insert(routes).values({ recordingId, points: encodeRoute(route) });
}

export async function getHrSamples(orm: Orm, recordingId: number | null): Promise<HrSample[]> {
  if (recordingId === null) return [];
  const row = await orm
    .select()
    .from(heartRates)
    .where(eq(heartRates.recordingId, recordingId))
    .get();
  return row ? decodeHeartRate(row.samples) : [];
}

export async function saveHrSamples(
  orm: Orm,
  recordingId: number,
  samples: HrSample[],
): Promise<void> {
  await orm.delete(heartRates).where(eq(heartRates.recordingId, recordingId));
  await orm.insert(heartRates).values({ recordingId, samples: encodeHeartRate(samples) });
}
