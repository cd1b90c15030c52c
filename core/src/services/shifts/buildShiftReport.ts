import { groupBy, mapValues, sumBy, uniq } from 'es-toolkit';
import { sql } from 'kysely';
import type { Db } from '../../database';
import {
  listRegisterLines,
  SALE_INVOICE_TYPES,
  SALE_RETURN_TYPES,
  SALES_PART_ACCOUNTS,
  sumCurrencyLines,
  sumSalesPart,
  type DocumentOf,
  type DocumentType,
  type JournalLine,
  type ShiftCashFlow,
  type ShiftReport,
  type ShiftSales,
} from '../../domain';
import { findMasterRecord } from '../framework';
import { getCashBalances } from './cashCounts';
import { listExternalChanges } from './shiftScope';

interface DocumentTotal {
  documentType: DocumentType;
  userId: string;
  documentCount: number;
  baseTotal: number;
}

type JournalTotal = JournalLine & Omit<DocumentTotal, 'userId' | 'baseTotal'>;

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
    .select(({ fn }) => ['userId', fn.sum<number>('baseTotal').as('baseTotal')])
    .where('isPrivate', '=', 0)
    .groupBy('userId')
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

async function buildCashFlows(
  db: Db,
  opening: DocumentOf<'shiftOpen'>,
  journalTotals: JournalTotal[],
): Promise<ShiftCashFlow[]> {
  const cashTotals = listRegisterLines(journalTotals, opening.cashRegisterId).filter(
    ({ documentType }) => documentType !== 'exchangeAdjustment',
  );
  const externalChanges = await listExternalChanges(db, opening);
  const earlierLines = externalChanges.flatMap(({ isFromOtherDevice, lines }) => (isFromOtherDevice ? [] : lines));
  const balances = await getCashBalances(db, opening.cashRegisterId);
  const currencies = uniq([...balances, ...opening.counts, ...cashTotals].map(({ currency }) => currency));

  return currencies.map((currency) => {
    const hasCurrency = (row: { currency: string }): boolean => row.currency === currency;
    const float = opening.counts.find(hasCurrency)?.counted ?? 0;
    const expected = balances.find(hasCurrency)?.amount ?? 0;
    const movements = cashTotals
      .filter(hasCurrency)
      .map(({ documentType, documentCount, amount }) => ({ documentType, documentCount, amount }));
    const earlierVoids = sumCurrencyLines(earlierLines, currency);
    // The remainder, since another device's document can also turn one of this device's into a duplicate.
    const otherDevices = expected - float - earlierVoids - sumBy(movements, ({ amount }) => amount);
    return { currency, float, movements, earlierVoids, otherDevices, expected };
  });
}

function filterByType<Total extends { documentType: DocumentType }>(totals: Total[], types: DocumentType[]): Total[] {
  return totals.filter(({ documentType }) => types.includes(documentType));
}

function sumTotals(totals: readonly DocumentTotal[]): { count: number; total: number } {
  return { count: sumBy(totals, (total) => total.documentCount), total: sumBy(totals, (total) => total.baseTotal) };
}

async function buildSales(
  db: Db,
  opening: DocumentOf<'shiftOpen'>,
  documentTotals: DocumentTotal[],
  journalTotals: JournalTotal[],
): Promise<ShiftSales> {
  const sales = filterByType(documentTotals, SALE_INVOICE_TYPES);
  const saleLines = filterByType(journalTotals, SALE_INVOICE_TYPES);
  const otherSellers: ShiftSales['otherSellers'] = [];
  for (const [userId, totals] of Object.entries(groupBy(sales, (total) => total.userId))) {
    if (userId === opening.userId) continue;
    const userName = (await findMasterRecord(db, 'user', userId))?.name ?? '';
    otherSellers.push({ userId, userName, ...sumTotals(totals) });
  }
  return {
    ...sumTotals(sales),
    ...mapValues(SALES_PART_ACCOUNTS, (_, part) => sumSalesPart(saleLines, part)),
    returnTotal: sumTotals(filterByType(documentTotals, SALE_RETURN_TYPES)).total,
    otherSellers,
  };
}

/** The report of an open shift up to now. */
export async function buildShiftReport(db: Db, opening: DocumentOf<'shiftOpen'>): Promise<ShiftReport> {
  const documentTotals = await listDocumentTotals(db, opening.id);
  const journalTotals = await listJournalTotals(db, opening.id);
  return {
    cashFlows: await buildCashFlows(db, opening, journalTotals),
    sales: await buildSales(db, opening, documentTotals, journalTotals),
    voidCount: sumTotals(filterByType(documentTotals, ['void'])).count,
  };
}
