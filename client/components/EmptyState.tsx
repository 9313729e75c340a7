import type { PropsWithChildren, ReactNode } from 'react';
import styled from 'styled-components/native';
import { useIsCompact } from '@/hooks/useLayout';
import { Button } from './Button';
import { ActivityIcon, Icon, IconCircle, type IconName } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { Wreath } from './Wreath';

interface EmptyStateProps {
  /** A runner by default. */
  icon?: IconName;
  title: string;
  message: string;
}

const Container = styled.View`
  flex-grow: 1;
  align-items: center;
  justify-content: center;
  gap: 20px;
  padding: 16px 16px 32px;
`;

/** Fills a screen that has nothing to list. Its children are the buttons for what to do next. */
export function EmptyState({
  icon,
  title,
  message,
  children,
}: PropsWithChildren<EmptyStateProps>): ReactNode {
  const size = useIsCompact() ? 120 : 168;
  return (
    <Container>
      <IconCircle $size={size} $color="surface">
        <Wreath size={size * 0.8} color="border">
          {icon ? (
            <Icon name={icon} size={size * 0.24} color="accent" />
          ) : (
            <ActivityIcon activityType="running" size={size * 0.32} />
          )}
        </Wreath>
      </IconCircle>
      <Column $gap={8} style={{ maxWidth: 300 }}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        <Text variant="small" color="textMuted" align="center">
          {message}
        </Text>
      </Column>
      <Column $gap={4} $align="center">
        {children}
      </Column>
    </Container>
  );
}

interface ErrorStateProps {
  title?: string;
  message?: string;
  onRetry: () => void;
}

export function ErrorState({
  title = 'This couldn’t be loaded',
  message = 'Your diary is safe. Try again.',
  onRetry,
  children,
}: PropsWithChildren<ErrorStateProps>): ReactNode {
  return (
    <EmptyState icon="alert-triangle" title={title} message={message}>
      <Button label="Retry" onPress={onRetry} />
      {children}
    </EmptyState>
  );
}
