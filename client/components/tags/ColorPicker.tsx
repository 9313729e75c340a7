import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import { TAG_COLORS } from '@/constants/tagColors';
import { Field } from '../forms/Field';
import { Icon } from '../Icon';
import { WrappingRow } from '../Layout';
import { SpringPressable } from '../SpringPressable';
import { Text } from '../Text';
import { TagDot } from './TagBadge';

const Swatch = styled(SpringPressable)`
  min-width: 24.9%;
  align-items: center;
  gap: 4px;
`;

export function ColorPicker({
  value,
  onChange,
}: {
  value: string;
  onChange: (color: string) => void;
}): ReactNode {
  return (
    <Field label="Colour">
      <WrappingRow role="radiogroup" aria-label="Colour" $rowGap={12}>
        {TAG_COLORS.map(({ name, light }) => {
          const isSelected = light === value;
          return (
            <Swatch
              key={name}
              role="radio"
              aria-checked={isSelected}
              aria-label={name}
              onPress={() => onChange(light)}
            >
              <TagDot $color={light} $size={36}>
                {isSelected && <Icon name="check" color="onAccent" />}
              </TagDot>
              <Text variant={isSelected ? 'captionStrong' : 'caption'}>{name}</Text>
            </Swatch>
          );
        })}
      </WrappingRow>
    </Field>
  );
}
