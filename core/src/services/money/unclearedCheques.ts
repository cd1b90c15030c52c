import { sql, type AliasedExpression, type NotNull } from 'kysely';
import type { Db, DocumentRow } from '../../database';
import { getToday } from '../../domain';
import type { CurrencyAmount } from '../../domain/accounts';
import type { ServiceContext } from '../framework';

/**
 * The effective payments that endorse a cheque, which is their `referenceId`, and that no bounce refers to. The
 * conditions are literals, which lets SQLite use the partial index `endorsements_by_due_date`.
 */
export function selectUnbouncedEndorsements(db: Db): AliasedExpression<DocumentRow, 'endorsement'> {
  return db
    .selectFrom('documents as endorsement')
    .selectAll()
    .where('type', '=', sql.lit('payment'))
    .where('referenceId', 'is not', null)
    .where('status', '=', sql.lit('effective'))
    .where((builder) => {
      const bounces = builder
        .selectFrom('documents')
        .select('id')
        .whereRef('referenceId', '=', 'endorsement.id')
        .where('status', '=', sql.lit('effective'));
      return builder.not(builder.exists(bounces));
    })
    .as('endorsement');
}

/**
 * The total of each party's cheques that can still bounce, in each currency. The shop does not learn when an endorsed
 * cheque clears, so that one counts through its due date.
 */
function selectUnclearedTotals({ db, platform }: ServiceContext) {
  const endorsedCheques = db
    .selectFrom(selectUnbouncedEndorsements(db))
    .select('referenceId as chequeId')
    .where('dueDate', '>=', getToday(platform.clock));
  const outstandingCheques = db
    .selectFrom('account_balances')
    .select('subledgerId as chequeId')
    .where('account', '=', 'chequesReceivable')
    .where('amount', '>', 0);
  return db
    .selectFrom(endorsedCheques.unionAll(outstandingCheques).as('cheque'))
    .innerJoin('documents', 'documents.id', 'chequeId')
    .select(({ fn }) => ['currency', fn.sum<number>('total').as('amount')])
    .groupBy(['partyId', 'currency']);
}

export function sumUnclearedCheques(context: ServiceContext, partyId: string): Promise<CurrencyAmount[]> {
  return selectUnclearedTotals(context).where('partyId', '=', partyId).execute();
}

export function listUnclearedChequeTotals(context: ServiceContext): Promise<(CurrencyAmount & { partyId: string })[]> {
  return selectUnclearedTotals(context).select('partyId').$narrowType<{ partyId: NotNull }>().execute();
}

/** True if a cheque that the party gave or was given can still bounce, which would change their balance. */
export async function hasUnclearedCheque(context: ServiceContext, partyId: string): Promise<boolean> {
  const { db, platform } = context;
  if ((await sumUnclearedCheques(context, partyId)).length > 0) return true;
  const issuedCheques = db
    .selectFrom('account_balances')
    .innerJoin('documents', 'documents.id', 'subledgerId')
    .select('partyId')
    .where('account', '=', 'chequesPayable');
  const endorsedCheques = db
    .selectFrom(selectUnbouncedEndorsements(db))
    .select('partyId')
    .where('dueDate', '>=', getToday(platform.clock));
  const payees = await issuedCheques.unionAll(endorsedCheques).execute();
  return payees.some((payee) => payee.partyId === partyId);
}
