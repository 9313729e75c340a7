import type { ReactNode } from 'react';
import { IconLabel } from '@/components/IconLabel';
import { GroupHeader } from '@/components/workouts/GroupHeader';
import { useToday } from '@/contexts/TodayContext';
import type { WeekTotals } from '@/db/timelineRepository';
import { useLocale, useSetting } from '@/hooks/useSettings';
import { formatWeek } from '@/lib/format/dates';
import { getWeekStart } from '@/lib/time';

interface WeekHeaderProps {
  week: WeekTotals;
  /** Off under a filter, where the count says nothing about the streak. */
  showsTarget: boolean;
}

function TargetStatus({ weekStart, workoutCount }: WeekTotals): ReactNode {
  const streakTarget = useSetting('streakTarget');
  const today = useToday();
  if (workoutCount >= streakTarget)
    return (
      <IconLabel icon="check-circle" label="Target met" variant="captionStrong" color="success" />
    );
  if (weekStart !== getWeekStart(today)) return null;
  return (
    <IconLabel icon="clock" label={`${workoutCount} of ${streakTarget}`} variant="captionStrong" />
  );
}

export function WeekHeader({ week, showsTarget }: WeekHeaderProps): ReactNode {
  const locale = useLocale();
  const today = useToday();
  return (
    <GroupHeader title={formatWeek(week.weekStart, today, locale)} totals={week}>
      {showsTarget && <TargetStatus {...week} />}
    </GroupHeader>
  );
}
