import { isPartyAccount, SALE_TYPES, type JournalLine, type MoveTime } from '../../domain';
import type { DocumentRow, Tables } from '../tables';
import type { ProjectionBatch } from './ProjectionBatch';
import type { Sign, TotalsBuffer } from './TotalsBuffer';

type JournalRow = Tables['journal_lines'];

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

function addAccountTotals(totals: TotalsBuffer, line: JournalRow): void {
  const { businessDate, documentId, account, subledgerId, currency, amount, baseAmount } = line;
  totals.addRow('account_balances', 1, { account, subledgerId, currency, amount, baseAmount });
  totals.addRow('daily_account_totals', 1, { businessDate, account, baseAmount });
  totals.addRow('monthly_account_totals', 1, { month: businessDate.slice(0, 7), account, baseAmount });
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
  { type, businessDate, partyId, userId }: Pick<DocumentRow, 'type' | 'businessDate' | 'partyId' | 'userId'>,
  sign: Sign,
  sums: Pick<Tables['daily_sale_totals'], 'invoiceCount' | 'sales' | 'returns' | 'cost'>,
): void {
  if (SALE_TYPES.some((saleType) => saleType === type))
    totals.addRow('daily_sale_totals', sign, { businessDate, partyId: partyId ?? '', userId, ...sums });
}

/** A revalued stock move changes the cost of an older sale, whose customer and user are only in `documents`. */
async function addSaleCosts(batch: ProjectionBatch, lines: readonly JournalRow[]): Promise<void> {
  const costLines = lines.filter(({ account }) => account === 'costOfGoodsSold');
  const rowById = await batch.loadDocumentRows(costLines.map(({ documentId }) => documentId));
  for (const { documentId, baseAmount } of costLines) {
    const row = rowById.get(documentId);
    if (!row) throw new Error(`Journal line without a document: documentId=${documentId}`);
    addSaleTotals(batch.totals, row, 1, { invoiceCount: 0, sales: 0, returns: 0, cost: baseAmount });
  }
}

/** Derives the totals of the buffered journal lines, and writes all totals. */
export async function flushTotals(batch: ProjectionBatch): Promise<void> {
  // Deriving after the merge is less work: all stock moves of a document share two lines.
  const lines = batch.totals.listChanges('journal_lines');
  for (const line of lines) addAccountTotals(batch.totals, line);
  await addSaleCosts(batch, lines);
  await batch.totals.flush(batch.db);
}
