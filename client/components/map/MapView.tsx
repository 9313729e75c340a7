import { type ReactNode, useState } from 'react';
import styled from 'styled-components/native';
import { RADIUS } from '@/constants/theme';
import { useDependencies } from '@/contexts/DependenciesContext';
import type { MapProps } from '@/platform/map/types';
import { SvgMap } from './SvgMap';

/** Clips a map to a card's shape. The caller gives it a height. */
export const MapFrame = styled.View`
  overflow: hidden;
  border-radius: ${RADIUS.card}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;

/** The phone's map where it has tiles, and the bare map otherwise. */
export function MapView(props: MapProps): ReactNode {
  const { TileMap } = useDependencies().nativeViews;
  const [hasTiles, setHasTiles] = useState(true);
  if (!TileMap || !hasTiles) return <SvgMap {...props} />;
  return <TileMap {...props} onTilesUnavailable={() => setHasTiles(false)} />;
}
