import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import { Text } from '@/components/Text';
import { SPACING } from '@/constants/theme';
import type { Size } from '@/lib/route/projection';
import type { Recap } from '@/services/statistics/loadRecap';
import type { RecapPageDefinition } from './recapPages';

const MAX_PICTURE_SIZE = 320;

const Container = styled.View`
  flex-grow: 1;
  justify-content: space-evenly;
  gap: 12px;
  padding: 0 ${SPACING.cardPadding}px 16px;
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
      <Content recap={recap} pictureSize={pictureSize} />
    </Container>
  );
}
