import type { PropsWithChildren, ReactNode } from 'react';
import styled from 'styled-components/native';
import { RADIUS } from '@/constants/theme';
import type { Action } from './Button';
import { Chip } from './Chip';
import { Icon, type IconName } from './Icon';
import { Fill, Row, WrappingRow } from './Layout';
import { Text } from './Text';

export interface NoticeProps {
  icon: IconName;
  title: string;
  message?: string;
  isError?: boolean;
  actions?: Action[];
}

const Container = styled(Row)`
  padding: 14px 16px;
  border-radius: ${RADIUS.row}px;
  border: 1px solid ${({ theme }) => theme.colors.border};
`;

/** A state that needs explaining, with what the user can do about it. */
export function Notice({
  icon,
  title,
  message,
  isError = false,
  actions = [],
  children,
}: PropsWithChildren<NoticeProps>): ReactNode {
  return (
    <Container $gap={12} $align="flex-start">
      <Icon name={icon} color={isError ? 'danger' : 'accent'} />
      <Fill $gap={4}>
        <Text variant="smallStrong">{title}</Text>
        {message !== undefined && (
          <Text variant="caption" color="textMuted">
            {message}
          </Text>
        )}
        {children}
        {actions.length > 0 && (
          <WrappingRow $gap={8}>
            {actions.map((action, index) => (
              <Chip key={action.label} isSelected={index === 0} {...action} />
            ))}
          </WrappingRow>
        )}
      </Fill>
    </Container>
  );
}
