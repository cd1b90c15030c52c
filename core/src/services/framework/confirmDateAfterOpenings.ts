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

/** The earliest opening debt of the party and currency to which `line` posts. */
function findOpening(
  db: Db,
  { subledgerId, currency }: JournalLine,
): Promise<Pick<DocumentRow, 'number' | 'businessDate'> | undefined> {
  return db
    .selectFrom('documents')
    .select(['number', 'businessDate'])
    .where('status', '=', sql.lit('effective'))
    .where('partyId', '=', subledgerId)
    .where('type', '=', sql.lit('openingBalance'))
    .where('currency', '=', currency)
    .orderBy('businessDate')
    .limit(sql.lit(1))
    .executeTakeFirst();
}

/**
 * Requires a confirmation of a back-dated document that precedes the opening debt of its party. That
 * debt probably includes it already, or has the wrong date.
 */
export async function confirmDateAfterOpenings(context: CommandContext, document: PostedDocument): Promise<void> {
  if (getDocumentTraits(document.type).isOpeningEntry || isRecurringExpense(document)) return;
  const lines = getDocumentEffects(document.type).buildJournalLines?.(document) ?? [];
  const changedLines = lines.filter(({ account, amount }) => isPartyAccount(account) && amount !== 0);
  for (const line of uniqBy(changedLines, ({ subledgerId, currency }) => `${subledgerId} ${currency}`)) {
    const opening = await findOpening(context.db, line);
    if (opening && opening.businessDate > document.businessDate)
      requireConfirmation(context, 'dateBeforeOpening', { number: opening.number ?? '', date: opening.businessDate });
  }
}
