import { omit } from 'es-toolkit';
import { sql } from 'kysely';
import { PROJECTION_TABLE_NAMES, type Db } from '../../src/database';
import { BUSINESS_DOCUMENT_TYPES } from '../../src/domain';

/** These have a row for each document, whatever its status. `documents` is compared through its effective rows. */
const DOCUMENT_LOG_TABLES = [
  'documents',
  'document_cheques',
  'expense_entries',
  'audit_events',
  'document_companions',
  'correction_documents',
  'document_subjects',
  'shared_subjects',
  'high_water_marks',
  'used_currencies',
];
/** How a document stated a stock move, which depends on the item's units at the time. Its results are compared. */
const STATED_COLUMNS = ['details', 'costValue', 'costThousandths'];
type TableRow = Record<string, unknown>;
const BUSINESS_TYPES: readonly string[] = BUSINESS_DOCUMENT_TYPES;

function isFigure(tableName: string, row: TableRow): boolean {
  // A `countAdjustment` changes no stock itself, and its ID sorts it before or after its count.
  if (tableName === 'stock_moves') return row['kind'] !== 'countAdjustment';
  return tableName !== 'daily_document_totals' || BUSINESS_TYPES.includes(String(row['type']));
}

/** Every figure of the books, as text. A document's ID is replaced by its type and position, which its versions share. */
export async function readFigures(db: Db) {
  const documents = await db.selectFrom('documents').selectAll().execute();
  const nameById = new Map(documents.map(({ id, type, hlc }) => [id, `${type}@${hlc}`]));
  const toText = (row: object) => JSON.stringify(row).replace(/[\da-f-]{36}/g, (id) => nameById.get(id) ?? id);

  const effectiveDocuments = documents
    .filter(({ type, status }) => status === 'effective' && BUSINESS_TYPES.includes(type))
    .map((row) => toText(omit(row, ['number', 'postedAt', 'deviceId', 'deduplicationKey'])));
  const figures: Record<string, string[]> = { documents: effectiveDocuments.sort() };
  for (const tableName of PROJECTION_TABLE_NAMES.filter((name) => !DOCUMENT_LOG_TABLES.includes(name))) {
    const { rows } = await sql<TableRow>`SELECT * FROM ${sql.table(tableName)}`.execute(db);
    figures[tableName] = rows
      .filter((row) => isFigure(tableName, row))
      .map((row) => toText(omit(row, STATED_COLUMNS)))
      .sort();
  }
  return figures;
}
