import type { Element } from '@xmldom/xmldom';
import Big from 'big.js';
import { z } from 'zod';
import { UblError } from './ublError';
import type { DecimalText } from './ublInvoice';
import { findElements } from './ublXml';

const MAX_VALUE_LENGTH = 50;

const decimalSchema = z
  .string()
  .max(MAX_VALUE_LENGTH)
  .regex(/^[+-]?(\d+(\.\d*)?|\.\d+)$/)
  .transform((text) => Big(text.replace('+', '')).toFixed());

// An `xsd:date` may end with a time zone, and some producers add a time.
const dateSchema = z
  .string()
  .overwrite((text) => text.replace(/(T[\d:.]+)?(Z|[+-]\d\d:\d\d)?$/, ''))
  .pipe(z.iso.date());

const booleanSchema = z.stringbool({ truthy: ['true', '1'], falsy: ['false', '0'] });

/** Returns null if the element is absent or empty. */
export function findText(parent: Element, path: string): string | null {
  return findElements(parent, path)[0]?.textContent?.replace(/\s+/g, ' ').trim() || null;
}

export function findDecimal(parent: Element, path: string): DecimalText | null {
  return findValue(parent, path, decimalSchema);
}

export function findDate(parent: Element, path: string): string | null {
  return findValue(parent, path, dateSchema);
}

export function findBoolean(parent: Element, path: string): boolean | null {
  return findValue(parent, path, booleanSchema);
}

export function requireValue<Value>(
  parent: Element,
  path: string,
  findAtPath: (parent: Element, path: string) => Value | null,
): Value {
  const value = findAtPath(parent, path);
  if (value === null) throw new UblError('missingElement', { element: path, lineNumber: parent.lineNumber });
  return value;
}

function findValue<Value>(parent: Element, path: string, schema: z.ZodType<Value>): Value | null {
  const text = findText(parent, path);
  if (text === null) return null;
  const result = schema.safeParse(text);
  if (result.success) return result.data;
  const lineNumber = findElements(parent, path)[0]?.lineNumber;
  throw new UblError('invalidValue', { element: path, value: text.slice(0, MAX_VALUE_LENGTH), lineNumber });
}
