import Big from 'big.js';
import { z } from 'zod';
import { parseDateText } from './dates';
import { parseDecimalText } from './decimalText';

// A `…Schema` validates a stored value. A `…Field` parses what a user typed, and its messages are error codes.

export const idSchema = z.string().min(1, 'required').max(100);
export const dateSchema = z.iso.date('invalidDate');
export const decimalSchema = z.string().regex(/^\d+(\.\d+)?$/);
export const currencyCodeSchema = z.string().regex(/^[A-Z]{3}$/, 'required');

export const optionalTextField = z.string().trim().max(200, 'textTooLong').default('');
export const nameField = z.string('required').trim().min(1, 'required').max(200, 'textTooLong');
export const noteField = z.string().trim().max(1000, 'textTooLong').default('');

/** A non-negative number in Arabic or Western digits, parsed to a canonical decimal string. */
export const decimalField = z.string('required').transform((text, context) => {
  const result = parseDecimalText(text);
  if ('value' in result) return result.value;
  context.issues.push({ code: 'custom', message: result.error, input: text });
  return z.NEVER;
});

export const positiveDecimalField = decimalField.refine((value) => value !== '0', 'mustBePositive');
export const percentageField = decimalField.refine((value) => new Big(value).lte(100), 'invalidPercentage');

export const dateField = z.string().transform((text, context) => {
  const date = parseDateText(text);
  if (date !== null) return date;
  context.issues.push({ code: 'custom', message: 'invalidDate', input: text });
  return z.NEVER;
});

type OptionalText = z.ZodOptional<z.ZodNullable<z.ZodString>>;
type OptionalField<Output> = z.ZodPipe<z.ZodPipe<OptionalText, z.ZodTransform>, z.ZodType<Output | null>>;

/** Makes a text field optional: a missing or blank value parses to null. */
export function allowBlank<Output>(field: z.ZodType<Output, string>): OptionalField<Output> {
  return z
    .string()
    .nullish()
    .transform((text) => (text?.trim() ? text : null))
    .pipe(field.nullable());
}
