import { type PropsWithChildren, type ReactNode, useLayoutEffect } from 'react';
import { Keyboard, Pressable, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import styled from 'styled-components/native';
import { OverlayPortal } from '@/contexts/OverlayContext';
import { useBackButton } from '@/hooks/useBackButton';

interface ModalLayerProps {
  label: string;
  role: 'dialog' | 'alertdialog';
  onClose: () => void;
}

const FADE_IN = FadeIn.duration(150);
const FADE_OUT = FadeOut.duration(120);

const Scrim = styled(Animated.View)`
  flex: 1;
  background-color: ${({ theme }) => theme.colors.scrim};
`;

const Content = styled(KeyboardAvoidingView)`
  flex: 1;
  pointer-events: box-none;
`;

/** Dims the app behind a sheet or a dialog. A tap outside or the back button closes it. */
export function ModalLayer({
  label,
  role,
  onClose,
  children,
}: PropsWithChildren<ModalLayerProps>): ReactNode {
  useBackButton(onClose);
  // This runs before the portal mounts the children, so a field among them can still take focus.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return (
    <OverlayPortal>
      <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose}>
        <Scrim entering={FADE_IN} exiting={FADE_OUT} />
      </Pressable>
      <Content
        behavior="padding"
        role={role}
        aria-modal
        aria-label={label}
        onAccessibilityEscape={onClose}
      >
        {children}
      </Content>
    </OverlayPortal>
  );
}
