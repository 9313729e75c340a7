import type { PropsWithChildren, ReactNode } from 'react';
import styled, { ThemeProvider } from 'styled-components/native';
import { HIGHLIGHT_THEME, MAX_DENSE_FONT_SCALE, RADIUS, SPACING } from '@/constants/theme';
import { Icon, type IconName } from './Icon';
import { Fill, Row } from './Layout';
import { Text } from './Text';

export const Card = styled.View`
  gap: 12px;
  padding: ${SPACING.cardPadding}px;
  border-radius: ${RADIUS.card}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;

/** A card of `ListRow`s, which bring their own vertical padding. */
export const ListCard = styled(Card)`
  gap: 0px;
  padding: 12px ${SPACING.cardPadding}px;
`;

interface CardHeaderProps {
  icon: IconName;
  title: string;
  /** A caption or a control at the end of the row. */
  accessory?: ReactNode;
}

function CardHeader({ icon, title, accessory }: CardHeaderProps): ReactNode {
  return (
    <Row $gap={8}>
      <Icon name={icon} size={18} color="accent" />
      <Fill>
        <Text role="heading" variant="bodyStrong">
          {title}
        </Text>
      </Fill>
      {typeof accessory === 'string' ? (
        <Text variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_DENSE_FONT_SCALE}>
          {accessory}
        </Text>
      ) : (
        accessory
      )}
    </Row>
  );
}

export function TitledCard({
  children,
  ...headerProps
}: PropsWithChildren<CardHeaderProps>): ReactNode {
  return (
    <Card>
      <CardHeader {...headerProps} />
      {children}
    </Card>
  );
}

/** Turns everything inside it gold on forest green. */
export function Highlight({ children }: PropsWithChildren): ReactNode {
  return <ThemeProvider theme={HIGHLIGHT_THEME}>{children}</ThemeProvider>;
}

const InsetText = styled(Text)`
  margin: 8px 4px 0;
`;

/** The heading of a group of cards. */
export function SectionTitle({ children }: PropsWithChildren): ReactNode {
  return (
    <InsetText role="heading" variant="bodyStrong">
      {children}
    </InsetText>
  );
}
