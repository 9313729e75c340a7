import type { ReactNode } from 'react';
import { TitledCard } from '@/components/Card';
import { updateVenueAutomation } from '@/db/venueRepository';
import { useTransaction } from '@/hooks/useDiaryQuery';
import { getSchedule } from '@/lib/checkIns/windows';
import type { Venue, WeeklyWindow } from '@/types/venue';
import { WindowEditor } from './WindowEditor';

export function ScheduleCard({ venue }: { venue: Venue }): ReactNode {
  const update = useTransaction((orm, { days, start, end }: WeeklyWindow) =>
    updateVenueAutomation(orm, venue.id, {
      scheduleDays: days,
      scheduleStart: start,
      scheduleEnd: end,
    }),
  );
  // Showing the pending value lets a quick second tap build on the first.
  const schedule = update.isPending ? update.variables : getSchedule(venue);
  return (
    <TitledCard icon="calendar" title="Schedule">
      <WindowEditor value={schedule} onChange={update.mutate} />
    </TitledCard>
  );
}
