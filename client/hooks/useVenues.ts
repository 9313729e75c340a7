import type { UseQueryResult } from '@tanstack/react-query';
import { listVenueVisits } from '@/db/checkInRepository';
import type { Orm } from '@/db/database';
import { listVenues } from '@/db/venueRepository';
import { syncGeofences } from '@/services/checkIns/geofences';
import type { LocalDate } from '@/types/time';
import type { Venue } from '@/types/venue';
import { type Mutation, useDeviceAction, useDiaryMutation, useDiaryQuery } from './useDiaryQuery';

export interface VenueListItem extends Venue {
  checkInCount: number;
  lastVisitDate: LocalDate | null;
}

export function useVenues(): UseQueryResult<VenueListItem[]> {
  return useDiaryQuery(['venues'], async (orm) => {
    const allVisits = await listVenueVisits(orm);
    return (await listVenues(orm)).map((venue) => {
      const visits = allVisits.find(({ venueId }) => venueId === venue.id);
      return {
        ...venue,
        checkInCount: visits?.checkInCount ?? 0,
        lastVisitDate: visits?.lastDate ?? null,
      };
    });
  });
}

export function useSyncGeofences(): Mutation {
  return useDeviceAction(
    syncGeofences,
    'Auto check-in couldn’t start for indoor workouts. Check that location is on.',
  );
}

/** Runs a transaction that changes venues, and then updates the monitored regions. */
export function useVenueTransaction<Variables, Result>(
  task: (orm: Orm, variables: Variables) => Promise<Result>,
): Mutation<Variables, Result> {
  const { mutate: startGeofenceSync } = useSyncGeofences();
  return useDiaryMutation(async ({ database }, variables) => {
    const result = await database.runTransaction((orm) => task(orm, variables));
    startGeofenceSync();
    return result;
  });
}
