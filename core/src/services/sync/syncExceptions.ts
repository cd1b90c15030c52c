import { sumBy } from 'es-toolkit';
import { sql } from 'kysely';
import { toSqlList, type Db } from '../../database';
import { DEBT_INVOICE_TYPES, getLineThousandths, type IsoDate } from '../../domain';
import { getChequeOutcomeKey } from '../../domain/cheques';
import { listEffectiveReturns } from '../invoices';
import { defineQuery, findDocument, listMasterRecords } from '../framework';
import { countUnreviewedConflicts } from './conflictLog';
import { listDeadLetters } from './deadLetters';
import { listFlaggedDocumentIds } from './flaggedDocuments';

/** Further exceptions of a type appear as the listed ones are fixed. */
const MAX_COUNT_PER_TYPE = 100;

interface ItemSubject {
  itemId: string;
  itemName: string;
}

interface DocumentSubject {
  documentId: string;
  number: string | null;
}

interface ExceptionFields {
  negativeBatch: ItemSubject & { warehouseId: string; lotNumber: string; quantityThousandths: number };
  duplicateBarcode: ItemSubject & { otherItemName: string };
  excessReturn: DocumentSubject & { lastReturnId: string };
  excessPayment: DocumentSubject & { partyId: string; currency: string; amount: number };
  chequeOutcome: DocumentSubject & { effectiveId: string; effectiveNumber: string | null };
  closedPeriod: DocumentSubject & { businessDate: IsoDate };
  deadLetter: { number: string | null; receivedAt: number };
}

type ExceptionOf<Type extends keyof ExceptionFields> = { type: Type } & ExceptionFields[Type];
export type SyncException = { [Type in keyof ExceptionFields]: ExceptionOf<Type> }[keyof ExceptionFields];

async function listNegativeBatches(db: Db): Promise<SyncException[]> {
  const { rows } = await sql<ExceptionOf<'negativeBatch'>>`
    SELECT 'negativeBatch' AS type, itemId, name AS itemName, warehouseId, lotNumber, quantityThousandths
    FROM batch_balances CROSS JOIN items ON items.id = itemId
    WHERE quantityThousandths < 0 LIMIT ${sql.lit(MAX_COUNT_PER_TYPE)}`.execute(db);
  return rows;
}

/** The subject is the newer item, since IDs sort by creation time. */
async function listDuplicateBarcodes(db: Db): Promise<SyncException[]> {
  const { rows } = await sql<ExceptionOf<'duplicateBarcode'>>`
    SELECT DISTINCT 'duplicateBarcode' AS type, newer.id AS itemId, newer.name AS itemName, older.name AS otherItemName
    FROM (SELECT min(itemId) AS olderId, max(itemId) AS newerId FROM item_barcodes GROUP BY barcodeKey HAVING count(*) > 1)
    CROSS JOIN items AS older ON older.id = olderId CROSS JOIN items AS newer ON newer.id = newerId
    LIMIT ${sql.lit(MAX_COUNT_PER_TYPE)}`.execute(db);
  return rows;
}

async function listExcessReturns(db: Db): Promise<SyncException[]> {
  const exceptions: SyncException[] = [];
  for (const documentId of await listFlaggedDocumentIds(db, 'returnedOnSeveralDevices')) {
    const invoice = (await findDocument(db, documentId, DEBT_INVOICE_TYPES))?.document;
    if (!invoice) continue;
    const returns = (await listEffectiveReturns(db, invoice)).sort((a, b) => b.hlc - a.hlc);
    const returnLines = returns.flatMap(({ lines }) => lines);
    const isExceeded = invoice.lines.some((line, index) => {
      const matchingLines = returnLines.filter(({ sourceLineIndex }) => sourceLineIndex === index);
      return sumBy(matchingLines, getLineThousandths) > getLineThousandths(line);
    });
    if (isExceeded && returns[0])
      exceptions.push({ type: 'excessReturn', documentId, number: invoice.number, lastReturnId: returns[0].id });
  }
  return exceptions;
}

async function listExcessPayments(db: Db): Promise<SyncException[]> {
  const { rows } = await sql<ExceptionOf<'excessPayment'>>`
    SELECT 'excessPayment' AS type, documentId, number, open_items.partyId, open_items.currency, abs(amount) AS amount
    FROM open_items CROSS JOIN documents ON documents.id = documentId
    WHERE iif(account = 'receivable', amount < 0, amount > 0)
      AND documents.type IN (${sql.join(DEBT_INVOICE_TYPES)})
    LIMIT ${sql.lit(MAX_COUNT_PER_TYPE)}`.execute(db);
  return rows;
}

/** The subject is a clearance, bounce or endorsement that has no effect because a different outcome was earlier. */
async function listConflictingChequeOutcomes(db: Db): Promise<SyncException[]> {
  const { rows } = await sql<ExceptionOf<'chequeOutcome'>>`
    SELECT 'chequeOutcome' AS type, later.id AS documentId, later.number,
      earlier.id AS effectiveId, earlier.number AS effectiveNumber
    FROM (
      SELECT deduplicationKey FROM documents INDEXED BY documents_by_deduplication_key
      WHERE deduplicationKey BETWEEN ${getChequeOutcomeKey('')} AND ${getChequeOutcomeKey('\u{10FFFF}')}
      GROUP BY deduplicationKey HAVING count(*) > 1
    ) CROSS JOIN documents AS later USING (deduplicationKey) CROSS JOIN documents AS earlier USING (deduplicationKey)
    WHERE later.status = 'duplicate' AND earlier.status = 'effective'
      AND (later.type, later.partyId) <> (earlier.type, earlier.partyId)
    LIMIT ${sql.lit(MAX_COUNT_PER_TYPE)}`.execute(db);
  return rows;
}

async function listClosedPeriodDocuments(db: Db): Promise<SyncException[]> {
  const { rows } = await sql<ExceptionOf<'closedPeriod'>>`
    SELECT 'closedPeriod' AS type, id AS documentId, number, businessDate FROM documents
    WHERE id IN ${toSqlList(await listFlaggedDocumentIds(db, 'closedPeriod'))} AND status = 'effective'
    LIMIT ${sql.lit(MAX_COUNT_PER_TYPE)}`.execute(db);
  return rows;
}

async function listUnreadableDocuments(db: Db): Promise<SyncException[]> {
  return (await listDeadLetters(db)).map(({ document: { number }, receivedAt }) => ({
    type: 'deadLetter',
    number: typeof number === 'string' ? number : null,
    receivedAt,
  }));
}

const EXCEPTION_SOURCES = [
  listUnreadableDocuments,
  listExcessReturns,
  listExcessPayments,
  listConflictingChequeOutcomes,
  listClosedPeriodDocuments,
  listDuplicateBarcodes,
  listNegativeBatches,
];

async function loadExceptions(db: Db): Promise<SyncException[]> {
  return (await Promise.all(EXCEPTION_SOURCES.map((listExceptions) => listExceptions(db)))).flat();
}

/** What offline devices could not prevent. An exception leaves the list when its cause is fixed. */
export const listSyncExceptions = defineQuery({ permission: 'sync.manage', run: ({ db }) => loadExceptions(db) });

/** What awaits the owner's review. A shop with one device has nothing, since a manager approved any overselling. */
export const countSyncReviews = defineQuery({
  permission: 'sync.manage',
  async run({ db }): Promise<{ exceptionCount: number; conflictCount: number }> {
    if ((await listMasterRecords(db, 'device')).length < 2) return { exceptionCount: 0, conflictCount: 0 };
    return { exceptionCount: (await loadExceptions(db)).length, conflictCount: await countUnreviewedConflicts(db) };
  },
});
