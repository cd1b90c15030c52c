import { normalizeSearchText } from '@retail/common/text';
import { compact, memoize } from 'es-toolkit';
import { listTranslators } from '../i18n';
import { findCurrencyCode, isCurrencyName } from './currencyNames';
import { HEADER_SYNONYMS } from './headerSynonyms';
import type { Field, TableKind } from './fields';

/** The column index of each field. Null means that the field is not imported. */
export type ColumnMapping = Partial<Record<Field, number | null>>;

export const TABLE_KINDS: readonly TableKind[] = ['items', 'parties'];
const MAX_HEADER_LENGTH = 80;

/** Returns the element of `elements`, which are in column order, for the column that `mapping` assigns to `field`. */
export function findFieldElement<Element>(
  elements: readonly Element[],
  mapping: ColumnMapping,
  field: Field,
): Element | null {
  const columnIndex = mapping[field];
  return typeof columnIndex === 'number' ? (elements[columnIndex] ?? null) : null;
}

export function listFields(kind: TableKind): Field[] {
  return Object.keys(HEADER_SYNONYMS[kind]) as Field[];
}

function splitHeader(header: string): string[] {
  const words = normalizeSearchText(header.slice(0, MAX_HEADER_LENGTH)).split(/[^\p{L}\p{Sc}\d.%]+/u);
  return compact(words.map((word) => word.replace(/^ب?ال(?=..)/, '')));
}

/** Ignores case, spaces, punctuation, the Arabic article and a currency, as in `Retail_Price (USD)`. */
function getHeaderKey(header: string): string {
  return splitHeader(header)
    .filter((word) => !isCurrencyName(word))
    .join('')
    .replace(/\./g, '');
}

export function findHeaderCurrency(header: string): string | null {
  return splitHeader(header).map(findCurrencyCode).find(Boolean) ?? null;
}

function listSynonymKeys(synonyms: string): string[] {
  return compact(synonyms.split(',').map((synonym) => getHeaderKey(synonym.trim())));
}

export function isHeaderOneOf(header: string, synonyms: string): boolean {
  return listSynonymKeys(synonyms).includes(getHeaderKey(header));
}

const listFieldKeys = memoize((kind: TableKind) => {
  const translators = listTranslators('spreadsheetText');
  return listFields(kind).map((field) => ({
    field,
    keys: listSynonymKeys([...translators.map((t) => t(`fields.${field}`)), HEADER_SYNONYMS[kind][field]].join(',')),
  }));
});

export function recognizeHeaders(kind: TableKind, headers: readonly string[]): ColumnMapping {
  const headerKeys = headers.map(getHeaderKey);
  const mapping: ColumnMapping = {};
  for (const { field, keys } of listFieldKeys(kind)) {
    const matchedKey = keys.find((key) => headerKeys.includes(key));
    if (matchedKey) mapping[field] = headerKeys.indexOf(matchedKey);
  }
  return mapping;
}

export function countKnownHeaders(headers: readonly string[], kinds = TABLE_KINDS): number {
  return Math.max(...kinds.map((kind) => Object.keys(recognizeHeaders(kind, headers)).length));
}
