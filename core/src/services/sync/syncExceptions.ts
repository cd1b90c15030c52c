import { sumBy } from 'es-toolkit';
import { sql, type SqlBool } from 'kysely';
import { CREDIT_OPEN_ITEM_CONDITION, getPrefixEnd, toSqlList, type Db } from '../../database';
import { DEBT_INVOICE_TYPES, getLineThousandths, type IsoDate } from '../../domain';
import { getChequeOutcomeKey } from '../../domain/cheques';
import { listEffectiveReturns } from '../invoices';
import { defineQuery, findDocument, listMasterRecords } from '../framework';
import { restateDocument } from '../items';
import { countUnreviewedConflicts } from './conflictLog';
import { listDeadLetters } from './deadLetters';
import { listFlaggedDocumentIds } from './flaggedDocuments';

/** For each type of exception. Further ones appear as the listed ones are fixed. */
const EXCEPTION_LIMIT = sql.lit(100);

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

// Each `crossJoin` below fixes the join order: SQLite would otherwise start from the larger table on its right.

async function listNegativeBatches(db: Db): Promise<SyncException[]> {
  const rows = await db
    .selectFrom('batch_balances')
    .crossJoin('items')
    .select(['itemId', 'name as itemName', 'warehouseId', 'lotNumber', 'quantityThousandths'])
    .whereRef('items.id', '=', 'itemId')
    // A literal, as in the partial index `negative_batches`.
    .where('quantityThousandths', '<', sql.lit(0))
    .limit(EXCEPTION_LIMIT)
    .execute();
  return rows.map((row) => ({ type: 'negativeBatch', ...row }));
}

/** `itemId` is the newer item, since IDs sort by creation time. */
async function listDuplicateBarcodes(db: Db): Promise<SyncException[]> {
  const sharedBarcodes = db
    .selectFrom('item_barcodes')
    .select(({ fn }) => [fn.min('itemId').as('olderId'), fn.max('itemId').as('newerId')])
    .groupBy('barcodeKey')
    .having(db.fn.countAll(), '>', 1);
  const rows = await db
    .selectFrom(sharedBarcodes.as('shared'))
    .crossJoin('items as older')
    .crossJoin('items as newer')
    .select(['newer.id as itemId', 'newer.name as itemName', 'older.name as otherItemName'])
    .distinct()
    .whereRef('older.id', '=', 'olderId')
    .whereRef('newer.id', '=', 'newerId')
    .limit(EXCEPTION_LIMIT)
    .execute();
  return rows.map((row) => ({ type: 'duplicateBarcode', ...row }));
}

async function listExcessReturns(db: Db): Promise<SyncException[]> {
  const exceptions: SyncException[] = [];
  for (const documentId of await listFlaggedDocumentIds(db, 'returnedOnSeveralDevices')) {
    const invoice = (await findDocument(db, documentId, DEBT_INVOICE_TYPES))?.document;
    if (!invoice) continue;
    const returns = (await listEffectiveReturns(db, invoice)).sort((a, b) => b.hlc - a.hlc);
    const returnLines = returns.flatMap(({ lines }) => lines);
    const isExceeded = (await restateDocument(db, invoice)).lines.some((line, index) => {
      const matchingLines = returnLines.filter(({ sourceLineIndex }) => sourceLineIndex === index);
      return sumBy(matchingLines, getLineThousandths) > getLineThousandths(line);
    });
    if (isExceeded && returns[0])
      exceptions.push({ type: 'excessReturn', documentId, number: invoice.number, lastReturnId: returns[0].id });
  }
  return exceptions;
}

async function listExcessPayments(db: Db): Promise<SyncException[]> {
  const rows = await db
    .selectFrom('open_items')
    .crossJoin('documents')
    .select(['documentId', 'number', 'open_items.partyId', 'open_items.currency', 'amount'])
    .whereRef('documents.id', '=', 'documentId')
    .where(sql.raw<SqlBool>(CREDIT_OPEN_ITEM_CONDITION))
    .where('type', 'in', DEBT_INVOICE_TYPES)
    .limit(EXCEPTION_LIMIT)
    .execute();
  return rows.map((row) => ({ type: 'excessPayment', ...row, amount: Math.abs(row.amount) }));
}

/** `documentId` is a clearance, bounce or endorsement that has no effect because a different outcome was earlier. */
async function listConflictingChequeOutcomes(db: Db): Promise<SyncException[]> {
  const keyPrefix = getChequeOutcomeKey('');
  const repeatedKeys = db
    .selectFrom('documents')
    .select('deduplicationKey')
    .where((builder) => builder.between('deduplicationKey', keyPrefix, getPrefixEnd(keyPrefix)))
    .groupBy('deduplicationKey')
    .having(db.fn.countAll(), '>', 1);
  const rows = await db
    .selectFrom(repeatedKeys.as('repeated'))
    .crossJoin('documents as later')
    .crossJoin('documents as earlier')
    .select([
      'later.id as documentId',
      'later.number',
      'earlier.id as effectiveId',
      'earlier.number as effectiveNumber',
    ])
    .whereRef('later.deduplicationKey', '=', 'repeated.deduplicationKey')
    .whereRef('earlier.deduplicationKey', '=', 'repeated.deduplicationKey')
    .where('later.status', '=', 'duplicate')
    .where('earlier.status', '=', 'effective')
    .where((builder) =>
      builder(
        builder.refTuple('later.type', 'later.partyId'),
        '<>',
        builder.refTuple('earlier.type', 'earlier.partyId'),
      ),
    )
    .limit(EXCEPTION_LIMIT)
    .execute();
  return rows.map((row) => ({ type: 'chequeOutcome', ...row }));
}

async function listClosedPeriodDocuments(db: Db): Promise<SyncException[]> {
  const rows = await db
    .selectFrom('documents')
    .select(['id as documentId', 'number', 'businessDate'])
    .where('id', 'in', toSqlList(await listFlaggedDocumentIds(db, 'closedPeriod')))
    .where('status', '=', 'effective')
    .limit(EXCEPTION_LIMIT)
    .execute();
  return rows.map((row) => ({ type: 'closedPeriod', ...row }));
}

async function listDeadLetterExceptions(db: Db): Promise<SyncException[]> {
  return (await listDeadLetters(db)).map(({ document: { number }, receivedAt }) => ({
    type: 'deadLetter',
    number: typeof number === 'string' ? number : null,
    receivedAt,
  }));
}

const EXCEPTION_SOURCES = [
  listDeadLetterExceptions,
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

/** Inconsistencies that arose because devices worked offline. Each is listed until its cause is fixed. */
export const listSyncExceptions = defineQuery({ permission: 'sync.manage', run: ({ db }) => loadExceptions(db) });

/** Both counts are 0 in a shop with one device, where a manager approved any overselling. */
export const countSyncReviews = defineQuery({
  permission: 'sync.manage',
  async run({ db }): Promise<{ exceptionCount: number; conflictCount: number }> {
    if ((await listMasterRecords(db, 'device')).length < 2) return { exceptionCount: 0, conflictCount: 0 };
    return { exceptionCount: (await loadExceptions(db)).length, conflictCount: await countUnreviewedConflicts(db) };
  },
});
