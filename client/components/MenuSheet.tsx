import type { ReactNode } from 'react';
import { Column } from './Layout';
import { ChoiceRow, ListRow, type ListRowProps } from './ListRow';
import type { Option } from './SegmentedControl';
import { Sheet, type SheetProps } from './Sheet';

export interface MenuItem extends ListRowProps {
  onPress: () => void;
}

interface MenuSheetProps extends SheetProps {
  /** A `false` item is left out. */
  items: (MenuItem | false)[];
}

/** A sheet of actions. It closes when one is chosen. */
export function MenuSheet({ items, ...sheetProps }: MenuSheetProps): ReactNode {
  function handlePress(item: MenuItem): void {
    sheetProps.onClose();
    item.onPress();
  }

  return (
    <Sheet {...sheetProps}>
      <Column>
        {items.map(
          (item, index) =>
            item && (
              <ListRow key={index} trailing={null} {...item} onPress={() => handlePress(item)} />
            ),
        )}
      </Column>
    </Sheet>
  );
}

interface ChoiceSheetProps<Value> extends SheetProps {
  options: readonly (Option<Value> & Pick<ListRowProps, 'subtitle' | 'icon' | 'leading'>)[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A sheet of exclusive options. It closes when one is chosen. */
export function ChoiceSheet<Value>({
  options,
  value,
  onChange,
  ...sheetProps
}: ChoiceSheetProps<Value>): ReactNode {
  function handlePress(nextValue: Value): void {
    sheetProps.onClose();
    onChange(nextValue);
  }

  return (
    <Sheet {...sheetProps}>
      <Column role="radiogroup" aria-label={sheetProps.title}>
        {options.map(({ value: optionValue, label, ...rowProps }, index) => (
          <ChoiceRow
            key={index}
            role="radio"
            title={label}
            checked={optionValue === value}
            onPress={() => handlePress(optionValue)}
            {...rowProps}
          />
        ))}
      </Column>
    </Sheet>
  );
}
