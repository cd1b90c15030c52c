import { compact, range, uniqBy } from 'es-toolkit';
import { BONUS_KEYWORDS, hasRole, type Column, type ColumnRole } from './columns';
import type { Cell } from './geometry';
import {
  buildUnverifiedAmounts,
  findConsistentAmounts,
  findExactAmounts,
  type LineAmounts,
  type LineNumbers,
} from './lineAmounts';
import { listCorrections } from './listCorrections';
import type { PrintedNumber } from './numbers';
import { listRoleCells, type TableEntry } from './tableEntries';
import type { TextDocument } from './textDocument';

const DEFAULT_QUANTITY: PrintedNumber = { value: 1, decimalCount: 0, isPercent: false, unit: null };
const ZERO: PrintedNumber = { ...DEFAULT_QUANTITY, value: 0 };
const MAX_INFERRED_QUANTITY = 200;

export interface EntryAmounts {
  amounts: LineAmounts;
  /** True if a printed quantity and price give a printed amount. */
  isVerified: boolean;
  /** The columns in which the image reader's number was replaced or missing. */
  correctedRoles?: ColumnRole[];
  /** The less probable corrections, among which the printed total can choose. */
  otherAmounts?: LineAmounts[];
}

type NumberGetter = (cell: Cell) => PrintedNumber | undefined;
type CellsByRole = Record<'quantity' | 'price' | 'amount' | 'discount' | 'vat' | 'packSize' | 'unknown', Cell[]>;

/** Returns null if `entry` is not an item. */
export function readEntryAmounts(document: TextDocument, columns: Column[], entry: TableEntry): EntryAmounts | null {
  const listCells = (role: ColumnRole): Cell[] => listRoleCells(entry.rows, columns, role);
  const cells: CellsByRole = {
    quantity: listCells('quantity'),
    price: listCells('price'),
    amount: listCells('amount'),
    discount: listCells('discount'),
    vat: listCells('vat'),
    packSize: listCells('packSize'),
    unknown: listCells('unknown'),
  };
  const getNumber: NumberGetter = (cell) => document.numbersByCell.get(cell);
  const numbers = collectNumbers(cells, getNumber);
  const verifiedAmounts = verifyNumbers(cells, getNumber, findConsistentAmounts);
  if (verifiedAmounts)
    return { amounts: verifiedAmounts, isVerified: true, otherAmounts: restoreDecimalPoints(document, cells) };

  const freeAmounts = isFree(cells, numbers) && buildUnverifiedAmounts({ ...numbers, prices: [ZERO], amounts: [ZERO] });
  if (freeAmounts) return { amounts: freeAmounts, isVerified: false };

  const correctedAmounts =
    document.isRecognized && hasRole(columns, 'quantity') && correctMisreadNumbers(document, cells, numbers);
  if (correctedAmounts) return correctedAmounts;

  const isIncomplete =
    (hasRole(columns, 'price') && numbers.prices.length === 0) ||
    (hasRole(columns, 'amount') && numbers.amounts.length === 0);
  if (isIncomplete) return null;
  const singleItem = { ...numbers, quantities: [DEFAULT_QUANTITY] };
  const amounts =
    (cells.quantity.some(getNumber) ? null : findConsistentAmounts(singleItem)) ??
    buildUnverifiedAmounts(hasRole(columns, 'quantity') ? numbers : singleItem);
  return amounts && { amounts, isVerified: false };
}

function collectNumbers(cells: CellsByRole, getNumber: NumberGetter): LineNumbers {
  const listNumbers = (roleCells: Cell[]): PrintedNumber[] => roleCells.flatMap((cell) => getNumber(cell) ?? []);
  const listValues = (roleCells: Cell[]): PrintedNumber[] =>
    listNumbers(roleCells)
      .filter(({ isPercent }) => !isPercent)
      .map((number) => ({ ...number, value: Math.abs(number.value) }));
  const prices = listValues(cells.price);
  // The quantity can count cartons while the price is that of a piece.
  const packPrices = listValues(cells.packSize).flatMap((packSize) =>
    prices.map((price) => ({ ...price, value: price.value * packSize.value })),
  );
  return {
    quantities: listValues(cells.quantity).filter(({ value }) => value > 0),
    prices: [...prices, ...packPrices.filter(({ value }) => value > 0)],
    amounts: listValues(cells.amount),
    discounts: listNumbers(cells.discount),
    taxes: listNumbers(cells.vat),
  };
}

/** A percentage under an unknown heading is tried as a discount and as a tax. */
function verifyNumbers(
  cells: CellsByRole,
  getNumber: NumberGetter,
  findAmounts: (numbers: LineNumbers) => LineAmounts | null,
): LineAmounts | null {
  const numbers = collectNumbers(cells, getNumber);
  const percentages = cells.unknown.flatMap((cell) => getNumber(cell) ?? []).filter((number) => number.isPercent);
  return (
    findAmounts(numbers) ??
    findAmounts({ ...numbers, discounts: percentages }) ??
    findAmounts({ ...numbers, taxes: percentages })
  );
}

/** Returns the most probable reading of an image's numbers that adds up. */
function correctMisreadNumbers(document: TextDocument, cells: CellsByRole, numbers: LineNumbers): EntryAmounts | null {
  const roles = ['quantity', 'price', 'amount', 'discount', 'vat'] as const;
  const numberCells = roles.flatMap((role) => cells[role]);
  const corrections = listCorrections(numberCells, document.parseNumber).flatMap(({ numbersByCell }) => {
    const getNumber: NumberGetter = (cell) => numbersByCell.get(cell) ?? document.numbersByCell.get(cell);
    const amounts = verifyNumbers(cells, getNumber, findExactAmounts);
    if (!amounts?.unitPrice) return [];
    return { amounts, correctedRoles: roles.filter((role) => cells[role].some((cell) => numbersByCell.has(cell))) };
  });
  const [best, ...others] = uniqBy(corrections, ({ amounts }) => amounts.qty * amounts.unitPrice);
  if (best) return { ...best, isVerified: true, otherAmounts: others.map(({ amounts }) => amounts) };
  // A lone digit is what the detector misses most often.
  if (numbers.quantities.length > 0 || numbers.prices.every(({ value }) => value === 0)) return null;
  const quantities = range(1, MAX_INFERRED_QUANTITY + 1).map((value) => ({ ...DEFAULT_QUANTITY, value }));
  const amounts = findExactAmounts({ ...numbers, quantities });
  return amounts && { amounts, isVerified: false, correctedRoles: ['quantity'] };
}

/** 2 × 6.95 = 13.90 still adds up without both points. This lists that reading if other numbers have two decimals. */
function restoreDecimalPoints({ isRecognized, numbersByCell }: TextDocument, cells: CellsByRole): LineAmounts[] {
  const moneyCells = [...cells.price, ...cells.amount];
  const hasDecimals = (number?: PrintedNumber): boolean => number?.decimalCount === 2;
  if (!isRecognized || moneyCells.some((cell) => hasDecimals(numbersByCell.get(cell)))) return [];
  if (![...numbersByCell.values()].some(hasDecimals)) return [];
  const getNumber: NumberGetter = (cell) => {
    const number = numbersByCell.get(cell);
    return number && moneyCells.includes(cell) ? { ...number, value: number.value / 100, decimalCount: 2 } : number;
  };
  return compact([verifyNumbers(cells, getNumber, findExactAmounts)]);
}

/** Free goods have an amount of zero, or a word in place of the price or the amount. */
function isFree(cells: CellsByRole, { amounts }: LineNumbers): boolean {
  if (amounts.length > 0) return amounts.every(({ value }) => value === 0);
  return [...cells.price, ...cells.amount].some(({ text }) => BONUS_KEYWORDS.matchesAnywhere(text));
}
