import { type ReactNode, useState } from 'react';
import styled from 'styled-components/native';
import { DateTimeTiles } from '@/components/forms/DateTimeTiles';
import { Icon } from '@/components/Icon';
import { IconLabel } from '@/components/IconLabel';
import { Column, WrappingRow } from '@/components/Layout';
import { SegmentedControl } from '@/components/SegmentedControl';
import { SpringPressable } from '@/components/SpringPressable';
import { Text } from '@/components/Text';
import { RADIUS } from '@/constants/theme';
import { useIsCompact } from '@/hooks/useLayout';
import { toggleItem } from '@/lib/collections';
import { WEEKDAY_NAMES } from '@/lib/format/dates';
import type { WeeklyWindow } from '@/types/venue';

const ALL_DAY = { start: '00:00', end: '00:00' };
const DEFAULT_HOURS = { start: '06:00', end: '22:00' };
const HOURS_OPTIONS = [
  { value: false, label: 'All day' },
  { value: true, label: 'Set hours' },
];

interface WindowEditorProps {
  value: WeeklyWindow;
  onChange: (value: WeeklyWindow) => void;
}

// The gap between the days lies inside their touch targets. A narrow screen takes two rows.
const DayButton = styled(SpringPressable)<{ $isCompact: boolean }>`
  width: ${({ $isCompact }) => ($isCompact ? 24.9 : 14.28)}%;
  padding: 2px;
`;

const DayFace = styled.View<{ $isSelected: boolean }>`
  min-height: 50px;
  align-items: center;
  justify-content: center;
  border-radius: ${RADIUS.input}px;
  border: 1px solid ${({ theme, $isSelected }) => theme.colors[$isSelected ? 'accent' : 'border']};
  background-color: ${({ theme, $isSelected }) => ($isSelected ? theme.colors.accent : 'transparent')};
`;

function describeWindow({ days, start, end }: WeeklyWindow, hasHours: boolean): string | null {
  if (days.length === 0) return 'Choose at least one day.';
  if (start === end) return hasHours ? 'All day, because both times are the same.' : null;
  return end < start ? 'Runs past midnight, into the next day.' : null;
}

/** The weekdays and the times of a schedule or a pause. */
export function WindowEditor({ value, onChange }: WindowEditorProps): ReactNode {
  const isCompact = useIsCompact();
  // Kept as state, so that the picker stays open while one time passes the other.
  const [hasHours, setHasHours] = useState(value.start !== value.end);
  const hint = describeWindow(value, hasHours);

  function changeHasHours(nextHasHours: boolean): void {
    setHasHours(nextHasHours);
    if (nextHasHours !== hasHours)
      onChange({ ...value, ...(nextHasHours ? DEFAULT_HOURS : ALL_DAY) });
  }

  return (
    <Column $gap={12}>
      <WrappingRow>
        {WEEKDAY_NAMES.map((name, weekday) => {
          const isSelected = value.days.includes(weekday);
          const color = isSelected ? 'onAccent' : 'text';
          return (
            <DayButton
              key={name}
              role="checkbox"
              aria-checked={isSelected}
              aria-label={name}
              onPress={() => onChange({ ...value, days: toggleItem(value.days, weekday).sort() })}
              $isCompact={isCompact}
            >
              <DayFace $isSelected={isSelected}>
                <Text variant="smallStrong" color={color} maxFontSizeMultiplier={1.5}>
                  {name.slice(0, 2)}
                </Text>
                <Icon name={isSelected ? 'check' : 'minus'} size={14} color={color} />
              </DayFace>
            </DayButton>
          );
        })}
      </WrappingRow>
      <SegmentedControl
        label="Hours"
        options={HOURS_OPTIONS}
        value={hasHours}
        onChange={changeHasHours}
      />
      {hasHours && (
        <DateTimeTiles
          fill="surfaceRaised"
          tiles={[
            {
              label: 'From',
              mode: 'time',
              value: value.start,
              onChange: (start) => onChange({ ...value, start }),
            },
            {
              label: 'Until',
              mode: 'time',
              value: value.end,
              onChange: (end) => onChange({ ...value, end }),
            },
          ]}
        />
      )}
      {hint !== null && <IconLabel icon="info" label={hint} />}
    </Column>
  );
}
