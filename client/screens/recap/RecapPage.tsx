import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import { Column } from '@/components/Layout';
import { Text } from '@/components/Text';
import { SPACING } from '@/constants/theme';
import type { Size } from '@/lib/route/projection';
import type { Recap } from '@/services/statistics/loadRecap';
import type { RecapPageDefinition } from './recapPages';

const MAX_PICTURE_SIZE = 320;

const Container = styled.View`
  flex-grow: 1;
  padding: 8px ${SPACING.cardPadding}px 12px;
`;

const Body = styled(Column)`
  flex-grow: 1;
  padding-top: 8px;
`;

interface RecapPageFrameProps {
  page: RecapPageDefinition;
  recap: Recap;
  size: Size;
}

export function RecapPage({
  page: { title, Content },
  recap,
  size,
}: RecapPageFrameProps): ReactNode {
  const pictureSize = Math.min(
    size.width - 2 * SPACING.cardPadding,
    size.height * 0.48,
    MAX_PICTURE_SIZE,
  );
  return (
    <Container>
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      <Body $gap={8} $justify="space-evenly">
        <Content recap={recap} pictureSize={pictureSize} />
      </Body>
    </Container>
  );
}
