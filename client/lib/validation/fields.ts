// The app uses zod/v3, because every other entry point of zod bundles all of its locales.
import { z } from 'zod/v3';
import { parseDecimal } from '../format/numbers';

/** Turns what a form holds into the value to save. */
export type FormSchema<Output, Input> = z.ZodType<Output, z.ZodTypeDef, Input>;

interface Range {
  min: number;
  max: number;
}

export function createDecimalSchema({ min, max }: Range, message: string): z.ZodNumber {
  return z.number({ message }).min(min, message).max(max, message);
}

/** `description` completes the message "Enter … from `min` to `max`." */
export function createIntegerSchema(range: Range, description: string): z.ZodNumber {
  const message = `Enter ${description} from ${range.min} to ${range.max}.`;
  return createDecimalSchema(range, message).int(message);
}

/** Reads a typed number. */
export function createNumberField(schema: z.ZodNumber): FormSchema<number, string> {
  return z.string().transform(parseDecimal).pipe(schema);
}

/** Reads a typed number, or null from an empty field. */
export function createOptionalNumberField(schema: z.ZodNumber): FormSchema<number | null, string> {
  return z
    .string()
    .trim()
    .transform((text) => (text === '' ? null : parseDecimal(text)))
    .pipe(schema.nullable());
}

export function createNameField(maxLength: number): FormSchema<string, string> {
  return z
    .string()
    .trim()
    .min(1, 'Enter a name.')
    .transform((name) => name.normalize())
    .refine(
      (name) => Array.from(name).length <= maxLength,
      `Use ${maxLength} characters or fewer.`,
    );
}
