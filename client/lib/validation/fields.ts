import { z } from 'zod/mini';
import { parseDecimal } from '../format/numbers';

type NumberSchema = z.ZodMiniType<number, number>;

interface Range {
  min: number;
  max: number;
}

export function createDecimalSchema({ min, max }: Range, message: string): NumberSchema {
  return z.number(message).check(z.gte(min, message), z.lte(max, message));
}

/** `description` completes the message "Enter … from `min` to `max`." */
export function createIntegerSchema(range: Range, description: string): NumberSchema {
  const message = `Enter ${description} from ${range.min} to ${range.max}.`;
  return createDecimalSchema(range, message).check(z.refine(Number.isInteger, message));
}

/** Reads a typed number. */
export function createNumberField(schema: NumberSchema): z.ZodMiniType<number, string> {
  return z.pipe(z.pipe(z.string(), z.transform(parseDecimal)), schema);
}

/** Reads a typed number, or null from an empty field. */
export function createOptionalNumberField(
  schema: NumberSchema,
): z.ZodMiniType<number | null, string> {
  const parseText = (text: string): number | null =>
    text.trim() === '' ? null : parseDecimal(text);
  return z.pipe(z.pipe(z.string(), z.transform(parseText)), z.nullable(schema));
}

export function createNameField(maxLength: number): z.ZodMiniType<string, string> {
  return z.string().check(
    z.trim(),
    z.normalize(),
    z.minLength(1, 'Enter a name.'),
    z.refine(
      (name) => Array.from(name).length <= maxLength,
      `Use ${maxLength} characters or fewer.`,
    ),
  );
}
