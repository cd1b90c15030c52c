import { getDocumentEffects, type JournalLine, type PostedDocument } from '../../domain';
import { getSubledgerBalances } from '../ledger';
import { requireConfirmation } from './authorization';
import type { CommandContext } from './context';

function listCashOutflows(document: PostedDocument): JournalLine[] {
  // The only cash that a sale pays out is change. A recurring expense posts without a user who could confirm.
  if (document.type === 'sale' || (document.type === 'expense' && document.occurrenceDate)) return [];
  const lines = getDocumentEffects(document.type).buildJournalLines?.(document) ?? [];
  return lines.filter(({ account, amount }) => account === 'cashRegister' && amount < 0);
}

/**
 * Requires a confirmation if `document`, which the transaction has already stored, left a cash register below zero.
 * The error has no amount, since a cashier must not learn the expected cash before counting it.
 */
export async function confirmCashFunds(context: CommandContext, document: PostedDocument): Promise<void> {
  for (const { account, subledgerId, currency } of listCashOutflows(document)) {
    const balances = await getSubledgerBalances(context.db, [account], subledgerId);
    if (balances.some((balance) => balance.currency === currency && balance.amount < 0))
      requireConfirmation(context, 'insufficientCash');
  }
}
