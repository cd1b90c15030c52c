import { BusinessRuleError, type ErrorCode, type ErrorParameters, type IsoDate } from '../../domain';
import { parseChoice } from './cellValues';
import type { ColumnReader, DateField, NumberField, NumberValue } from './ColumnReader';
import type { Choice, Field } from './fields';
import { findFieldElement } from './headers';
import type { Cell } from './sheet';
import type { RowError, TableLayout, TableRow } from './table';

const MAX_QUOTED_LENGTH = 40;
/** The placeholders that other programs export for an empty cell. */
const BLANK_MARKER = /^([-–—]+|null|none|لا يوجد|بدون|0000-00-00)$/i;
const FREE_TEXT_FIELDS: readonly Field[] = ['name', 'group', 'unit', 'lotNumber', 'address', 'note'];

/** Reads the fields of one row. A blank or invalid cell gives null, and an invalid one is added to `errors`. */
export class RowReader {
  readonly errors: RowError[] = [];

  constructor(
    private readonly tableRow: TableRow,
    private readonly layout: TableLayout,
    private readonly getColumnReader: (field: Field) => ColumnReader,
  ) {}

  addError(field: Field | null, code: ErrorCode, parameters: ErrorParameters = {}): void {
    if (this.errors.some((error) => error.field === field)) return;
    const value = (field && this.findCell(field)?.text.slice(0, MAX_QUOTED_LENGTH)) ?? '';
    this.errors.push({ row: this.tableRow.row, field, code, parameters: { value, ...parameters } });
  }

  readValue<Value>(field: Field, parseCell: (cell: Cell) => Value): Value | null {
    const cell = this.findCell(field);
    if (!cell || (BLANK_MARKER.test(cell.text) && !FREE_TEXT_FIELDS.includes(field))) return null;
    try {
      if (cell.type === 'error') throw new BusinessRuleError('cellHasNoValue');
      return parseCell(cell);
    } catch (error) {
      if (!(error instanceof BusinessRuleError)) throw error;
      this.addError(field, error.code, error.parameters);
      return null;
    }
  }

  readSignedNumber(field: NumberField): NumberValue | null {
    // The lower cells of a vertical merge are ignored, or a quantity or balance would be counted for each row.
    return this.readValue(field, (cell) => (cell.isMergeCopy ? null : this.getColumnReader(field).parseNumber(cell)));
  }

  readNumber(field: NumberField): NumberValue | null {
    const number = this.readSignedNumber(field);
    if (!number?.value.startsWith('-')) return number;
    this.addError(field, 'cellNegative');
    return null;
  }

  readDate(field: DateField): IsoDate | null {
    return this.readValue(field, (cell) => this.getColumnReader(field).parseDate(cell));
  }

  readExpiryDate(): IsoDate | null {
    return this.readValue('expiryDate', (cell) => this.getColumnReader('expiryDate').parseExpiryDate(cell));
  }

  readChoice<Value extends Choice>(field: Field, choices: readonly Value[]): Value | null {
    return this.readValue(field, (cell) => parseChoice(cell, choices));
  }

  readBoolean(field: Field): boolean | null {
    const choice = this.readChoice(field, ['yes', 'no']);
    return choice && choice === 'yes';
  }

  /** Returns the first non-blank value of `valueByField`, and adds `errorCode` for each field whose value differs. */
  requireEqualValues(
    errorCode: 'cellUnitDiffers' | 'cellCurrencyDiffers',
    valueByField: Partial<Record<Field, string | null>>,
    getKey = (value: string): string => value,
  ): string | null {
    let expected: string | null = null;
    for (const [field, value] of Object.entries(valueByField)) {
      if (!value) continue;
      if (expected === null) expected = value;
      else if (getKey(value) !== getKey(expected)) this.addError(field as Field, errorCode, { value, expected });
    }
    return expected;
  }

  private findCell(field: Field): Cell | null {
    return findFieldElement(this.tableRow.cells, this.layout.mapping, field);
  }
}
