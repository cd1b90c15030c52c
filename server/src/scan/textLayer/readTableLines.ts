import { createScanLine, type ScanLine } from '@retail/common/api';
import { dropWhile } from 'es-toolkit';
import { BONUS_KEYWORDS, DISCOUNT_KEYWORDS, hasRole, type Column, type ColumnRole, type Table } from './columns';
import type { Row } from './geometry';
import { findConsistentAmounts, buildUnverifiedAmounts, type LineAmounts, type LineNumbers } from './lineAmounts';
import { readLineDetails } from './lineDetails';
import { readLineNames } from './lineNames';
import type { PrintedNumber } from './numbers';
import { groupTableEntries, listColumnCells, VALUE_ROLES, type TableEntry } from './tableEntries';
import { KeywordMatcher } from './KeywordMatcher';
import type { TextDocument } from './textDocument';

const RETURNS_HEADING_KEYWORDS = new KeywordMatcher(
  'returns|returned (?:items|goods)|مرتجع|مرتجعات|مردودات|(?:أصناف|مواد|بضاعة) مرتجعة',
);
const DEFAULT_QUANTITY: PrintedNumber = { value: 1, decimalCount: 0, isPercent: false, unit: null };
const ZERO: PrintedNumber = { ...DEFAULT_QUANTITY, value: 0 };

export interface TableLine {
  line: ScanLine;
  valueRows: Row[];
  /** True if a printed quantity and price give a printed amount. */
  isVerified: boolean;
  /** True for a negative line, and for one under a heading such as "Returns". */
  isReturned: boolean;
}

interface PricedEntry extends TableEntry {
  amounts: LineAmounts;
  isVerified: boolean;
}

export function readTableLines(document: TextDocument, table: Table): TableLine[] {
  const { columns } = table;
  const entries = listPricedEntries(document, table);
  const names = readLineNames(document, columns, entries);
  // The header row is skipped, since the wrapped last word of a column heading can look like a heading of returns.
  const returnRows = new Set(dropWhile(document.rows, (row) => row === table.rows[0] || !isReturnsHeading(row)));
  return entries.flatMap((entry, index) => {
    const name = names[index];
    const listValues = (role: ColumnRole): PrintedNumber[] => listNumbers(document, columns, entry, role);
    const isNegative = VALUE_ROLES.flatMap(listValues).some(({ value, isPercent }) => value < 0 && !isPercent);
    // `readTotals` reads a discount that is printed as a line.
    if (!name || (isNegative && (!entry.isVerified || DISCOUNT_KEYWORDS.matchesAnywhere(name)))) return [];
    const { unit, ...details } = readLineDetails(document, columns, entry);
    const bonusQty = Math.abs(listValues('bonus')[0]?.value ?? listValues('quantity')[0]?.bonus ?? 0) || null;
    const line = createScanLine({ name, ...entry.amounts, ...details, unit: unit ?? entry.amounts.unit, bonusQty });
    const isReturned = isNegative || entry.valueRows.some((row) => returnRows.has(row));
    return { line, valueRows: entry.valueRows, isVerified: entry.isVerified, isReturned };
  });
}

function isReturnsHeading({ cells }: Row): boolean {
  return cells.every(({ text }) => RETURNS_HEADING_KEYWORDS.matchesWhole(text.replace(':', '')));
}

/** Skips the entries after a total until the next one with `isVerified`, which follows a page or section subtotal. */
function listPricedEntries(document: TextDocument, table: Table): PricedEntry[] {
  const entries: PricedEntry[] = [];
  let hasEnded = false;
  for (const entry of groupTableEntries(document, table)) {
    const pricedEntry = readAmounts(document, table.columns, entry);
    if (entry.followsTotal) hasEnded = true;
    if (pricedEntry?.isVerified) hasEnded = false;
    if (pricedEntry && !hasEnded) entries.push(pricedEntry);
  }
  return entries;
}

function readAmounts(document: TextDocument, columns: Column[], entry: TableEntry): PricedEntry | null {
  const listValues = (role: ColumnRole): PrintedNumber[] =>
    listNumbers(document, columns, entry, role)
      .filter(({ isPercent }) => !isPercent)
      .map((number) => ({ ...number, value: Math.abs(number.value) }));
  const numbers: LineNumbers = {
    quantities: listValues('quantity').filter(({ value }) => value > 0),
    prices: listValues('price'),
    amounts: listValues('amount'),
    discounts: listNumbers(document, columns, entry, 'discount'),
    taxes: listNumbers(document, columns, entry, 'vat'),
  };
  const percentages = listNumbers(document, columns, entry, 'unknown').filter((number) => number.isPercent);
  const verifiedAmounts =
    findConsistentAmounts(numbers) ??
    findConsistentAmounts({ ...numbers, discounts: percentages }) ??
    findConsistentAmounts({ ...numbers, taxes: percentages });
  if (verifiedAmounts) return { ...entry, amounts: verifiedAmounts, isVerified: true };

  const freeAmounts =
    isFree(columns, entry, numbers) && buildUnverifiedAmounts({ ...numbers, prices: [ZERO], amounts: [ZERO] });
  if (freeAmounts) return { ...entry, amounts: freeAmounts, isVerified: false };

  const isIncomplete = (['price', 'amount'] as const).some(
    (role) => hasRole(columns, role) && listValues(role).length === 0,
  );
  if (isIncomplete) return null;
  const singleItem = { ...numbers, quantities: [DEFAULT_QUANTITY] };
  const hasQuantity = listNumbers(document, columns, entry, 'quantity').length > 0;
  const amounts =
    (hasQuantity ? null : findConsistentAmounts(singleItem)) ??
    buildUnverifiedAmounts(hasRole(columns, 'quantity') ? numbers : singleItem);
  return amounts && { ...entry, amounts, isVerified: false };
}

/** Free goods have an amount of zero, or a word in place of the price or the amount. */
function isFree(columns: Column[], entry: TableEntry, { amounts }: LineNumbers): boolean {
  if (amounts.length > 0) return amounts.every(({ value }) => value === 0);
  return columns
    .filter(({ role }) => role === 'price' || role === 'amount')
    .flatMap((column) => listColumnCells(entry.rows, columns, column))
    .some(({ text }) => BONUS_KEYWORDS.matchesAnywhere(text));
}

function listNumbers(
  { numbersByCell }: TextDocument,
  columns: Column[],
  entry: TableEntry,
  role: ColumnRole,
): PrintedNumber[] {
  return columns
    .filter((column) => column.role === role)
    .flatMap((column) => listColumnCells(entry.rows, columns, column))
    .flatMap((cell) => numbersByCell.get(cell) ?? []);
}
