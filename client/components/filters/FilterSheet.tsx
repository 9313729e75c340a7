import { type ReactNode, useState } from 'react';
import { useTags } from '@/hooks/useTags';
import { EMPTY_FILTER } from '@/lib/workoutFilter';
import type { WorkoutFilter } from '@/types/workout';
import { Button } from '../Button';
import { Field } from '../forms/Field';
import { Fill, Row, WrappingRow } from '../Layout';
import { Sheet } from '../Sheet';
import { ActivityChip } from './ActivityChip';
import { TagChips, TagMatchControl } from './TagFilter';
import type { FilterProps } from './types';

/** Every filter control in one sheet. Each change applies at once. */
export function FilterSheet({
  filter,
  onChange,
  onClose,
}: FilterProps & { onClose: () => void }): ReactNode {
  const tags = useTags();
  // `onChange` may save asynchronously, and a quick second tap must build on the first.
  const [draft, setDraft] = useState(filter);

  function changeFilter(nextFilter: WorkoutFilter): void {
    setDraft(nextFilter);
    onChange(nextFilter);
  }

  const footer = (
    <>
      <TagMatchControl filter={draft} onChange={changeFilter} />
      <Row $gap={8}>
        <Fill>
          <Button variant="outline" label="Clear" onPress={() => changeFilter(EMPTY_FILTER)} />
        </Fill>
        <Fill>
          <Button label="Done" onPress={onClose} />
        </Fill>
      </Row>
    </>
  );
  return (
    <Sheet title="Filter" footer={footer} onClose={onClose}>
      <Field label="Activity">
        <Row>
          <ActivityChip filter={draft} onChange={changeFilter} />
        </Row>
      </Field>
      <Field
        label="Tags"
        hint={tags.length === 0 ? 'Tag a workout, and you can filter by that tag here.' : undefined}
      >
        <WrappingRow $gap={8}>
          <TagChips tags={tags} filter={draft} onChange={changeFilter} />
        </WrappingRow>
      </Field>
    </Sheet>
  );
}
