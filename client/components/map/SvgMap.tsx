import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import styled from 'styled-components/native';
import { MAX_DENSE_FONT_SCALE } from '@/constants/theme';
import { useMeasuredSize } from '@/hooks/useLayout';
import { useLocale } from '@/hooks/useSettings';
import { createProjection, panBounds, scaleBounds, type Size } from '@/lib/route/projection';
import { createScaleBar } from '@/lib/route/scaleBar';
import type { MapProps } from '@/platform/map/types';
import { IconButton } from '../Button';
import { Text } from '../Text';
import { SvgMapLayers } from './SvgMapLayers';

const MAX_SCALE_BAR_WIDTH = 72;

const ScaleBar = styled.View`
  position: absolute;
  bottom: 16px;
  left: 20px;
  pointer-events: none;
`;

const ScaleLine = styled.View`
  height: 2px;
  background-color: ${({ theme }) => theme.colors.textMuted};
`;

const ZoomButtons = styled.View`
  position: absolute;
  right: 12px;
  bottom: 12px;
  gap: 8px;
`;

function SizedSvgMap({
  region,
  isInteractive,
  onPress,
  size,
  ...layers
}: MapProps & { size: Size }): ReactNode {
  const locale = useLocale();
  const [bounds, setBounds] = useState(region);
  const projection = createProjection(bounds, size);
  const scaleBar = createScaleBar(MAX_SCALE_BAR_WIDTH * projection.metresPerUnit, locale);
  const zoomMap = (factor: number): void =>
    setBounds((current) => scaleBounds(current, 1 / factor));

  const panGesture = Gesture.Pan()
    .runOnJS(true)
    .onChange(({ changeX, changeY }) =>
      setBounds((current) => panBounds(current, size, { x: changeX, y: changeY })),
    );
  const pinchGesture = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) => zoomMap(scaleChange));
  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .onStart(({ x, y }) => onPress?.(projection.toCoordinate({ x, y })));
  const gesture = Gesture.Race(Gesture.Simultaneous(panGesture, pinchGesture), tapGesture);

  const drawing = (
    <View collapsable={false}>
      <SvgMapLayers {...layers} projection={projection} size={size} />
    </View>
  );
  return (
    <>
      {isInteractive ? <GestureDetector gesture={gesture}>{drawing}</GestureDetector> : drawing}
      <ScaleBar>
        <Text variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_DENSE_FONT_SCALE}>
          {scaleBar.label}
        </Text>
        <ScaleLine style={{ width: scaleBar.lengthM / projection.metresPerUnit }} />
      </ScaleBar>
      {isInteractive && (
        <ZoomButtons>
          <IconButton icon="plus" label="Zoom in" fill="background" onPress={() => zoomMap(2)} />
          <IconButton
            icon="minus"
            label="Zoom out"
            fill="background"
            onPress={() => zoomMap(0.5)}
          />
        </ZoomButtons>
      )}
    </>
  );
}

/** A map without tiles: the lines, markers and a scale bar. A changed `region` resets its view. */
export function SvgMap(props: MapProps): ReactNode {
  const [size, handleLayout] = useMeasuredSize();
  return (
    <View style={StyleSheet.absoluteFill} onLayout={handleLayout}>
      {size && <SizedSvgMap key={JSON.stringify(props.region)} {...props} size={size} />}
    </View>
  );
}
