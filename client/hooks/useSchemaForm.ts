import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { type FieldValues, useForm, type UseFormProps, type UseFormReturn } from 'react-hook-form';
import type { FormSchema } from '@/lib/validation/fields';

/** A form that `schema` validates and converts. */
export function useSchemaForm<Values extends FieldValues, Output>(
  schema: FormSchema<Output, Values>,
  options: Pick<UseFormProps<NoInfer<Values>>, 'defaultValues' | 'mode'>,
): UseFormReturn<Values, unknown, Output> {
  return useForm<Values, unknown, Output>({
    ...options,
    resolver: standardSchemaResolver<Values, unknown, Output>(schema),
  });
}
