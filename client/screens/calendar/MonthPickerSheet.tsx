import { type ReactNode, useState } from 'react';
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
        <WrappingRow $gap={8}>
          {years.map((year) => (
            <Chip
              key={year}
              kind="toggle"
              label={String(year)}
              isSelected={year === selectedYear}
              onPress={() => setSelectedYear(year)}
            />
          ))}
        </WrappingRow>
      </Field>
      <Field label="Month">
        <WrappingRow $gap={8}>
          {months.map((monthStart) => (
            <Chip
              key={monthStart}
              kind="toggle"
              label={formatMonthName(monthStart, 'long')}
              isSelected={monthStart === month}
              onPress={() => selectMonth(monthStart)}
            />
          ))}
        </WrappingRow>
      </Field>
    </Sheet>
  );
}
