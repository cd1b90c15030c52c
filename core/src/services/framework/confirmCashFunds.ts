import { getDocumentEffects, type JournalLine, type PostedDocument } from '../../domain';
import { getSubledgerBalances } from '../ledger';
import { requireConfirmation } from './authorization';
import type { CommandContext } from './context';

function listCashOutflows(document: PostedDocument): JournalLine[] {
  // A sale gives out only change, and no user is present when a recurring expense posts.
  if (document.type === 'sale' || (document.type === 'expense' && document.occurrenceDate)) return [];
  const lines = getDocumentEffects(document.type).buildJournalLines?.(document) ?? [];
  return lines.filter(({ account, amount }) => account === 'cashRegister' && amount < 0);
}

/**
 * Asks if `document`, which the transaction has already stored, paid out more than a cash register held. The question
 * has no amount, since a cashier must not learn the expected cash before counting it.
 */
export async function confirmCashFunds(context: CommandContext, document: PostedDocument): Promise<void> {
  for (const { account, subledgerId, currency } of listCashOutflows(document)) {
    const balances = await getSubledgerBalances(context.db, [account], subledgerId);
    if (balances.some((balance) => balance.currency === currency && balance.amount < 0))
      requireConfirmation(context, 'insufficientCash');
  }
}
