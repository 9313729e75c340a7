import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import { Column } from '@/components/Layout';
import { Text } from '@/components/Text';
import { Wreath } from '@/components/Wreath';

const Container = styled(Column)`
  padding: 8px 0;
`;

export function CardEmptyState({ message }: { message: string }): ReactNode {
  return (
    <Container $gap={4} $align="center">
      <Wreath size={56} color="border" />
      <Text variant="small" color="textMuted" align="center">
        {message}
      </Text>
    </Container>
  );
}
