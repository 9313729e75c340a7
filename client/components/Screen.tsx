import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { type PropsWithChildren, type ReactNode, use } from 'react';
import type { ViewStyle } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { SPACING } from '@/constants/theme';
import { useMeasuredSize } from '@/hooks/useLayout';

interface ScreenProps {
  header: ReactNode;
  /** Buttons pinned to the bottom, which rise with the keyboard. */
  footer?: ReactNode;
  /** Turn it off for content that scrolls by itself, such as a virtualized list. */
  isScrollable?: boolean;
}

/** Keeps a field's error message visible between the field and the keyboard. */
const FIELD_CLEARANCE = 56;

const Container = styled.View`
  flex: 1;
  background-color: ${({ theme }) => theme.colors.background};
`;

const Footer = styled.View`
  gap: 4px;
  padding: 12px ${SPACING.gutter}px 0;
  background-color: ${({ theme }) => theme.colors.background};
`;

/** Content with the screen's side margins, on a screen that does not scroll it. */
export const Gutter = styled.View`
  gap: ${SPACING.cardGap}px;
  padding: 0 ${SPACING.gutter}px;
`;

/** The space below a screen's content. Inside a tab, the tab bar already clears the home bar. */
export function useBottomPadding(): number {
  const { bottom } = useSafeAreaInsets();
  const isInTab = use(TabBarLayoutContext) !== undefined;
  return (isInTab ? 0 : bottom) + SPACING.gutter;
}

/** Spaces the items of a virtualized list like the cards of a scrolling screen. */
export const ListCell = styled.View`
  padding: ${SPACING.cardGap / 2}px ${SPACING.gutter}px;
`;

export function useContentStyle(): ViewStyle {
  const paddingBottom = useBottomPadding();
  return {
    flexGrow: 1,
    gap: SPACING.cardGap,
    paddingTop: 8,
    paddingHorizontal: SPACING.gutter,
    paddingBottom,
  };
}

/** Owns the safe area, the keyboard and scrolling for every screen. */
export function Screen({
  header,
  footer,
  isScrollable = true,
  children,
}: PropsWithChildren<ScreenProps>): ReactNode {
  const insets = useSafeAreaInsets();
  const bottomPadding = useBottomPadding();
  const [footerSize, handleFooterLayout] = useMeasuredSize();
  const contentStyle = useContentStyle();

  return (
    <Container
      style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      {header}
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={(footerSize?.height ?? 0) + FIELD_CLEARANCE}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={contentStyle}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        children
      )}
      {footer && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <Footer style={{ paddingBottom: bottomPadding }} onLayout={handleFooterLayout}>
            {footer}
          </Footer>
        </KeyboardStickyView>
      )}
    </Container>
  );
}
