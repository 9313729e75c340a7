import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { ScrollView } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { RADIUS, SPACING } from '@/constants/theme';
import { IconButton } from './Button';
import { Fill, Row } from './Layout';
import { ModalLayer } from './ModalLayer';
import { ModalTitle } from './ModalTitle';

export interface SheetProps {
  title: string;
  onClose: () => void;
  /** Stays below the scrolling content. */
  footer?: ReactNode;
}

const ENTRY_OFFSET = 320;
const DISMISS_DRAG_DISTANCE = 80;
const SPRING = { duration: 260, dampingRatio: 1 };
const CONTENT_STYLE = { paddingHorizontal: SPACING.cardPadding, gap: 16 };

const TopSpace = styled.View<{ $minHeight: number }>`
  flex-grow: 1;
  min-height: ${({ $minHeight }) => $minHeight}px;
  pointer-events: none;
`;

const Panel = styled.View<{ $bottomInset: number }>`
  flex-shrink: 1;
  padding-bottom: ${({ $bottomInset }) => $bottomInset + 16}px;
  border-top-left-radius: ${RADIUS.card}px;
  border-top-right-radius: ${RADIUS.card}px;
  background-color: ${({ theme }) => theme.colors.sheet};
`;

const Header = styled(Row)`
  padding: 16px ${SPACING.gutter}px 8px ${SPACING.cardPadding}px;
`;

const Footer = styled.View`
  gap: 4px;
  padding: 16px ${SPACING.cardPadding}px 0;
`;

function SheetPanel({
  title,
  onClose,
  footer,
  children,
}: PropsWithChildren<SheetProps>): ReactNode {
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(useReducedMotion() ? 0 : ENTRY_OFFSET);
  const slideStyle = useAnimatedStyle(() => ({
    flexShrink: 1,
    transform: [{ translateY: offset.get() }],
  }));
  useEffect(() => offset.set(withSpring(0, SPRING)), [offset]);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => offset.set(Math.max(translationY, 0)))
    .onEnd(({ translationY }) => {
      offset.set(withSpring(0, SPRING));
      if (translationY > DISMISS_DRAG_DISTANCE) onClose();
    });

  return (
    <>
      <TopSpace $minHeight={insets.top + 32} />
      <Animated.View style={slideStyle}>
        <Panel $bottomInset={insets.bottom}>
          <GestureDetector gesture={dragGesture}>
            <Header collapsable={false} $gap={12}>
              <Fill>
                <ModalTitle title={title} />
              </Fill>
              <IconButton icon="x" label="Close" fill="surfaceRaised" onPress={onClose} />
            </Header>
          </GestureDetector>
          <ScrollView
            bounces={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={CONTENT_STYLE}
          >
            {children}
          </ScrollView>
          {footer && <Footer>{footer}</Footer>}
        </Panel>
      </Animated.View>
    </>
  );
}

/** A bottom sheet. It is open while it is mounted. */
export function Sheet(props: PropsWithChildren<SheetProps>): ReactNode {
  return (
    <ModalLayer role="dialog" label={props.title} onClose={props.onClose}>
      <SheetPanel {...props} />
    </ModalLayer>
  );
}
