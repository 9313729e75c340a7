import type { ReactNode } from 'react';
import { useTheme } from 'styled-components/native';
import { ActivityIcon } from '@/components/Icon';
import { Ring } from '@/components/Progress';
import { Text } from '@/components/Text';
import { ACTIVITIES } from '@/constants/activities';
import { useLocale } from '@/hooks/useSettings';
import { sumValues } from '@/lib/collections';
import { formatNumber } from '@/lib/format/numbers';
import { formatTotals } from '@/lib/format/quantities';
import { CenteredFigures, Picture, type RecapPageProps, Statement } from './PageParts';

const ARC_GAP = 0.006;
const RUNNER_UP_COUNT = 3;

export function TopActivityPage({
  recap: { activities, totals },
  pictureSize,
}: RecapPageProps): ReactNode {
  const locale = useLocale();
  const { colors } = useTheme();
  const [top, ...others] = activities;
  if (!top) return null;

  const shares = activities.map(({ workoutCount }) => workoutCount / totals.workoutCount);
  const arcs = shares.map((share, index) => {
    const from = sumValues(shares.slice(0, index));
    return {
      from,
      until: from + share - (others.length > 0 ? ARC_GAP : 0),
      color: index === 0 ? colors.accent : colors.border,
    };
  });
  const percent = `${Math.round((top.workoutCount / totals.workoutCount) * 100)}%`;

  return (
    <>
      <Picture summary={`${percent} of your workouts`}>
        <Ring hasTrack={false} size={pictureSize * 0.88} thickness={pictureSize * 0.09} arcs={arcs}>
          <ActivityIcon activityType={top.activityType} size={pictureSize * 0.28} color="text" />
          <Text variant="title" allowFontScaling={false}>
            {percent}
          </Text>
        </Ring>
      </Picture>
      <Statement headline={ACTIVITIES[top.activityType].label} detail={formatTotals(top, locale)} />
      <CenteredFigures
        figures={others.slice(0, RUNNER_UP_COUNT).map(({ activityType, workoutCount }) => ({
          label: ACTIVITIES[activityType].label,
          value: formatNumber(workoutCount, locale),
        }))}
      />
    </>
  );
}
