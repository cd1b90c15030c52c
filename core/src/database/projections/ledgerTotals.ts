import { uniq } from 'es-toolkit';
import { isPartyAccount, SALE_TYPES, type JournalLine, type MoveTime } from '../../domain';
import type { DocumentRow, Tables } from '../tables';
import type { ProjectionBatch } from './ProjectionBatch';
import type { Sign, TotalsBuffer } from './TotalsBuffer';

type JournalRow = Tables['journal_lines'];
type SaleHeader = Pick<DocumentRow, 'type' | 'businessDate' | 'partyId' | 'userId' | 'branchKey'>;

/** Adds `line` to the journal. `flushTotals` derives the account totals from there. */
export function addJournalLine(
  totals: TotalsBuffer,
  entry: MoveTime & { documentId: string },
  sign: Sign,
  line: JournalLine,
): void {
  const { hlc, documentId } = entry;
  const { account, subledgerId, currency, amount, baseAmount } = line;
  const { businessDate = entry.businessDate, openItemId = documentId } = line;
  totals.addRow('journal_lines', sign, {
    businessDate,
    hlc,
    documentId,
    account,
    subledgerId,
    currency,
    amount,
    baseAmount,
  });
  if (!isPartyAccount(account) || openItemId === documentId) return;
  const settlement = { openItemId, documentId, businessDate, partyId: subledgerId, currency, amount, baseAmount };
  totals.addRow('open_item_settlements', sign, settlement);
}

function addAccountTotals(totals: TotalsBuffer, line: JournalRow, branchKey: string): void {
  const { businessDate, documentId, account, subledgerId, currency, amount, baseAmount } = line;
  totals.addRow('account_balances', 1, { account, subledgerId, currency, amount, baseAmount });
  totals.addRow('daily_account_totals', 1, { businessDate, account, branchKey, baseAmount });
  totals.addRow('monthly_account_totals', 1, { month: businessDate.slice(0, 7), account, branchKey, baseAmount });
  if (isPartyAccount(account))
    totals.addRow('daily_party_totals', 1, { partyId: subledgerId, currency, businessDate, amount });
  if (account === 'cashRegister' || account === 'bank')
    totals.addRow('daily_money_totals', 1, { account, subledgerId, currency, businessDate, amount });
  if (account === 'bank')
    totals.addRow('uncleared_bank_entries', 1, { accountId: subledgerId, currency, businessDate, documentId, amount });
}

/** Does nothing for a document that is neither a sale nor a sale return. */
export function addSaleTotals(
  totals: TotalsBuffer,
  { type, businessDate, partyId, userId, branchKey }: SaleHeader,
  sign: Sign,
  sums: Pick<Tables['daily_sale_totals'], 'invoiceCount' | 'sales' | 'returns' | 'cost'>,
): void {
  if (SALE_TYPES.some((saleType) => saleType === type))
    totals.addRow('daily_sale_totals', sign, { businessDate, partyId: partyId ?? '', userId, branchKey, ...sums });
}

/** Derives the totals of the buffered journal lines and stock moves, and writes all totals. */
export async function flushTotals(batch: ProjectionBatch): Promise<void> {
  const { db, totals } = batch;
  // Deriving after the merge is less work: all stock moves of a document share two lines.
  const lines = totals.listChanges('journal_lines');
  const moveSales = batch.moveSales.splice(0);
  // A revalued stock move changes the cost of an older sale, whose customer, user and branch are only in `documents`.
  const rowById = await batch.loadDocumentRows(uniq([...lines, ...moveSales].map(({ documentId }) => documentId)));
  function getDocumentRow(documentId: string): DocumentRow {
    const row = rowById.get(documentId);
    if (!row) throw new Error(`Total without a document: documentId=${documentId}`);
    return row;
  }

  for (const line of lines) {
    const row = getDocumentRow(line.documentId);
    addAccountTotals(totals, line, row.branchKey);
    if (line.account === 'costOfGoodsSold')
      addSaleTotals(totals, row, 1, { invoiceCount: 0, sales: 0, returns: 0, cost: line.baseAmount });
  }
  for (const { documentId, sign, ...sale } of moveSales)
    totals.addRow('daily_item_sales', sign, { ...sale, branchKey: getDocumentRow(documentId).branchKey, revenue: 0 });
  await totals.flush(db);
}
