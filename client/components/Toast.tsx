import type { ReactNode } from 'react';
import Animated, { FadeInUp, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { RADIUS, SIZE, SPACING } from '@/constants/theme';
import { Icon } from './Icon';
import { ShrinkingText } from './Text';

export interface ToastProps {
  message: string;
  kind: 'success' | 'error';
}

// It sits under the header, where neither the keyboard nor a sheet can cover it.
const Container = styled(Animated.View)<{ $top: number; $isError: boolean }>`
  position: absolute;
  top: ${({ $top }) => $top}px;
  right: ${SPACING.gutter - 4}px;
  left: ${SPACING.gutter - 4}px;
  flex-direction: row;
  align-items: center;
  gap: 12px;
  padding: 14px 16px;
  border: 2px solid ${({ theme }) => theme.colors.background};
  border-radius: ${RADIUS.row}px;
  background-color: ${({ theme, $isError }) => ($isError ? theme.colors.danger : theme.colors.accent)};
  pointer-events: none;
`;

export function Toast({ message, kind }: ToastProps): ReactNode {
  const insets = useSafeAreaInsets();
  const isError = kind === 'error';
  return (
    <Container
      accessible
      role="alert"
      entering={FadeInUp}
      exiting={FadeOut}
      $top={insets.top + SIZE.header}
      $isError={isError}
    >
      <Icon name={isError ? 'alert-circle' : 'check-circle'} color="onAccent" />
      <ShrinkingText variant="smallStrong" color="onAccent">
        {message}
      </ShrinkingText>
    </Container>
  );
}
