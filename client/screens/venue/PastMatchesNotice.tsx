import type { ReactNode } from 'react';
import { Notice } from '@/components/Notice';
import { useToast } from '@/contexts/ToastContext';
import { useDiaryMutation, useDiaryQuery } from '@/hooks/useDiaryQuery';
import { useLocale } from '@/hooks/useSettings';
import { formatCount } from '@/lib/format/numbers';
import { listPastMatches, matchPastWorkouts } from '@/services/checkIns/matchPastWorkouts';

export function PastMatchesNotice({ venueId }: { venueId: string }): ReactNode {
  const locale = useLocale();
  const showToast = useToast();
  const { data: matchCount } = useDiaryQuery(
    ['pastMatchCount', venueId],
    async (orm) => (await listPastMatches(orm, venueId)).length,
  );
  const matching = useDiaryMutation(async ({ database }) => {
    const checkInCount = await database.runTransaction((orm) => matchPastWorkouts(orm, venueId));
    showToast(`Added ${formatCount(checkInCount, 'check-in', locale)}.`);
  });
  if (!matchCount) return null;
  return (
    <Notice
      icon="rotate-ccw"
      title={`${formatCount(matchCount, 'past workout', locale)} started here`}
      message="Only those inside the schedule and without a venue are counted."
      actions={
        matching.isPending ? [] : [{ label: 'Match past workouts', onPress: matching.mutate }]
      }
    />
  );
}
