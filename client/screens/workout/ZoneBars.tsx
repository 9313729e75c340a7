import type { ReactNode } from 'react';
import { View } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { CartesianChart, HorizontalBar } from 'victory-native';
import { ChartFrame, NO_AXES, UNIT_DOMAIN } from '@/components/charts/ChartFrame';
import { TableCell } from '@/components/charts/TableCell';
import { Fill, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { formatDuration } from '@/lib/format/quantities';
import { calculatePercentages, ZONES } from '@/lib/heartRate/zones';
import { joinParts } from '@/lib/text';

const ROW_HEIGHT = 28;
const BAR_THICKNESS = 10;
const CORNER = BAR_THICKNESS / 2;
const BAR_PROPS = {
  barWidth: BAR_THICKNESS,
  roundedCorners: { topLeft: CORNER, topRight: CORNER, bottomLeft: CORNER, bottomRight: CORNER },
};

const LabelRow = styled(Row)`
  height: ${ROW_HEIGHT}px;
`;

export function ZoneBars({ zoneSeconds }: { zoneSeconds: number[] }): ReactNode {
  const { colors, zoneColors } = useTheme();
  const percentages = calculatePercentages(zoneSeconds);
  const longestSec = Math.max(...zoneSeconds);
  const rows = ZONES.map(({ code, name }, zoneIndex) => {
    const seconds = zoneSeconds[zoneIndex] ?? 0;
    const share = `${percentages[zoneIndex] ?? 0}%`;
    return {
      code,
      name,
      share,
      time: formatDuration(seconds),
      color: zoneColors[zoneIndex],
      bar: seconds / longestSec,
      track: 1,
    };
  }).toReversed();
  const summary = rows
    .map(({ code, name, time, share }) => `${joinParts([code, name], ' ')}: ${time}, ${share}`)
    .join('. ');

  return (
    <Row $gap={4}>
      <View aria-hidden>
        {rows.map(({ code, name }) => (
          <LabelRow key={name}>
            <TableCell width={80} isTabular={false}>
              {code && `${code} `}
              <Text variant="caption" color="textMuted" maxFontSizeMultiplier={null}>
                {name}
              </Text>
            </TableCell>
          </LabelRow>
        ))}
      </View>
      <Fill>
        <ChartFrame height={rows.length * ROW_HEIGHT} summary={`Time in zones. ${summary}`}>
          {(size) => (
            <CartesianChart
              {...NO_AXES}
              orientation="horizontal"
              data={rows}
              xKey="name"
              yKeys={['bar', 'track']}
              domain={{ x: UNIT_DOMAIN }}
              domainPadding={{ top: ROW_HEIGHT / 2, bottom: ROW_HEIGHT / 2 }}
              explicitSize={size}
            >
              {({ points, chartBounds }) => (
                <>
                  <HorizontalBar
                    {...BAR_PROPS}
                    chartBounds={chartBounds}
                    points={points.track}
                    color={colors.surfaceRaised}
                  />
                  {points.bar.map((point, index) => (
                    <HorizontalBar
                      key={index}
                      {...BAR_PROPS}
                      chartBounds={chartBounds}
                      points={[point]}
                      color={rows[index]?.color}
                    />
                  ))}
                </>
              )}
            </CartesianChart>
          )}
        </ChartFrame>
      </Fill>
      <View aria-hidden>
        {rows.map(({ name, time, share }) => (
          <LabelRow key={name}>
            <TableCell width={longestSec >= 3600 ? 58 : 40} align="right">
              {time}
            </TableCell>
            <TableCell width={40} align="right" variant="caption" color="textMuted">
              {share}
            </TableCell>
          </LabelRow>
        ))}
      </View>
    </Row>
  );
}
