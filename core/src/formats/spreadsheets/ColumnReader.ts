import Big from 'big.js';
import { compact, memoize, uniq } from 'es-toolkit';
import { BusinessRuleError, type IsoDate } from '../../domain';
import { parseDateReadings } from './dates';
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

type Readings = Partial<Record<Convention, string | null>>;

export interface NumberValue {
  /** A signed decimal. */
  value: string;
  /** The currency that the cell or its header names. */
  currency: string | null;
  unit: string | null;
}

function listValidConventions(readings: Readings): Convention[] {
  return (Object.keys(readings) as Convention[]).filter((convention) => readings[convention] !== null);
}

/** Reads the numbers or dates of one column. A cell that is valid in one convention only is evidence for it. */
export class ColumnReader {
  private readonly parseNumberText = memoize(parseNumberText);
  private readonly parseDateReadings = memoize(parseDateReadings);
  private readonly evidence = new Set<Convention>();
  private readonly headerCurrency: string | null;

  constructor(
    header: string,
    private readonly answers: readonly Convention[],
  ) {
    this.headerCurrency = findHeaderCurrency(header);
  }

  addNumberEvidence(cell: Cell | null): void {
    if (cell?.type === 'text') this.addEvidence(this.parseNumberText(cell.text)?.readings ?? {});
  }

  addDateEvidence(cell: Cell | null): void {
    if (cell?.type === 'text') this.addEvidence(this.parseDateReadings(cell.text));
  }

  parseNumber(cell: Cell): NumberValue {
    if (cell.type === 'number')
      return { value: new Big(cell.text).toFixed(), currency: this.headerCurrency, unit: null };
    const number = this.parseNumberText(cell.text);
    if (!number || listValidConventions(number.readings).length === 0) throw new BusinessRuleError('cellNotNumber');
    const value = this.chooseReading(number.readings, 'cellNumberAmbiguous');
    return { value, currency: number.currency ?? this.headerCurrency, unit: number.unit };
  }

  parseDate(cell: Cell): IsoDate {
    const readings = this.parseDateReadings(cell.text);
    if (listValidConventions(readings).length === 0) throw new BusinessRuleError('cellNotDate');
    return this.chooseReading(readings, 'cellDateAmbiguous');
  }

  private addEvidence(readings: Readings): void {
    const [convention, otherConvention] = listValidConventions(readings);
    if (convention && !otherConvention) this.evidence.add(convention);
  }

  /** The error has each reading as a parameter, so that the user can be asked to choose one. */
  private chooseReading(readings: Readings, errorCode: 'cellNumberAmbiguous' | 'cellDateAmbiguous'): string {
    const [firstValue, secondValue] = uniq(compact(Object.values(readings)));
    if (firstValue && !secondValue) return firstValue;
    const conventions = this.evidence.size === 1 ? [...this.evidence] : this.answers;
    const [value] = compact(conventions.map((convention) => readings[convention]));
    if (!value) throw new BusinessRuleError(errorCode, readings as Record<string, string>);
    return value;
  }
}
