import { type ReactNode, useState } from 'react';
import { ACTIVITIES } from '@/constants/activities';
import { useLocale } from '@/hooks/useSettings';
import { useActivityTotals } from '@/hooks/useStatistics';
import { formatCount } from '@/lib/format/numbers';
import { EMPTY_FILTER } from '@/lib/workoutFilter';
import { Chip } from '../Chip';
import { ActivityIcon, IconCircle } from '../Icon';
import { ChoiceSheet } from '../MenuSheet';
import type { FilterProps } from './types';

const ALL_ACTIVITIES_OPTION = { value: null, label: 'All activities', icon: 'activity' } as const;

function ActivitySheet({
  filter,
  onChange,
  onClose,
}: FilterProps & { onClose: () => void }): ReactNode {
  const locale = useLocale();
  const { data: activities = [], isPending } = useActivityTotals(EMPTY_FILTER);
  if (isPending) return null;
  const options = activities.map(({ activityType, workoutCount }) => ({
    value: activityType,
    label: ACTIVITIES[activityType].label,
    subtitle: formatCount(workoutCount, 'workout', locale),
    leading: (
      <IconCircle>
        <ActivityIcon activityType={activityType} />
      </IconCircle>
    ),
  }));
  return (
    <ChoiceSheet
      title="Activity"
      options={[ALL_ACTIVITIES_OPTION, ...options]}
      value={filter.activityType ?? null}
      onChange={(activityType) => onChange({ ...filter, activityType })}
      onClose={onClose}
    />
  );
}

/** Chooses among the activities that the diary holds. */
export function ActivityChip(props: FilterProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const { activityType } = props.filter;
  const { label } = activityType ? ACTIVITIES[activityType] : ALL_ACTIVITIES_OPTION;
  return (
    <>
      <Chip
        kind="menu"
        label={label}
        accessibilityLabel={`Activity: ${label}`}
        isSelected={Boolean(activityType)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ActivitySheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
