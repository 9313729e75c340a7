import type { PropsWithChildren, ReactNode } from 'react';
import styled from 'styled-components/native';
import { SIZE, SPACING } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useIsCompact } from '@/hooks/useLayout';
import { IconButton, type IconButtonProps } from './Button';
import { Fill, Row } from './Layout';
import { Text } from './Text';

export const HeaderBar = styled(Row)`
  gap: 8px;
  min-height: ${SIZE.header}px;
  padding: 12px ${SPACING.gutter}px 8px;
`;

const ButtonSpace = styled.View`
  width: ${SIZE.touchTarget}px;
`;

/** The large title of a tab. Its children are icon buttons. */
export function TabHeader({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  const variant = useIsCompact() ? 'title' : 'display';
  return (
    <HeaderBar>
      <Fill>
        <Text role="heading" variant={variant} numberOfLines={1} adjustsFontSizeToFit>
          {title}
        </Text>
      </Fill>
      {children}
    </HeaderBar>
  );
}

interface StackHeaderProps {
  title: string;
  /** Shows a close button instead of the back button. */
  isModal?: boolean;
  action?: IconButtonProps;
}

export function StackHeader({ title, isModal = false, action }: StackHeaderProps): ReactNode {
  const navigation = useAppNavigation();
  return (
    <HeaderBar>
      <IconButton
        icon={isModal ? 'x' : 'chevron-left'}
        label={isModal ? 'Close' : 'Back'}
        onPress={() => navigation.goBack()}
      />
      <Fill>
        <Text role="heading" variant="bodyStrong" align="center" numberOfLines={2}>
          {title}
        </Text>
      </Fill>
      {action ? <IconButton {...action} /> : <ButtonSpace />}
    </HeaderBar>
  );
}
