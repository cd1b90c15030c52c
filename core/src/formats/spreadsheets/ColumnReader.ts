import Big from 'big.js';
import { compact, memoize, uniq } from 'es-toolkit';
import { BusinessRuleError, parseExpiryText, type IsoDate } from '../../domain';
import { parseDateByOrder } from './dates';
import { findHeaderCurrency } from './headers';
import type { Field } from './fields';
import { parseNumberText } from './numbers';
import type { Cell } from './sheet';
import type { Convention } from './table';

export const NUMBER_FIELDS = [
  'unitFactor',
  'retailPrice',
  'wholesalePrice',
  'cost',
  'quantity',
  'minimumStock',
  'packFactor',
  'packRetailPrice',
  'packWholesalePrice',
  'debit',
  'credit',
  'balance',
  'creditLimit',
] as const satisfies Field[];
export const DATE_FIELDS = ['expiryDate', 'balanceDate', 'dueDate'] as const satisfies Field[];
export type NumberField = (typeof NUMBER_FIELDS)[number];
export type DateField = (typeof DATE_FIELDS)[number];

/** What a cell's text means under each convention. Null where the text is invalid under it. */
type Candidates = Partial<Record<Convention, string | null>>;

export interface NumberValue {
  /** A signed decimal. */
  value: string;
  /** The currency that the cell or its header names. */
  currency: string | null;
  unit: string | null;
}

function listValidConventions(candidates: Candidates): Convention[] {
  return (Object.keys(candidates) as Convention[]).filter((convention) => candidates[convention] !== null);
}

/**
 * Parses the numbers or dates of one column. An ambiguous cell, such as `1.250`, follows the convention that the
 * column's unambiguous cells share, or else `selectedConventions`, which the user chose.
 */
export class ColumnReader {
  private readonly parseNumberText = memoize(parseNumberText);
  private readonly parseDateByOrder = memoize(parseDateByOrder);
  private readonly detectedConventions = new Set<Convention>();
  private readonly headerCurrency: string | null;

  constructor(
    header: string,
    private readonly selectedConventions: readonly Convention[],
  ) {
    this.headerCurrency = findHeaderCurrency(header);
  }

  detectNumberConvention(cell: Cell | null): void {
    if (cell?.type === 'text') this.recordConvention(this.parseNumberText(cell.text)?.valueBySeparator ?? {});
  }

  detectDateConvention(cell: Cell | null): void {
    if (cell?.type === 'text') this.recordConvention(this.parseDateByOrder(cell.text));
  }

  parseNumber(cell: Cell): NumberValue {
    if (cell.type === 'number')
      return { value: new Big(cell.text).toFixed(), currency: this.headerCurrency, unit: null };
    const number = this.parseNumberText(cell.text);
    if (!number || listValidConventions(number.valueBySeparator).length === 0)
      throw new BusinessRuleError('cellNotNumber');
    const value = this.selectCandidate(number.valueBySeparator, 'cellNumberAmbiguous');
    return { value, currency: number.currency ?? this.headerCurrency, unit: number.unit };
  }

  parseDate(cell: Cell): IsoDate {
    const candidates = this.parseDateByOrder(cell.text);
    if (listValidConventions(candidates).length === 0) throw new BusinessRuleError('cellNotDate');
    return this.selectCandidate(candidates, 'cellDateAmbiguous');
  }

  /** Also accepts what only an expiry can mean, such as `JUN 28` for June 2028. */
  parseExpiryDate(cell: Cell): IsoDate {
    const isDate = listValidConventions(this.parseDateByOrder(cell.text)).length > 0;
    const packDate = isDate || cell.type === 'number' ? null : parseExpiryText(cell.text);
    return packDate ?? this.parseDate(cell);
  }

  private recordConvention(candidates: Candidates): void {
    const [convention, otherConvention] = listValidConventions(candidates);
    if (convention && !otherConvention) this.detectedConventions.add(convention);
  }

  /**
   * Throws `errorCode` if the cell stays ambiguous. Its parameters are `candidates`, which the UI offers as choices.
   */
  private selectCandidate(candidates: Candidates, errorCode: 'cellNumberAmbiguous' | 'cellDateAmbiguous'): string {
    const [firstValue, secondValue] = uniq(compact(Object.values(candidates)));
    if (firstValue && !secondValue) return firstValue;
    const conventions = this.detectedConventions.size === 1 ? [...this.detectedConventions] : this.selectedConventions;
    const [value] = compact(conventions.map((convention) => candidates[convention]));
    if (!value) throw new BusinessRuleError(errorCode, candidates as Record<string, string>);
    return value;
  }
}
