import type { ReactNode } from 'react';
import Svg, { Circle, G, Path, Text as SvgText } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { TYPOGRAPHY } from '@/constants/theme';
import type { Projection, Size } from '@/lib/route/projection';
import { createSvgPath } from '@/lib/route/svgPath';
import type { MapMarker, MapProps } from '@/platform/map/types';

const PATH_TOLERANCE = 0.4;
const LINE_PROPS = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;
const LABEL_PROPS = {
  fontFamily: TYPOGRAPHY.chart.fontFamily,
  fontSize: 10,
  textAnchor: 'middle',
} as const;
/** A pin whose tip is at the origin. */
const PIN_PATH = 'M0 0C-7-9-11-14-11-20A11 11 0 1 1 11-20C11-14 7-9 0 0Z';

function MarkerShape({ kind, label }: Pick<MapMarker, 'kind' | 'label'>): ReactNode {
  const { colors } = useTheme();
  if (kind === 'pin' || kind === 'secondaryPin') {
    return (
      <>
        <G transform={`scale(${kind === 'pin' ? 1 : 0.6})`}>
          <Path d={PIN_PATH} fill={kind === 'pin' ? colors.accent : colors.textMuted} />
          <Circle cy={-20} r={4} fill={colors.surface} />
        </G>
        <SvgText {...LABEL_PROPS} dy={13} fill={colors.text}>
          {label}
        </SvgText>
      </>
    );
  }
  const [fill, textColor] =
    kind === 'endpoint' ? [colors.text, colors.background] : [colors.background, colors.text];
  return (
    <>
      <Circle r={label.length > 2 ? 13 : 10} fill={fill} stroke={colors.accent} strokeWidth={1.5} />
      <SvgText {...LABEL_PROPS} dy={3.5} fill={textColor}>
        {label}
      </SvgText>
    </>
  );
}

interface SvgMapLayersProps extends Omit<MapProps, 'region' | 'isInteractive' | 'onPress'> {
  projection: Projection;
  size: Size;
}

export function SvgMapLayers({
  polylines,
  secondaryPolylines = [],
  markers,
  circle,
  projection,
  size,
}: SvgMapLayersProps): ReactNode {
  const { colors } = useTheme();
  const circleCenter = circle && projection.toPoint(circle.center);
  return (
    <Svg aria-hidden {...size}>
      <Path
        {...LINE_PROPS}
        d={createSvgPath(secondaryPolylines, projection, PATH_TOLERANCE)}
        stroke={colors.textMuted}
        strokeOpacity={0.35}
        strokeWidth={1.5}
      />
      <Path
        {...LINE_PROPS}
        d={createSvgPath(polylines, projection, PATH_TOLERANCE)}
        stroke={colors.accent}
        strokeWidth={3.5}
      />
      {circleCenter && (
        <Circle
          cx={circleCenter.x}
          cy={circleCenter.y}
          r={circle.radiusM / projection.metresPerUnit}
          fill={colors.accent}
          fillOpacity={0.14}
          stroke={colors.accent}
          strokeWidth={1.5}
        />
      )}
      {markers.map(({ key, coordinate, kind, label }) => {
        const { x, y } = projection.toPoint(coordinate);
        return (
          <G key={key} transform={`translate(${x} ${y})`}>
            <MarkerShape kind={kind} label={label} />
          </G>
        );
      })}
    </Svg>
  );
}
