import { sql, type RawBuilder } from 'kysely';
import type { DocumentRow } from '../../database';
import { getToday } from '../../domain';
import type { CurrencyAmount } from '../../domain/accounts';
import { VIEW_PARTIES } from '../parties';
import { defineQuery, type ServiceContext } from '../framework';

/** The rows of `documents` that endorse a cheque, which is their `referenceId`, unless it has bounced since. */
export function selectUnbouncedEndorsements(): RawBuilder<DocumentRow> {
  return sql`(
    SELECT * FROM documents AS endorsement INDEXED BY endorsements_by_due_date
    WHERE type = 'payment' AND referenceId IS NOT NULL AND status = 'effective'
      AND NOT EXISTS (SELECT 1 FROM documents WHERE referenceId = endorsement.id AND status = 'effective')
  )`;
}

/**
 * What a party paid with cheques that can still bounce, in each currency. The shop does not learn when an endorsed
 * cheque clears, so that one counts through its due date.
 */
export async function sumUnclearedCheques(
  { db, platform }: ServiceContext,
  partyId: string,
): Promise<CurrencyAmount[]> {
  const { rows } = await sql<CurrencyAmount>`
    SELECT currency, sum(total) AS amount FROM (
      SELECT subledgerId AS id FROM account_balances WHERE account = 'chequesReceivable' AND amount > 0
      UNION ALL SELECT referenceId FROM ${selectUnbouncedEndorsements()} WHERE dueDate >= ${getToday(platform.clock)}
    ) CROSS JOIN documents USING (id) WHERE +partyId = ${partyId} GROUP BY currency`.execute(db);
  return rows;
}

export const getUnclearedCheques = defineQuery({ permission: VIEW_PARTIES, run: sumUnclearedCheques });
