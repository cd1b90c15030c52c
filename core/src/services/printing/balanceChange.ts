import { expressionBuilder } from 'kysely';
import type { Tables } from '../../database';
import { PARTY_ACCOUNTS, type DocumentHeader } from '../../domain';
import type { BalanceChange } from '../../formats/printing';
import { canViewPartyBalances } from '../parties';
import { findMasterRecord, type ServiceContext } from '../framework';

/**
 * The party's balance before and after the document, in the order of their statement, so later documents do not change
 * a reprint. `previous` is the current balance less the lines from this document on, so no older line is read.
 * Null if the user may not see the balance.
 */
export async function loadBalanceChange(
  { db, user }: ServiceContext,
  { id, businessDate, hlc }: DocumentHeader,
  { partyId, currency }: { partyId: string; currency: string },
): Promise<BalanceChange | null> {
  const party = await findMasterRecord(db, 'party', partyId);
  if (!party || !canViewPartyBalances(user, party)) return null;
  const builder = expressionBuilder<Tables, 'account_balances' | 'journal_lines'>();
  const isPartyAccount = builder('account', 'in', PARTY_ACCOUNTS).and(builder.and({ subledgerId: partyId, currency }));
  const amountSum = builder.fn.sum<number | null>('amount');
  const sums = await db
    .selectFrom('journal_lines')
    .select([
      db.selectFrom('account_balances').select(amountSum.as('balance')).where(isPartyAccount).as('currentBalance'),
      amountSum.as('changeSinceDocument'),
      amountSum.filterWhere('documentId', '=', id).as('documentChange'),
    ])
    .where(isPartyAccount)
    .where('businessDate', '>=', businessDate)
    .where((builder) =>
      builder(builder.refTuple('businessDate', 'hlc', 'documentId'), '>=', builder.tuple(businessDate, hlc, id)),
    )
    .executeTakeFirstOrThrow();
  const previous = (sums.currentBalance ?? 0) - (sums.changeSinceDocument ?? 0);
  return { currency, previous, next: previous + (sums.documentChange ?? 0) };
}
