import type { PropsWithChildren, ReactNode } from 'react';
import styled from 'styled-components/native';
import { IconButton } from '@/components/Button';
import { Highlight } from '@/components/Card';
import { HeaderBar } from '@/components/Header';
import { Icon, type IconName } from '@/components/Icon';
import { CenteredOverlay, Column, Row } from '@/components/Layout';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { Wreath } from '@/components/Wreath';
import { RADIUS } from '@/constants/theme';
import { useIsCompact } from '@/hooks/useLayout';

const STEP_COUNT = 3;

interface OnboardingStepProps {
  stepIndex: number;
  icon?: IconName;
  title: string;
  message: string;
  footer: ReactNode;
  onBack?: () => void;
}

const Dot = styled.View<{ $isCurrent: boolean }>`
  width: ${({ $isCurrent }) => ($isCurrent ? 24 : 8)}px;
  height: 8px;
  border-radius: ${RADIUS.full}px;
  background-color: ${({ theme, $isCurrent }) => theme.colors[$isCurrent ? 'accent' : 'border']};
`;

const LogoTile = styled.View`
  align-self: center;
  padding: 8px;
  border-radius: 28px;
  background-color: ${({ theme }) => theme.colors.surface};
`;

export function OnboardingStep({
  stepIndex,
  icon,
  title,
  message,
  footer,
  onBack,
  children,
}: PropsWithChildren<OnboardingStepProps>): ReactNode {
  const isCompact = useIsCompact();
  const header = (
    <HeaderBar>
      <CenteredOverlay>
        <Row accessible role="img" aria-label={`Step ${stepIndex + 1} of ${STEP_COUNT}`} $gap={8}>
          {Array.from({ length: STEP_COUNT }, (_, index) => (
            <Dot key={index} $isCurrent={index === stepIndex} />
          ))}
        </Row>
      </CenteredOverlay>
      {onBack && <IconButton icon="chevron-left" label="Back" onPress={onBack} />}
    </HeaderBar>
  );
  return (
    <Screen key={stepIndex} header={header} footer={footer}>
      <Column $gap={isCompact ? 12 : 20}>
        <Highlight>
          <LogoTile>
            <Wreath size={isCompact ? 64 : 120}>
              {icon && <Icon name={icon} size={isCompact ? 20 : 34} />}
            </Wreath>
          </LogoTile>
        </Highlight>
        <Column $gap={12}>
          <Text role="heading" variant={isCompact ? 'title' : 'display'} align="center">
            {title}
          </Text>
          <Text variant={isCompact ? 'small' : 'body'} color="textMuted" align="center">
            {message}
          </Text>
        </Column>
        {children}
      </Column>
    </Screen>
  );
}
