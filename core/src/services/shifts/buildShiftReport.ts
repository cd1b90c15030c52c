import { sumBy, uniq } from 'es-toolkit';
import { sql } from 'kysely';
import { loadDocuments, withIndex, type Db } from '../../database';
import {
  getDocumentEffects,
  reverseJournalLine,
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

async function listDocumentTotals(db: Db, shiftId: string): Promise<DocumentTotal[]> {
  const { rows } = await sql<DocumentTotal>`
    SELECT type AS documentType, count(*) AS documentCount, sum(baseTotal) AS baseTotal
    FROM documents INDEXED BY documents_by_shift
    WHERE shiftId = ${shiftId} AND status = 'effective' AND NOT isPrivate GROUP BY type`.execute(db);
  return rows;
}

async function listJournalTotals(db: Db, shiftId: string): Promise<JournalTotal[]> {
  const { rows } = await sql<JournalTotal>`
    SELECT type AS documentType, count(*) AS documentCount, account, subledgerId, line.currency,
      sum(amount) AS amount, sum(baseAmount) AS baseAmount
    FROM documents INDEXED BY documents_by_shift
    CROSS JOIN journal_lines AS line
      ON line.businessDate = documents.businessDate AND line.hlc = documents.hlc AND line.documentId = documents.id
    WHERE shiftId = ${shiftId} AND status = 'effective'
    GROUP BY type, account, subledgerId, line.currency ORDER BY sum(amount) DESC`.execute(db);
  return rows;
}

/** The reversals that the shift's voids caused. A document voided in its own shift is absent from the report instead. */
async function listEarlierVoidLines(db: Db, shiftId: string): Promise<JournalLine[]> {
  const voidedIds = db
    .selectFrom(withIndex('documents', 'documents_by_shift'))
    .select('referenceId')
    .where('shiftId', '=', shiftId)
    .where('type', '=', 'void');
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

function buildSales(documentTotals: DocumentTotal[], journalTotals: JournalTotal[]): ShiftSales {
  const sales = documentTotals.find(({ documentType }) => documentType === 'sale');
  const sumAccount = (account: LedgerAccount): number =>
    sumBy(
      journalTotals.filter((total) => total.documentType === 'sale' && total.account === account),
      ({ baseAmount }) => baseAmount,
    );
  return {
    count: sales?.documentCount ?? 0,
    total: sales?.baseTotal ?? 0,
    cash: sumAccount('cashRegister'),
    card: sumAccount('bank'),
    credit: sumAccount('receivable'),
    rounding: sumAccount('rounding'),
    returnTotal: documentTotals.find(({ documentType }) => documentType === 'saleReturn')?.baseTotal ?? 0,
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
