import { sql } from 'kysely';
import { PARTY_ACCOUNTS, type DocumentHeader } from '../../domain';
import type { BalanceChange } from '../../formats/printing';
import { canViewPartyBalances } from '../parties';
import { findMasterRecord, type ServiceContext } from '../framework';

/**
 * The party's balance around the document, in the order of their statement, so later documents do not change a reprint.
 * It works back from the current balance, and so reads nothing older than the document. Null if the user may not see it.
 */
export async function loadBalanceChange(
  { db, user }: ServiceContext,
  { id, businessDate, hlc }: DocumentHeader,
  { partyId, currency }: { partyId: string; currency: string },
): Promise<BalanceChange | null> {
  const party = await findMasterRecord(db, 'party', partyId);
  if (!party || !canViewPartyBalances(user, party)) return null;
  const filter = sql`account IN (${sql.join(PARTY_ACCOUNTS)}) AND subledgerId = ${partyId} AND currency = ${currency}`;
  const { rows } = await sql<{ previous: number; change: number }>`
    SELECT
      (SELECT coalesce(sum(amount), 0) FROM account_balances WHERE ${filter}) - coalesce(sum(amount), 0) AS previous,
      coalesce(sum(amount) FILTER (WHERE documentId = ${id}), 0) AS change
    FROM journal_lines INDEXED BY journal_lines_by_account
    WHERE ${filter} AND businessDate >= ${businessDate}
      AND (businessDate, hlc, documentId) >= (${businessDate}, ${hlc}, ${id})`.execute(db);
  const { previous = 0, change = 0 } = rows[0] ?? {};
  return { currency, previous, next: previous + change };
}
