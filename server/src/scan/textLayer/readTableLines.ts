import { createScanLine, type ScanLine } from '@retail/common/api';
import { dropWhile, omit, uniq } from 'es-toolkit';
import { DISCOUNT_KEYWORDS, type Column, type ColumnRole, type Table } from './columns';
import type { Row } from './geometry';
import { KeywordMatcher } from './KeywordMatcher';
import { readLineDetails } from './lineDetails';
import { readLineNames } from './lineNames';
import type { PrintedNumber } from './numbers';
import { readEntryAmounts, type EntryAmounts } from './readEntryAmounts';
import { isTotalLabel } from './readTotals';
import { isDoubtful } from './recognition';
import { groupTableEntries, listRoleCells, VALUE_ROLES, type TableEntry } from './tableEntries';
import type { TextDocument } from './textDocument';

const RETURNS_HEADING_KEYWORDS = new KeywordMatcher(
  'returns|returned (?:items|goods)|مرتجع|مرتجعات|مردودات|(?:أصناف|مواد|بضاعة) مرتجعة',
);

const UNREAD_NAME = '?';

type DoubtfulField = NonNullable<ScanLine['doubtfulFields']>[number];

const ROLES_BY_FIELD: Record<DoubtfulField, ColumnRole[]> = {
  name: ['name', 'unknown'],
  qty: ['quantity'],
  unitPrice: ['price', 'discount'],
  lineTotal: ['amount'],
  barcode: ['barcode'],
  lotNo: ['lot', 'lotAndExpiry'],
  expiry: ['expiry', 'lotAndExpiry'],
};
const AMOUNT_FIELDS: DoubtfulField[] = ['qty', 'unitPrice', 'lineTotal'];

export interface TableLine extends Pick<TableEntry, 'rows' | 'valueRows'>, Omit<EntryAmounts, 'amounts'> {
  line: ScanLine;
  /** True for a negative line, and for one under a heading such as "Returns". */
  isReturned: boolean;
}

type PricedEntry = TableEntry & EntryAmounts;

export function readTableLines(document: TextDocument, table: Table): TableLine[] {
  const { columns } = table;
  const entries = listPricedEntries(document, table);
  const names = readLineNames(document, columns, entries);
  // The header row is skipped, since the wrapped last word of a column heading can look like a heading of returns.
  const returnRows = new Set(dropWhile(document.rows, (row) => row === table.rows[0] || !isReturnsHeading(row)));
  const listNumbers = ({ rows }: TableEntry, role: ColumnRole): PrintedNumber[] =>
    listRoleCells(rows, columns, role).flatMap((cell) => document.numbersByCell.get(cell) ?? []);
  const isNegative = (entry: TableEntry): boolean =>
    VALUE_ROLES.flatMap((role) => listNumbers(entry, role)).some(({ value, isPercent }) => value < 0 && !isPercent);
  const hasPurchases = !entries.every(isNegative);

  return entries.flatMap((entry, index) => {
    const { rows, valueRows, amounts, isVerified, correctedRoles } = entry;
    // The crop of a line that adds up shows the user the name that the image reader missed.
    const isCertainLine = document.isRecognized && isVerified && !correctedRoles && amounts.unitPrice > 0;
    const name = names[index] || (isCertainLine ? UNREAD_NAME : '');
    // `readTotals` reads a discount that is printed as a line below the purchases.
    const isDiscount = hasPurchases && isNegative(entry) && (!isVerified || DISCOUNT_KEYWORDS.matchesAnywhere(name));
    if (!name || isDiscount || isTotalLabel({ text: name })) return [];
    const { unit, ...details } = readLineDetails(document, columns, entry);
    const bonus = listNumbers(entry, 'bonus')[0]?.value ?? listNumbers(entry, 'quantity')[0]?.bonus ?? 0;
    const doubtfulFields = uniq([
      ...(name === UNREAD_NAME ? ['name' as const] : []),
      ...listDoubtfulFields(columns, entry),
    ]);
    const line = createScanLine({
      name,
      ...amounts,
      ...details,
      unit: unit ?? amounts.unit,
      bonusQty: Math.abs(bonus) || null,
      pageIndex: rows[0]?.pageIndex,
      ...(doubtfulFields.length > 0 && { doubtfulFields }),
    });
    const isReturned = isNegative(entry) || valueRows.some((row) => returnRows.has(row));
    return { ...omit(entry, ['amounts', 'followsTotal']), line, isReturned };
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
    const entryAmounts = readEntryAmounts(document, table.columns, entry);
    if (entry.followsTotal) hasEnded = true;
    if (entryAmounts?.isVerified && !entryAmounts.correctedRoles) hasEnded = false;
    if (entryAmounts && !hasEnded) entries.push({ ...entry, ...entryAmounts });
  }
  return entries;
}

/** Numbers that add up are doubtful only if they were corrected, whatever the recognizer's confidence. */
function listDoubtfulFields(
  columns: Column[],
  { rows, isVerified, correctedRoles = [] }: PricedEntry,
): DoubtfulField[] {
  return (Object.keys(ROLES_BY_FIELD) as DoubtfulField[]).filter((field) => {
    const roles = ROLES_BY_FIELD[field];
    if (roles.some((role) => correctedRoles.includes(role))) return true;
    const cells = roles.flatMap((role) => listRoleCells(rows, columns, role));
    return !(isVerified && AMOUNT_FIELDS.includes(field)) && cells.some(isDoubtful);
  });
}
