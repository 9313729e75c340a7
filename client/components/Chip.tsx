import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import { RADIUS, SIZE } from '@/constants/theme';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { SpringPressable } from './SpringPressable';
import { ShrinkingText } from './Text';

interface ChipProps extends Action {
  accessibilityLabel?: string;
  /** `toggle` shows a check when selected, `menu` opens a choice, and `add` has a dashed border. */
  kind?: 'button' | 'toggle' | 'menu' | 'add';
  isSelected?: boolean;
  icon?: IconName;
  /** Replaces the icon, until a check replaces it. */
  leading?: ReactNode;
}

const TouchTarget = styled(SpringPressable)`
  max-width: 100%;
  min-height: ${SIZE.touchTarget}px;
  justify-content: center;
`;

const Pill = styled.View<{ $isSelected: boolean; $isDashed: boolean }>`
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: 6px;
  min-height: 36px;
  padding: 2px 14px;
  border-radius: ${RADIUS.full}px;
  border-width: 1px;
  border-style: ${({ $isDashed }) => ($isDashed ? 'dashed' : 'solid')};
  border-color: ${({ theme, $isSelected }) => ($isSelected ? theme.colors.accent : theme.colors.border)};
  background-color: ${({ theme, $isSelected }) => ($isSelected ? theme.colors.accent : 'transparent')};
`;

export function Chip({
  label,
  accessibilityLabel,
  onPress,
  kind = 'button',
  isSelected = false,
  icon,
  leading,
}: ChipProps): ReactNode {
  const color = isSelected ? 'onAccent' : 'text';
  const isToggle = kind === 'toggle';
  return (
    <TouchTarget
      role={isToggle ? 'checkbox' : 'button'}
      aria-checked={isToggle ? isSelected : undefined}
      aria-label={accessibilityLabel ?? label}
      onPress={onPress}
    >
      <Pill $isSelected={isSelected} $isDashed={kind === 'add'}>
        {isToggle && isSelected ? <Icon name="check" size={14} color={color} /> : leading}
        {icon && <Icon name={icon} size={14} color={color} />}
        <ShrinkingText variant="smallStrong" color={color} numberOfLines={2}>
          {label}
        </ShrinkingText>
        {kind === 'menu' && <Icon name="chevron-down" size={16} color={color} />}
      </Pill>
    </TouchTarget>
  );
}
