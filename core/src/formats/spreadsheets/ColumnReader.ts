import Big from 'big.js';
import { compact, memoize, once, uniq } from 'es-toolkit';
import { BusinessRuleError, type IsoDate } from '../../domain';
import { parseDateReadings } from './dates';
import { findHeaderCurrency } from './headers';
import { parseNumberText } from './numbers';
import type { Cell } from './sheet';
import type { Convention } from './table';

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
  private readonly getNumberEvidence = once(() =>
    this.collectEvidence((text) => this.parseNumberText(text)?.readings ?? {}),
  );
  private readonly getDateEvidence = once(() => this.collectEvidence(this.parseDateReadings));
  private readonly headerCurrency: string | null;

  constructor(
    header: string,
    private readonly cells: readonly Cell[],
    private readonly answers: readonly Convention[],
  ) {
    this.headerCurrency = findHeaderCurrency(header);
  }

  parseNumber(cell: Cell): NumberValue {
    if (cell.type === 'number')
      return { value: new Big(cell.text).toFixed(), currency: this.headerCurrency, unit: null };
    const number = this.parseNumberText(cell.text);
    if (!number || listValidConventions(number.readings).length === 0) throw new BusinessRuleError('cellNotNumber');
    const value = this.chooseReading(number.readings, this.getNumberEvidence, 'cellNumberAmbiguous');
    return { value, currency: number.currency ?? this.headerCurrency, unit: number.unit };
  }

  parseDate(cell: Cell): IsoDate {
    const readings = this.parseDateReadings(cell.text);
    if (listValidConventions(readings).length === 0) throw new BusinessRuleError('cellNotDate');
    return this.chooseReading(readings, this.getDateEvidence, 'cellDateAmbiguous');
  }

  private collectEvidence(parseReadings: (text: string) => Readings): Convention[] {
    const conventionsByCell = this.cells
      .filter((cell) => cell.type === 'text')
      .map((cell) => listValidConventions(parseReadings(cell.text)));
    return uniq(conventionsByCell.filter((conventions) => conventions.length === 1).flat());
  }

  /** The error has each reading as a parameter, so that the user can be asked to choose one. */
  private chooseReading(
    readings: Readings,
    getEvidence: () => Convention[],
    errorCode: 'cellNumberAmbiguous' | 'cellDateAmbiguous',
  ): string {
    const [firstValue, secondValue] = uniq(compact(Object.values(readings)));
    if (firstValue && !secondValue) return firstValue;
    const conventions = getEvidence().length === 1 ? getEvidence() : this.answers;
    const [value] = compact(conventions.map((convention) => readings[convention]));
    if (!value) throw new BusinessRuleError(errorCode, readings as Record<string, string>);
    return value;
  }
}
