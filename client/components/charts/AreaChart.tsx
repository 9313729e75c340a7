import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import styled from 'styled-components/native';
import { Area, CartesianChart, Line } from 'victory-native';
import type { Point } from '@/lib/route/projection';
import { Column, Divider, Row } from '../Layout';
import { Text } from '../Text';
import { ChartFrame, ChartLabel, NO_AXES, UNIT_DOMAIN } from './ChartFrame';

interface AreaChartProps {
  points: Point[];
  color: string;
  summary: string;
  /** The grid lines are a multiple of this apart, so that a flat series looks flat. */
  tickUnit: number;
  formatTick: (value: number) => string;
  startLabel: string;
  endLabel: string;
}

const HEIGHT = 104;
const GRID_HEIGHT = 96;
const AXIS_WIDTH = 38;
const PLOT_STYLE = { marginLeft: AXIS_WIDTH };

const GridLine = styled(Divider)`
  position: absolute;
  right: 0;
  left: ${AXIS_WIDTH}px;
`;

/** A filled line over three labelled grid lines. */
export function AreaChart({
  points,
  color,
  summary,
  tickUnit,
  formatTick,
  startLabel,
  endLabel,
}: AreaChartProps): ReactNode {
  const values = points.map(({ y }) => y);
  const minValue = Math.min(...values);
  const maxValue = Math.max(...values);
  const bottom = Math.floor(minValue / tickUnit) * tickUnit;
  const unitsPerStep = Math.ceil((maxValue - bottom) / 2 / tickUnit);
  const step = Math.max(unitsPerStep, 1) * tickUnit;
  const data = points.map(({ x, y }) => ({
    x,
    y: ((y - bottom) / (2 * step)) * (GRID_HEIGHT / HEIGHT),
  }));
  const ticks = [0, 1, 2].map((index) => ({
    value: bottom + index * step,
    y: HEIGHT - (index * GRID_HEIGHT) / 2,
  }));

  return (
    <Column $gap={4}>
      <ChartFrame height={HEIGHT} summary={summary}>
        {({ width }) => (
          <>
            {ticks.map(({ value, y }) => (
              <Fragment key={value}>
                <GridLine style={{ top: y - 1 }} />
                <ChartLabel variant="caption" color="textMuted" style={{ top: y - 9 }}>
                  {formatTick(value)}
                </ChartLabel>
              </Fragment>
            ))}
            <View style={[PLOT_STYLE, { height: HEIGHT }]}>
              <CartesianChart
                {...NO_AXES}
                data={data}
                xKey="x"
                yKeys={['y']}
                domain={{ y: UNIT_DOMAIN }}
                explicitSize={{ width: width - AXIS_WIDTH, height: HEIGHT }}
              >
                {(chart) => (
                  <>
                    <Area points={chart.points.y} y0={HEIGHT} color={color} opacity={0.15} />
                    <Line
                      points={chart.points.y}
                      color={color}
                      strokeWidth={2}
                      strokeJoin="round"
                    />
                  </>
                )}
              </CartesianChart>
            </View>
          </>
        )}
      </ChartFrame>
      <Row aria-hidden $justify="space-between" style={PLOT_STYLE}>
        <Text variant="caption" color="textMuted">
          {startLabel}
        </Text>
        <Text variant="caption" color="textMuted">
          {endLabel}
        </Text>
      </Row>
    </Column>
  );
}
