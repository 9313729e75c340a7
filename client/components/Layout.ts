import type { FlexStyle } from 'react-native';
import styled from 'styled-components/native';

interface StackProps {
  $gap?: number;
  $align?: FlexStyle['alignItems'];
  $justify?: FlexStyle['justifyContent'];
}

export const Column = styled.View<StackProps>`
  gap: ${({ $gap = 0 }) => $gap}px;
  align-items: ${({ $align = 'stretch' }) => $align};
  justify-content: ${({ $justify = 'flex-start' }) => $justify};
`;

export const Row = styled.View<StackProps>`
  flex-direction: row;
  gap: ${({ $gap = 0 }) => $gap}px;
  align-items: ${({ $align = 'center' }) => $align};
  justify-content: ${({ $justify = 'flex-start' }) => $justify};
`;

/** A row that continues on the next line when its content, or large text, needs it. */
export const WrappingRow = styled(Row)<{ $rowGap?: number }>`
  flex-wrap: wrap;
  row-gap: ${({ $rowGap = 0 }) => $rowGap}px;
`;

/** A column that takes the space that its siblings leave. */
export const Fill = styled(Column)`
  flex: 1;
`;

/** Centres its content over its parent. */
export const CenteredOverlay = styled.View`
  position: absolute;
  top: 0;
  right: 0;
  bottom: 0;
  left: 0;
  align-items: center;
  justify-content: center;
`;

export const Divider = styled.View`
  height: 1px;
  background-color: ${({ theme }) => theme.colors.border};
`;
