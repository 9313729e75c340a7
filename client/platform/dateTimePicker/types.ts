/**
 * The picker is open while it is mounted. iOS draws it inline and calls `onChange` for each change;
 * Android shows a dialog and calls `onClose` when it closes.
 */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  accessibilityLabel: string;
  /** A `LocalDate` or a `LocalTime`, according to `mode`. */
  value: string;
  onChange: (value: string) => void;
  onClose: () => void;
}
