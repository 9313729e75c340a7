import { type ReactNode, useState } from 'react';
import { Button } from '@/components/Button';
import { TitledCard } from '@/components/Card';
import { Column } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { type MenuItem, MenuSheet } from '@/components/MenuSheet';
import { QueryContent } from '@/components/QueryContent';
import type { SheetProps } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { ACTIVITIES } from '@/constants/activities';
import { useConfirmation } from '@/contexts/ConfirmationContext';
import { useToday } from '@/contexts/TodayContext';
import { type CheckInListItem, listVenueCheckIns } from '@/db/checkInRepository';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDiaryMutation, useDiaryQuery } from '@/hooks/useDiaryQuery';
import { useLocale } from '@/hooks/useSettings';
import type { VenueListItem } from '@/hooks/useVenues';
import { formatClockTime, formatDate } from '@/lib/format/dates';
import { formatNumber, type Locale } from '@/lib/format/numbers';
import { formatRoundedDuration } from '@/lib/format/quantities';
import { joinParts } from '@/lib/text';
import { toLocalDate } from '@/lib/time';
import { deleteCheckIn } from '@/services/checkIns/manualCheckIns';
import type { CheckIn } from '@/types/venue';

const INITIAL_COUNT = 5;
const PAGE_SIZE = 25;
const SOURCES = {
  auto: { icon: 'radio', label: 'Automatic' },
  manual: { icon: 'check', label: 'Manual' },
} as const;

function describeCheckIn({ source, workout }: CheckInListItem, locale: Locale): string {
  const workoutLabel = workout
    ? `${ACTIVITIES[workout.activityType].label}, ${formatRoundedDuration(workout.durationSec, locale)}`
    : 'No workout';
  return joinParts([SOURCES[source].label, workoutLabel]);
}

function CheckInMenu({ checkIn, title, onClose }: SheetProps & { checkIn: CheckIn }): ReactNode {
  const { id, time, workoutId } = checkIn;
  const navigation = useAppNavigation();
  const requestConfirmation = useConfirmation();
  const deletion = useDiaryMutation(deleteCheckIn);

  function confirmDeletion(): void {
    requestConfirmation({
      title: 'Delete this check-in?',
      message: `The visit of ${title} leaves this venue’s history. Any workout stays.`,
      confirmLabel: 'Delete check-in',
      isDestructive: true,
      onConfirm: () => deletion.mutate(id),
    });
  }

  const workoutItem: MenuItem = workoutId
    ? {
        icon: 'activity',
        title: 'Open workout',
        onPress: () => navigation.push('Workout', { workoutId }),
      }
    : {
        icon: 'plus',
        title: 'Add a workout',
        onPress: () =>
          navigation.navigate('ManualWorkout', { start: time, activityType: 'strength' }),
      };
  return (
    <MenuSheet
      title={title}
      onClose={onClose}
      items={[
        workoutItem,
        { icon: 'trash-2', title: 'Delete', isDestructive: true, onPress: confirmDeletion },
      ]}
    />
  );
}

export function CheckInHistoryCard({ venue }: { venue: VenueListItem }): ReactNode {
  const locale = useLocale();
  const today = useToday();
  const [limit, setLimit] = useState(INITIAL_COUNT);
  const [selected, setSelected] = useState<CheckIn | null>(null);
  const query = useDiaryQuery(['checkIns', venue.id, limit], (orm) =>
    listVenueCheckIns(orm, venue.id, limit),
  );

  function formatCheckInTime({ time, utcOffsetSec }: CheckIn): string {
    const date = formatDate(toLocalDate(time, utcOffsetSec), locale, { hasWeekday: true, today });
    return `${date}, ${formatClockTime(time, utcOffsetSec, locale)}`;
  }

  return (
    <TitledCard
      icon="clock"
      title="Check-in history"
      accessory={formatNumber(venue.checkInCount, locale)}
    >
      <QueryContent isInline query={query} skeletonHeights={[48, 48]}>
        {(checkIns) => (
          <Column>
            {checkIns.length === 0 && (
              <Text variant="small" color="textMuted">
                Your visits will be listed here.
              </Text>
            )}
            {checkIns.map((checkIn) => (
              <ListRow
                key={checkIn.id}
                icon={SOURCES[checkIn.source].icon}
                title={formatCheckInTime(checkIn)}
                subtitle={describeCheckIn(checkIn, locale)}
                onPress={() => setSelected(checkIn)}
              />
            ))}
            {limit < venue.checkInCount && (
              <Button
                isSmall
                variant="plain"
                label="Show more"
                onPress={() => setLimit(limit + PAGE_SIZE)}
              />
            )}
          </Column>
        )}
      </QueryContent>
      {selected && (
        <CheckInMenu
          checkIn={selected}
          title={formatCheckInTime(selected)}
          onClose={() => setSelected(null)}
        />
      )}
    </TitledCard>
  );
}
