import { normalizeSearchText } from '@retail/common/text';
import { z } from 'zod';
import { allowBlank, optionalTextField, parseWrittenDate, type IsoDate } from '../values';
import { normalizeLotNumber } from './batch';

/** A label that precedes the date on a pack, such as `EXP.` or `Exp date:`. */
const EXPIRY_LABEL = /^(exp(iry)?\.?( date)?|e|bb)[.: ]+|^exp/;

/**
 * Forms that are ambiguous in another date, each with its replacement for `parseWrittenDate`. Six digits in another
 * order are refused, since `280630` is both 30 June 2028 and 28 June 2030.
 */
const PACK_FORMS: [pattern: RegExp, replacement: string][] = [
  [/^(\d\d)(\d\d|20\d\d)$/, '$1/$2'], // 0628, 062028
  [/^(20\d\d)(\d\d)$/, '$1/$2'], // 202806
  [/^(\d\d)(0\d|1[0-2])(20\d\d)$/, '$1/$2/$3'], // 30062028
  [/^(\D+?)[/. ]*(1[3-9]|[2-9]\d)$/, '$1-$2'], // JUN 28
];

/** Parses an expiry as packs print it. A month gives its last day, and a day comes before its month where it can. */
export function parseExpiryText(text: string): IsoDate | null {
  const dateText = normalizeSearchText(text).replace(EXPIRY_LABEL, '');
  for (const candidate of [dateText, ...PACK_FORMS.map((form) => dateText.replace(...form))]) {
    const date = parseWrittenDate(candidate, 'dayFirst') ?? parseWrittenDate(candidate, 'monthFirst');
    if (date) return date;
  }
  return null;
}

export const lotNumberField = optionalTextField.transform(normalizeLotNumber);

/** A blank expiry parses to null. */
export const expiryDateField = allowBlank(
  z.string().transform((text, context) => {
    const date = parseExpiryText(text);
    if (date !== null) return date;
    context.issues.push({ code: 'custom', message: 'invalidExpiryDate', input: text });
    return z.NEVER;
  }),
);
