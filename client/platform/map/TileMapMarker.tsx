import type { ReactElement } from 'react';
import { Marker } from 'react-native-maps';
import Svg, { Circle, Path } from 'react-native-svg';
import styled, { useTheme } from 'styled-components/native';
import { FONT_FAMILIES, RADIUS } from '@/constants/theme';
import { convertCoordinate } from './convertCoordinates';
import type { MapMarker } from './types';

const BADGE_SIZE = 22;
const PIN_WIDTH = 28;
const PIN_HEIGHT = 36;
const PIN_PATH = 'M14 35C9 28 1 22 1 14a13 13 0 0 1 26 0c0 8-8 14-13 21z';
// Apple Maps always centres a marker's view on its coordinate; this makes Google Maps do the same.
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

const Badge = styled.View<{ $isFilled: boolean }>`
  min-width: ${BADGE_SIZE}px;
  height: ${BADGE_SIZE}px;
  padding: 0 4px;
  align-items: center;
  justify-content: center;
  border-radius: ${RADIUS.full}px;
  border: 1.5px solid ${({ theme }) => theme.colors.accent};
  background-color: ${({ theme, $isFilled }) => theme.colors[$isFilled ? 'accent' : 'background']};
`;

const Label = styled.Text.attrs({ allowFontScaling: false, numberOfLines: 1 })<{ $color: string }>`
  font-family: ${FONT_FAMILIES.bold};
  font-size: 11px;
  color: ${({ $color }) => $color};
`;

// Twice the pin's height, so that the pin's tip is at the centre.
const PinFrame = styled.View`
  height: ${PIN_HEIGHT * 2}px;
  max-width: 160px;
  align-items: center;
  gap: 2px;
`;

const Caption = styled.View`
  padding: 2px 8px;
  border-radius: ${RADIUS.full}px;
  background-color: ${({ theme }) => theme.colors.background};
`;

function MarkerContent({ kind, label }: Pick<MapMarker, 'kind' | 'label'>): ReactElement {
  const { colors } = useTheme();
  if (kind === 'endpoint' || kind === 'distance') {
    const isFilled = kind === 'endpoint';
    return (
      <Badge $isFilled={isFilled} collapsable={false}>
        <Label $color={isFilled ? colors.onAccent : colors.text}>{label}</Label>
      </Badge>
    );
  }
  return (
    <PinFrame collapsable={false}>
      <Svg width={PIN_WIDTH} height={PIN_HEIGHT}>
        <Path
          d={PIN_PATH}
          fill={kind === 'pin' ? colors.accent : colors.textMuted}
          stroke={colors.background}
        />
        <Circle cx={14} cy={14} r={kind === 'pin' ? 4.5 : 9} fill={colors.background} />
      </Svg>
      {label !== '' && (
        <Caption>
          <Label $color={colors.text}>{label}</Label>
        </Caption>
      )}
    </PinFrame>
  );
}

export function TileMapMarker({ marker }: { marker: MapMarker }): ReactElement {
  const { coordinate, kind, label } = marker;
  return (
    <Marker
      coordinate={convertCoordinate(coordinate)}
      anchor={CENTER_ANCHOR}
      zIndex={kind === 'endpoint' || kind === 'pin' ? 2 : 1}
    >
      <MarkerContent kind={kind} label={label} />
    </Marker>
  );
}
