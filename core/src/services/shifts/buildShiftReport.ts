import { sumBy, uniq } from 'es-toolkit';
import { sql } from 'kysely';
import { loadDocuments, type Db } from '../../database';
import {
  getDocumentEffects,
  reverseJournalLine,
  SALE_INVOICE_TYPES,
  SALE_RETURN_TYPES,
  type DocumentOf,
  type DocumentType,
  type JournalLine,
  type LedgerAccount,
  type ShiftCashFlow,
  type ShiftReport,
  type ShiftSales,
} from '../../domain';
import { getCashBalances } from './cashCounts';

interface DocumentTotal {
  documentType: DocumentType;
  documentCount: number;
  baseTotal: number;
}

type JournalTotal = JournalLine & Omit<DocumentTotal, 'baseTotal'>;

function selectShiftDocuments(db: Db, shiftId: string) {
  return db
    .selectFrom('documents')
    .select(({ fn }) => ['type as documentType', fn.countAll<number>().as('documentCount')])
    .where('shiftId', '=', shiftId)
    .where('status', '=', sql.lit('effective'))
    .groupBy('type');
}

function listDocumentTotals(db: Db, shiftId: string): Promise<DocumentTotal[]> {
  return selectShiftDocuments(db, shiftId)
    .select(({ fn }) => fn.sum<number>('baseTotal').as('baseTotal'))
    .where('isPrivate', '=', 0)
    .execute();
}

function listJournalTotals(db: Db, shiftId: string): Promise<JournalTotal[]> {
  return selectShiftDocuments(db, shiftId)
    .innerJoin('journal_lines as line', (join) =>
      join
        .onRef('line.businessDate', '=', 'documents.businessDate')
        .onRef('line.hlc', '=', 'documents.hlc')
        .onRef('line.documentId', '=', 'documents.id'),
    )
    .select(['account', 'subledgerId', 'line.currency'])
    .select(({ fn }) => [fn.sum<number>('amount').as('amount'), fn.sum<number>('baseAmount').as('baseAmount')])
    .groupBy(['account', 'subledgerId', 'line.currency'])
    .orderBy('amount', 'desc')
    .execute();
}

/**
 * The reversed journal lines of the documents that were voided in this shift but posted outside it. A document that was
 * posted and voided in this shift needs no reversal, because the totals include only effective documents. Nor
 * does a void with a `CorrectionMark`, whose cash is a `correctionPayment` or belongs to an earlier count.
 */
async function listEarlierVoidLines(db: Db, shiftId: string): Promise<JournalLine[]> {
  const voidedIds = db
    .selectFrom('documents')
    .select('referenceId')
    .where('shiftId', '=', shiftId)
    .where('type', '=', sql.lit('void'))
    .where((builder) => {
      const marks = builder.selectFrom('correction_documents').select('documentId');
      return builder.not(builder.exists(marks.whereRef('documentId', '=', 'documents.id')));
    });
  const targets = await loadDocuments(
    db.selectFrom('documents').where('id', 'in', voidedIds).where('shiftId', 'is not', shiftId),
  );
  return targets
    .flatMap((target) => getDocumentEffects(target.type).buildJournalLines?.(target) ?? [])
    .map(reverseJournalLine);
}

async function buildCashFlows(
  db: Db,
  opening: DocumentOf<'shiftOpen'>,
  journalTotals: JournalTotal[],
): Promise<ShiftCashFlow[]> {
  const isCashLine = (line: JournalLine): boolean =>
    line.account === 'cashRegister' && line.subledgerId === opening.cashRegisterId;
  const cashTotals = journalTotals.filter((total) => isCashLine(total) && total.documentType !== 'exchangeAdjustment');
  const voidLines = (await listEarlierVoidLines(db, opening.id)).filter(isCashLine);
  const balances = await getCashBalances(db, opening.cashRegisterId);
  const currencies = uniq([...balances, ...opening.counts, ...cashTotals].map(({ currency }) => currency));

  return currencies.map((currency) => {
    const hasCurrency = (row: { currency: string }): boolean => row.currency === currency;
    const float = opening.counts.find(hasCurrency)?.counted ?? 0;
    const expected = balances.find(hasCurrency)?.amount ?? 0;
    const movements = cashTotals
      .filter(hasCurrency)
      .map(({ documentType, documentCount, amount }) => ({ documentType, documentCount, amount }));
    const earlierVoids = sumBy(voidLines.filter(hasCurrency), ({ amount }) => amount);
    // Everything that this device posts belongs to its open shift, so the remainder came from other devices.
    const otherDevices = expected - float - earlierVoids - sumBy(movements, ({ amount }) => amount);
    return { currency, float, movements, earlierVoids, otherDevices, expected };
  });
}

function filterByType<Total extends { documentType: DocumentType }>(totals: Total[], types: DocumentType[]): Total[] {
  return totals.filter(({ documentType }) => types.includes(documentType));
}

function buildSales(documentTotals: DocumentTotal[], journalTotals: JournalTotal[]): ShiftSales {
  const sales = filterByType(documentTotals, SALE_INVOICE_TYPES);
  const sumAccount = (account: LedgerAccount): number =>
    sumBy(
      filterByType(journalTotals, SALE_INVOICE_TYPES).filter((total) => total.account === account),
      ({ baseAmount }) => baseAmount,
    );
  return {
    count: sumBy(sales, ({ documentCount }) => documentCount),
    total: sumBy(sales, ({ baseTotal }) => baseTotal),
    cash: sumAccount('cashRegister'),
    card: sumAccount('bank'),
    credit: sumAccount('receivable'),
    rounding: sumAccount('rounding'),
    returnTotal: sumBy(filterByType(documentTotals, SALE_RETURN_TYPES), ({ baseTotal }) => baseTotal),
  };
}

/** The report of an open shift up to now. */
export async function buildShiftReport(db: Db, opening: DocumentOf<'shiftOpen'>): Promise<ShiftReport> {
  const documentTotals = await listDocumentTotals(db, opening.id);
  const journalTotals = await listJournalTotals(db, opening.id);
  return {
    cashFlows: await buildCashFlows(db, opening, journalTotals),
    sales: buildSales(documentTotals, journalTotals),
    voidCount: documentTotals.find(({ documentType }) => documentType === 'void')?.documentCount ?? 0,
  };
}
