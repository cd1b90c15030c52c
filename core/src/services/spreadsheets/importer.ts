import type { Language } from '@retail/common/api';
import {
  BusinessRuleError,
  type Currency,
  type ErrorCode,
  type ErrorParameters,
  type Item,
  type Party,
} from '../../domain';
import type { Field, RecordRow, RowError, RowGroup } from '../../formats/spreadsheets';
import type { CommandContext, ServiceContext } from '../framework';

export type ImportedKind = 'item' | 'party';
export type ImportedRecord<Kind extends ImportedKind> = { item: Item; party: Party }[Kind];

/** The rows of one record, and the ID that the record has or will have. */
export interface ImportEntry<Row> {
  id: string;
  rows: RowGroup<Row>['rows'];
}

/** Why a record is imported without its opening stock or balance. */
export const IMPORT_NOTICES = ['costMissing', 'stockHasHistory', 'balanceHasHistory', 'openingNotPermitted'] as const;
export type ImportNotice = (typeof IMPORT_NOTICES)[number];

/** One record's entry in the import preview. */
export interface ChangeSummary {
  row: number;
  name: string;
  action: 'create' | 'update' | 'none';
  previousName: string | null;
  changedFields: Field[];
  notice: ImportNotice | null;
  price?: { value: string; currency: string };
  openingStock?: { quantityThousandths: number; unitName: string };
  /** Positive when the party owes the shop. */
  openingBalances?: { amount: number; currency: string }[];
}

export interface PreparedBatch<Row, Change> {
  /** Throws `RowRefusal`. */
  buildChange: (entry: ImportEntry<Row>) => Change;
  writeChanges: (context: CommandContext, changes: Change[]) => Promise<void>;
}

/** The steps of an import that are specific to items or to parties. */
export interface Importer<Row, Kind extends ImportedKind, Change extends { summary: ChangeSummary }> {
  recordKind: Kind;
  /** The values that identify a record besides its ID and name: an item's barcodes, or a party's phone. */
  listKeys: (record: ImportedRecord<Kind>) => string[];
  /** For a `record` that matches `rows` only by name: true if both have keys, so they may be different records. */
  hasConflictingKeys: (record: ImportedRecord<Kind>, rows: readonly Row[]) => boolean;
  prepareBatch: (
    context: ServiceContext,
    entries: readonly ImportEntry<Row>[],
    language: Language,
  ) => Promise<PreparedBatch<Row, Change>>;
}

export class RowRefusal extends Error {
  override name = 'RowRefusal';
  readonly rowError: RowError;

  constructor({ row }: RecordRow, field: Field, code: ErrorCode, parameters: ErrorParameters = {}) {
    super(`Row refused: row=${row}, field=${field}, code=${code}`);
    this.rowError = { row, field, code, parameters };
  }
}

/** Runs `applyRule`, and converts its `BusinessRuleError` to a `RowRefusal` at the cell `field` of `row`. */
export function checkCell<Result>(row: RecordRow, field: Field, applyRule: () => Result): Result {
  try {
    return applyRule();
  } catch (error) {
    throw error instanceof BusinessRuleError ? new RowRefusal(row, field, error.code, error.parameters) : error;
  }
}

/** Maps `values` with `convert`. A value for which it throws `RowRefusal` adds to `errors` instead of `results`. */
export function mapAcceptedRows<Value, Result>(
  values: readonly Value[],
  convert: (value: Value) => Result,
): { results: Result[]; errors: RowError[] } {
  const results: Result[] = [];
  const errors: RowError[] = [];
  for (const value of values) {
    try {
      results.push(convert(value));
    } catch (error) {
      if (!(error instanceof RowRefusal)) throw error;
      errors.push(error.rowError);
    }
  }
  return { results, errors };
}

export function findFirstValue<Row, Key extends keyof Row>(
  rows: readonly Row[],
  key: Key,
): NonNullable<Row[Key]> | undefined {
  return rows.find((row) => row[key] !== null)?.[key] ?? undefined;
}

export function getRowCurrency(currencies: readonly Currency[], code: string, row: RecordRow): Currency {
  const currency = currencies.find(({ id }) => id === code);
  if (!currency) throw new RowRefusal(row, 'currency', 'rowCurrencyMissing', { value: code });
  return currency;
}

export function summarizeChange(
  { rows }: ImportEntry<RecordRow>,
  previous: { name: string } | undefined,
  changedFields: Field[],
): Omit<ChangeSummary, 'notice'> {
  const { row, name } = rows[0];
  if (!previous) return { row, name, action: 'create', previousName: null, changedFields: [] };
  const previousName = changedFields.includes('name') ? previous.name : null;
  return { row, name, action: changedFields.length > 0 ? 'update' : 'none', previousName, changedFields };
}
