import type { ReactNode } from 'react';
import { type FieldValues, useWatch } from 'react-hook-form';
import { MAX_NOTE_LENGTH } from '@/constants/limits';
import { useLocale } from '@/hooks/useSettings';
import { formatNumber } from '@/lib/format/numbers';
import { type FormBinding, TextField } from './TextField';

/** It has no `maxLength`, which would cut pasted text silently; the form reports the excess. */
export function NoteField<Values extends FieldValues, Output>(
  props: FormBinding<Values, Output> & { label: string; autoFocus?: boolean },
): ReactNode {
  const locale = useLocale();
  const note: string = useWatch({ control: props.control, name: props.name });
  const hint = `${formatNumber(note.length, locale)} of ${formatNumber(MAX_NOTE_LENGTH, locale)}`;
  return <TextField multiline placeholder="How did it go?" hint={hint} {...props} />;
}
