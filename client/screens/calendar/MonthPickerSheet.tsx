import { type ReactNode, useState } from 'react';
import styled from 'styled-components/native';
import { Chip } from '@/components/Chip';
import { Field } from '@/components/forms/Field';
import { WrappingRow } from '@/components/Layout';
import { Sheet } from '@/components/Sheet';
import { useToday } from '@/contexts/TodayContext';
import { useFirstWorkoutDate } from '@/hooks/useStatistics';
import { formatMonthName } from '@/lib/format/dates';
import { getYear, listMonthStarts, listYearsDescending } from '@/lib/time';
import type { LocalDate } from '@/types/time';

interface MonthPickerSheetProps {
  month: LocalDate;
  onChange: (month: LocalDate) => void;
  onClose: () => void;
}

const Grid = styled(WrappingRow)`
  margin: 0 -4px;
`;

const Cell = styled.View`
  min-width: 33.3%;
  padding: 0 4px;
`;

export function MonthPickerSheet({ month, onChange, onClose }: MonthPickerSheetProps): ReactNode {
  const today = useToday();
  const firstDate = useFirstWorkoutDate().data ?? today;
  const [selectedYear, setSelectedYear] = useState(getYear(month));
  const years = listYearsDescending(Math.min(getYear(firstDate), getYear(month)), getYear(today));
  const months = listMonthStarts(selectedYear).filter((monthStart) => monthStart <= today);

  function selectMonth(monthStart: LocalDate): void {
    onClose();
    onChange(monthStart);
  }

  return (
    <Sheet title="Go to" onClose={onClose}>
      <Field label="Year">
        <Grid>
          {years.map((year) => (
            <Cell key={year}>
              <Chip
                kind="toggle"
                label={String(year)}
                isSelected={year === selectedYear}
                onPress={() => setSelectedYear(year)}
              />
            </Cell>
          ))}
        </Grid>
      </Field>
      <Field label="Month">
        <Grid>
          {months.map((monthStart) => (
            <Cell key={monthStart}>
              <Chip
                label={formatMonthName(monthStart, 'short')}
                kind="toggle"
                accessibilityLabel={formatMonthName(monthStart, 'long')}
                isSelected={monthStart === month}
                onPress={() => selectMonth(monthStart)}
              />
            </Cell>
          ))}
        </Grid>
      </Field>
    </Sheet>
  );
}
