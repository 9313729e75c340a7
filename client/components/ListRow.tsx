import type { ReactNode } from 'react';
import styled, { css } from 'styled-components/native';
import { SIZE } from '@/constants/theme';
import { joinParts } from '@/lib/text';
import { Icon, IconCircle, type IconName } from './Icon';
import { Fill } from './Layout';
import { SpringPressable } from './SpringPressable';
import { Text } from './Text';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Replaces the icon. */
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  isDisabled?: boolean;
  onPress?: () => void;
}

const rowStyle = css`
  flex-direction: row;
  align-items: center;
  gap: 12px;
  min-height: ${SIZE.input}px;
  padding: 8px 0;
`;
const StaticRow = styled.View`
  ${rowStyle}
`;
const PressableRow = styled(SpringPressable)`
  ${rowStyle}
`;

function RowContent({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  isDestructive,
}: ListRowProps): ReactNode {
  return (
    <>
      {icon && (
        <IconCircle>
          <Icon name={icon} color={isDestructive ? 'danger' : 'accent'} />
        </IconCircle>
      )}
      {leading}
      <Fill>
        <Text variant="smallStrong" color={isDestructive ? 'danger' : 'text'}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        )}
      </Fill>
      {trailing}
    </>
  );
}

export function ListRow({ onPress, isDisabled, ...props }: ListRowProps): ReactNode {
  if (!onPress)
    return (
      <StaticRow>
        <RowContent {...props} />
      </StaticRow>
    );
  return (
    <PressableRow
      disabled={isDisabled}
      aria-label={joinParts([props.title, props.subtitle], ', ')}
      onPress={onPress}
    >
      <RowContent trailing={<Icon name="chevron-right" color="textMuted" />} {...props} />
    </PressableRow>
  );
}

export type CheckedState = boolean | 'mixed';

const EmptyCircle = styled(IconCircle)`
  border: 1.5px solid ${({ theme }) => theme.colors.textMuted};
  background-color: transparent;
`;

export function CheckMark({ checked }: { checked: CheckedState }): ReactNode {
  if (!checked) return <EmptyCircle $size={24} />;
  return (
    <IconCircle $size={24} $color="accent">
      <Icon name={checked === 'mixed' ? 'minus' : 'check'} size={16} color="onAccent" />
    </IconCircle>
  );
}

interface ChoiceRowProps extends Omit<ListRowProps, 'trailing'> {
  role: 'checkbox' | 'radio';
  checked: CheckedState;
  onPress: () => void;
}

export function ChoiceRow({ role, checked, onPress, ...props }: ChoiceRowProps): ReactNode {
  return (
    <PressableRow
      role={role}
      aria-checked={checked}
      aria-label={joinParts([props.title, props.subtitle], ', ')}
      onPress={onPress}
    >
      <RowContent {...props} trailing={<CheckMark checked={checked} />} />
    </PressableRow>
  );
}
