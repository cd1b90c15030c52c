import { uniqBy } from 'es-toolkit';
import { sql } from 'kysely';
import type { Db, DocumentRow } from '../../database';
import {
  getDocumentEffects,
  getDocumentTraits,
  isPartyAccount,
  isRecurringExpense,
  type JournalLine,
  type PostedDocument,
} from '../../domain';
import { requireConfirmation } from './authorization';
import type { CommandContext } from './context';

/** The `deduplicationKey` of an `accountOpening`. */
export function getAccountOpeningKey(accountId: string, currency: string): string {
  return `accountOpening:${accountId}:${currency}`;
}

/** The earliest opening entry of the party's or the money account's balance to which `line` posts. */
async function findOpening(
  db: Db,
  { account, subledgerId, currency }: JournalLine,
): Promise<Pick<DocumentRow, 'number' | 'businessDate'> | undefined> {
  const openings = db
    .selectFrom('documents')
    .select(['number', 'businessDate'])
    .where('status', '=', sql.lit('effective'))
    .limit(sql.lit(1));
  if (account === 'cashRegister' || account === 'bank')
    return openings.where('deduplicationKey', '=', getAccountOpeningKey(subledgerId, currency)).executeTakeFirst();
  if (!isPartyAccount(account)) return undefined;
  return openings
    .where('partyId', '=', subledgerId)
    .where('type', '=', sql.lit('openingBalance'))
    .where('currency', '=', currency)
    .orderBy('businessDate')
    .executeTakeFirst();
}

/**
 * Requires a confirmation of a back-dated document that precedes the opening entry of a balance that it changes. That
 * entry probably includes it already, or has the wrong date.
 */
export async function confirmDateAfterOpenings(context: CommandContext, document: PostedDocument): Promise<void> {
  if (getDocumentTraits(document.type).isOpeningEntry || isRecurringExpense(document)) return;
  const lines = getDocumentEffects(document.type).buildJournalLines?.(document) ?? [];
  const changedLines = lines.filter(({ amount }) => amount !== 0);
  for (const line of uniqBy(changedLines, ({ subledgerId, currency }) => `${subledgerId} ${currency}`)) {
    const opening = await findOpening(context.db, line);
    if (opening && opening.businessDate > document.businessDate)
      requireConfirmation(context, 'dateBeforeOpening', { number: opening.number ?? '', date: opening.businessDate });
  }
}
