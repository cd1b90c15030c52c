import { normalizeDigits } from '@retail/common/text';
import Big from 'big.js';
import { z } from 'zod';
import { appendCheckDigit, hasValidCheckDigit, normalizeBarcode } from '../../domain';

/** The number of digits of an EAN-13 before its check digit. */
const DATA_LENGTH = 12;

/** An EAN-13 of prefix, item code, unused digits (such as a price check digit), value and check digit. */
export const scaleLabelLayoutSchema = z
  .object({
    isEnabled: z.boolean().default(false),
    prefix: z
      .string()
      .trim()
      .overwrite(normalizeDigits)
      .regex(/^\d{1,3}$/, 'invalidScalePrefix')
      .default('21'),
    itemCodeLength: z.int().min(3).max(6).default(5),
    valueType: z.enum(['weight', 'price']).default('weight'),
    valueLength: z.int().min(4).max(7).default(5),
    valueDecimals: z.int().min(0).max(3).default(3),
  })
  .refine(({ prefix, itemCodeLength, valueLength }) => prefix.length + itemCodeLength + valueLength <= DATA_LENGTH, {
    error: 'scaleLayoutTooLong',
    path: ['valueLength'],
  });
export type ScaleLabelLayout = z.output<typeof scaleLabelLayoutSchema>;

export interface ScaleLabel {
  itemCode: string;
  /** A weight in the item's unit, or a price in major units of the base currency. */
  value: string;
}

export function parseScaleLabel(text: string, layout: ScaleLabelLayout): ScaleLabel | null {
  const { prefix, itemCodeLength, valueLength, valueDecimals } = layout;
  const barcode = normalizeBarcode(text);
  if (!/^\d{12,13}$/.test(barcode) || !hasValidCheckDigit(barcode)) return null;
  // Scanners report an EAN-13 that starts with 0 as a UPC-A of 12 digits.
  const digits = barcode.slice(0, -1).padStart(DATA_LENGTH, '0');
  if (!digits.startsWith(prefix)) return null;
  return {
    itemCode: digits.slice(prefix.length, prefix.length + itemCodeLength),
    value: new Big(digits.slice(-valueLength)).div(10 ** valueDecimals).toFixed(),
  };
}

/** Builds the barcode that this layout gives for the item code 123 and the value digits 1250. */
export function buildExampleScaleLabel({ prefix, itemCodeLength }: ScaleLabelLayout): string {
  const itemDigits = prefix + '123'.padStart(itemCodeLength, '0');
  return appendCheckDigit(itemDigits + '1250'.padStart(DATA_LENGTH - itemDigits.length, '0'));
}
