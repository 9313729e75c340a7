import { DashPathEffect } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import styled, { useTheme } from 'styled-components/native';
import { Area, CartesianChart, Line, Scatter } from 'victory-native';
import { ChartFrame, ChartLabel, NO_AXES, UNIT_DOMAIN } from '@/components/charts/ChartFrame';
import { Column, Divider, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { TYPOGRAPHY } from '@/constants/theme';
import { useToday } from '@/contexts/TodayContext';
import { useLocale } from '@/hooks/useSettings';
import { estimateLabelWidth, positionPointLabels } from '@/lib/chartLabels';
import {
  formatBucketName,
  formatBucketTick,
  formatPointLabel,
  formatProgressValue,
} from '@/lib/format/progress';
import { joinQuantity } from '@/lib/format/quantities';
import type { Size } from '@/lib/route/projection';
import { BUCKET_COUNT, getBucketStart } from '@/lib/statistics/buckets';
import { normalizeValues, type ProgressSeries } from '@/lib/statistics/progress';

const HEIGHT = 150;
// The points keep to this part of the height, which leaves room for their labels.
const LOWEST_Y = 0.04;
const HIGHEST_Y = 0.84;
/** Each tick is centred under the middle one of three buckets. */
const TICK_INDEXES = [1, 4, 7, 10];

const Tick = styled(Text)`
  flex: 1;
  margin-top: 4px;
`;

function ProgressPlot({ series, size }: { series: ProgressSeries; size: Size }): ReactNode {
  const locale = useLocale();
  const today = useToday();
  const { colors } = useTheme();

  const data = normalizeValues(series).map((fraction, index) => ({
    x: (index + 0.5) / BUCKET_COUNT,
    y: fraction === null ? null : LOWEST_Y + fraction * (HIGHEST_Y - LOWEST_Y),
  }));
  const texts = series.points.map(({ value }) =>
    value === null ? '' : formatPointLabel(value, series, locale),
  );
  const anchors = data.map(({ x, y }, index) =>
    y === null
      ? null
      : {
          x: x * size.width,
          y: (1 - y) * HEIGHT,
          labelWidth: estimateLabelWidth(texts[index] ?? ''),
        },
  );
  const labels = positionPointLabels(anchors, TYPOGRAPHY.chart.lineHeight, size);
  const isLastPartial = series.points.at(-1)?.bucketStart === getBucketStart(today, series.size);
  const completeCount = isLastPartial ? BUCKET_COUNT - 1 : BUCKET_COUNT;

  return (
    <>
      <CartesianChart
        {...NO_AXES}
        data={data}
        xKey="x"
        yKeys={['y']}
        domain={{ x: UNIT_DOMAIN, y: UNIT_DOMAIN }}
        explicitSize={size}
      >
        {({ points }) => (
          <>
            <Area
              points={points.y.slice(0, completeCount)}
              y0={HEIGHT}
              color={colors.accent}
              opacity={0.12}
            />
            <Line
              points={points.y.slice(0, completeCount)}
              color={colors.accent}
              strokeWidth={2.5}
              strokeJoin="round"
            />
            <Line points={points.y.slice(completeCount - 1)} color={colors.accent} strokeWidth={2}>
              <DashPathEffect intervals={[3, 4]} />
            </Line>
            <Scatter points={points.y} color={colors.accent} radius={4.5} />
            <Scatter points={points.y.slice(completeCount)} color={colors.surface} radius={2.5} />
          </>
        )}
      </CartesianChart>
      {labels.map(
        (label, index) =>
          label && (
            <ChartLabel
              key={index}
              variant="chart"
              align="center"
              style={[
                { left: label.x, top: label.y, minWidth: label.width },
                label.coversLine && { backgroundColor: colors.surface, borderRadius: 4 },
              ]}
            >
              {texts[index]}
            </ChartLabel>
          ),
      )}
    </>
  );
}

/** A line with a label at each point, a gap for each empty bucket, and a dashed partial bucket. */
export function ProgressChart({ series }: { series: ProgressSeries }): ReactNode {
  const locale = useLocale();
  const today = useToday();
  const summary = series.points.map(({ bucketStart, value }) => {
    const text = value === null ? 'none' : joinQuantity(formatProgressValue(value, series, locale));
    return `${formatBucketName(bucketStart, series.size, today, locale)}: ${text}`;
  });
  const tickPoints = series.points.filter((_, index) => TICK_INDEXES.includes(index));

  return (
    <Column>
      <ChartFrame height={HEIGHT} summary={`Progress. ${summary.join('. ')}`}>
        {(size) => <ProgressPlot series={series} size={size} />}
      </ChartFrame>
      <Divider />
      <Row aria-hidden>
        {tickPoints.map(({ bucketStart }) => (
          <Tick
            key={bucketStart}
            variant="caption"
            color="textMuted"
            align="center"
            allowFontScaling={false}
          >
            {formatBucketTick(bucketStart, series.size, locale)}
          </Tick>
        ))}
      </Row>
    </Column>
  );
}
