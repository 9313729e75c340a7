import type { ReactNode } from 'react';
import { useTheme } from 'styled-components/native';
import { FONT_FAMILIES, RADIUS } from '@/constants/theme';
import type { DateTimePickerProps } from '@/platform/dateTimePicker/types';

export function BrowserDateTimePicker({
  mode,
  accessibilityLabel,
  value,
  onChange,
}: DateTimePickerProps): ReactNode {
  const { colors, isDark } = useTheme();
  return (
    <input
      autoFocus
      type={mode}
      aria-label={accessibilityLabel}
      defaultValue={value}
      onChange={({ target }) => {
        if (target.value) onChange(target.value);
      }}
      style={{
        padding: 12,
        border: `1px solid ${colors.border}`,
        borderRadius: RADIUS.input,
        font: `16px ${FONT_FAMILIES.regular}`,
        color: colors.text,
        background: 'none',
        colorScheme: isDark ? 'dark' : 'light',
      }}
    />
  );
}
