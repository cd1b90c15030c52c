import { normalizeSearchText } from '@retail/common/text';
import { compact, mapValues, uniqBy } from 'es-toolkit';
import { BusinessRuleError, getBarcodeKey, normalizeBarcode } from '../../domain';
import { extractItemBarcode } from '../barcodes';
import { getTranslator, listTranslators } from '../i18n';
import { findCurrencyCode, isCurrencyName } from './currencyNames';
import type { Choice } from './fields';
import { SIGNIFICANT_DIGIT_COUNT } from './numberCells';
import type { Cell } from './sheet';

export const BARCODE_SEPARATOR = ' | ';
const MAX_TEXT_LENGTH = 200;
const MAX_NOTE_LENGTH = 1000;
const MAX_BARCODE_LENGTH = 100;
/** Excludes the zero-width joiner and non-joiner, which Kurdish words and emoji need. */
const DIRECTION_MARKS = /[\u061C\u200B\u200E\u200F\u202A-\u202E\u2066-\u2069\uFEFF]/g;
/** Saving in a code page without Arabic turns each letter into `?`, and a failed decoding into U+FFFD. */
const REPLACED_LETTERS = /\uFFFD|(^|\s)\?{3,}/;
/** Arabic in UTF-8, decoded as Windows-1256: each letter becomes ط or ظ and a symbol. */
const MISDECODED_LETTERS = /([طظ][^ -~ء-٩]){2}/;
const EXPONENT_NOTATION = /^\d([.,٫]\d+e\+?|e\+)\d+$/i;

const CHOICE_SYNONYMS: Record<Choice, string> = {
  yes: 'y,true,1,active,صح,فعال,نشط',
  no: 'n,false,0,inactive,كلا,خطأ,غير فعال,غير نشط,موقوف',
  standard: 'taxable,s,خاضع للضريبة,أساسية',
  zeroRated: 'zero,zero rated,z,صفري,صفرية',
  exempt: 'e,معفي,معفاة',
  customer: 'customers,client,عميل,عملاء,زبائن',
  supplier: 'suppliers,vendor,مجهز,موردون,موردين',
  both: 'customer and supplier,كلاهما,عميل ومورد',
  retail: 'تجزئة,مفرق,قطاعي',
  wholesale: 'الجملة',
};

const KEYS_BY_CHOICE = mapValues(CHOICE_SYNONYMS, (synonyms, choice) =>
  [...listTranslators('spreadsheetText').map((t) => t(`choices.${choice}`)), ...synonyms.split(',')].map(
    normalizeSearchText,
  ),
);

/** Refuses text that is misdecoded, as all Arabic text is in a UTF-8 file that has one invalid byte. */
export function checkDecoding(text: string): void {
  if (MISDECODED_LETTERS.test(text)) throw new BusinessRuleError('spreadsheetMisdecoded');
}

function checkText(text: string, limit: number): string {
  if (text.length > limit) throw new BusinessRuleError('cellTooLong', { limit });
  if (REPLACED_LETTERS.test(text)) throw new BusinessRuleError('cellTextDamaged');
  checkDecoding(text);
  return text;
}

/** Puts text on one line, without invisible characters. */
export function cleanText(text: string): string {
  return text
    .replace(DIRECTION_MARKS, '')
    .replace(/[\p{Cc}\u00A0\u202F]+/gu, ' ')
    .trim();
}

export function parseText(cell: Cell): string {
  return checkText(cleanText(cell.text), MAX_TEXT_LENGTH);
}

export function parseNote(cell: Cell): string {
  return checkText(cell.text.replace(/\r\n/g, '\n'), MAX_NOTE_LENGTH);
}

/** Reads digits that are not a quantity, such as a phone or a lot number, and refuses those that Excel has rounded. */
export function parseCode(cell: Cell): string {
  const code = normalizeBarcode(cleanText(cell.text)).replace(/^'(?=\d)/, '');
  const isRounded = cell.type === 'number' && code.replace(/^0+/, '').length > SIGNIFICANT_DIGIT_COUNT;
  if (isRounded || EXPONENT_NOTATION.test(code)) throw new BusinessRuleError('cellCodeDamaged');
  return checkText(code, MAX_TEXT_LENGTH);
}

/** Removes the number formatting from a barcode such as `6,281,000,000,113` or `6281000000113.0`. */
function removeNumberFormat(text: string): string {
  return /^(\d{1,3}(,\d{3}){2,}|\d{8,})([.,]0{1,2})?$/.test(text) ? text.replace(/[.,]0{1,2}$|,/g, '') : text;
}

export function parseBarcodes(cell: Cell): string[] {
  const texts = removeNumberFormat(normalizeBarcode(cell.text)).split(/ \| |\n|(?<=\d{8})\s*[,;|/،؛\s]\s*(?=\d{8})/);
  const barcodes = texts.map((text) => extractItemBarcode(checkText(parseCode({ ...cell, text }), MAX_BARCODE_LENGTH)));
  // Other programs export 0 for an item without a barcode.
  return uniqBy(compact(barcodes), getBarcodeKey).filter((barcode) => barcode !== '0');
}

/** Returns null for a name that several currencies share, such as "dinar". The importer then applies its default. */
export function parseCurrency(cell: Cell): string | null {
  if (isCurrencyName(cell.text)) return findCurrencyCode(cell.text);
  if (!/^[a-z]{3}$/i.test(cell.text)) throw new BusinessRuleError('cellCurrencyUnknown');
  return cell.text.toUpperCase();
}

export function parseChoice<Value extends Choice>(cell: Cell, choices: readonly Value[]): Value {
  const key = normalizeSearchText(cell.text);
  const choice = choices.find((candidate) => KEYS_BY_CHOICE[candidate].includes(key));
  if (choice) return choice;
  const t = getTranslator(/[a-z]/.test(key) ? 'en' : 'ar', 'spreadsheetText');
  const labels = choices.map((value: Choice) => t(`choices.${value}`));
  throw new BusinessRuleError('cellNotChoice', { choices: labels.join(' · ') });
}
