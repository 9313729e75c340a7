import type { ReactNode } from 'react';
import { useToast } from '@/contexts/ToastContext';
import { useToday } from '@/contexts/TodayContext';
import { useDiaryMutation } from '@/hooks/useDiaryQuery';
import { useLocale } from '@/hooks/useSettings';
import type { VenueListItem } from '@/hooks/useVenues';
import { formatRecentDate } from '@/lib/format/dates';
import { formatNumber, pluralizeNoun } from '@/lib/format/numbers';
import { addManualCheckIn } from '@/services/checkIns/manualCheckIns';
import { Button } from './Button';
import { Figure } from './Figure';
import { Column, WrappingRow } from './Layout';
import { Text } from './Text';

/** A venue's check-in count and last visit, with its "Check in" button. */
export function VenueVisitRow({ venue }: { venue: VenueListItem }): ReactNode {
  const { id, name, checkInCount, lastVisitDate } = venue;
  const locale = useLocale();
  const today = useToday();
  const showToast = useToast();
  const checkIn = useDiaryMutation(async (diary) => {
    const outcome = await addManualCheckIn(diary, id);
    showToast(
      outcome === 'added' ? `Checked in at ${name}.` : `You’re already checked in at ${name}.`,
    );
  });

  return (
    <WrappingRow $justify="space-between" $rowGap={8}>
      <Column accessible>
        <Figure
          value={formatNumber(checkInCount, locale)}
          unit={pluralizeNoun(checkInCount, 'check-in')}
        />
        <Text variant="caption" color="textMuted">
          {lastVisitDate
            ? `Last ${formatRecentDate(lastVisitDate, today, locale)}`
            : 'No visits yet'}
        </Text>
      </Column>
      <Button
        isSmall
        icon="check"
        label="Check in"
        accessibilityLabel={`Check in at ${name}`}
        onPress={checkIn.mutate}
      />
    </WrappingRow>
  );
}
