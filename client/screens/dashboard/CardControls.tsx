import type { ReactNode } from 'react';
import { SegmentedControl } from '@/components/SegmentedControl';
import type { Period } from '@/types/dashboard';
import type { CardContentProps } from './types';

const BUCKET_OPTIONS = [
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
] as const;

const PERIOD_OPTIONS = [
  ...BUCKET_OPTIONS,
  { value: 'year', label: 'Year' },
  { value: 'all', label: 'All' },
] as const;

/** Completes a sentence such as "No workouts …". */
export const PERIOD_PHRASES: Record<Period, string> = {
  week: 'this week',
  month: 'this month',
  year: 'this year',
  all: 'yet',
};

type ControlProps = Pick<CardContentProps, 'card' | 'onChange'>;

export function BucketControl({ card, onChange }: ControlProps): ReactNode {
  return (
    <SegmentedControl
      label="Group by"
      options={BUCKET_OPTIONS}
      value={card.bucket}
      onChange={(bucket) => onChange({ bucket })}
    />
  );
}

export function PeriodControl({ card, onChange }: ControlProps): ReactNode {
  return (
    <SegmentedControl
      label="Period"
      options={PERIOD_OPTIONS}
      value={card.period}
      onChange={(period) => onChange({ period })}
    />
  );
}
