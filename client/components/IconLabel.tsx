import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import { type ColorName, type TextVariant, TYPOGRAPHY } from '@/constants/theme';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { ShrinkingText } from './Text';

interface IconLabelProps {
  icon: IconName;
  label: string;
  variant?: TextVariant;
  color?: ColorName;
  numberOfLines?: number;
}

const ShrinkingRow = styled(Row)`
  flex-shrink: 1;
`;

/** A short text behind a small icon. */
export function IconLabel({
  icon,
  label,
  variant = 'caption',
  color = 'textMuted',
  numberOfLines,
}: IconLabelProps): ReactNode {
  return (
    <ShrinkingRow $gap={4}>
      <Icon name={icon} size={TYPOGRAPHY[variant].fontSize + 1} color={color} />
      <ShrinkingText variant={variant} color={color} numberOfLines={numberOfLines}>
        {label}
      </ShrinkingText>
    </ShrinkingRow>
  );
}
