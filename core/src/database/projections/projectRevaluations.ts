import { sql } from 'kysely';
import type { PostedDocument } from '../../domain';
import {
  buildGainLines,
  buildRevaluationLines,
  calculateRevaluationGain,
  REVALUED_ACCOUNTS,
  type Revaluation,
  type RevaluedBalance,
} from '../../domain/accounts';
import { loadDocuments } from '../postedDocuments';
import type { Db } from '../queryBuilder';
import { loadBalancesOnDate, loadRevaluedBalances } from '../revaluedBalances';
import type { Tables } from '../tables';
import { addJournalLine } from './ledgerTotals';
import type { ProjectionBatch } from './ProjectionBatch';
import type { Sign } from './TotalsBuffer';

type ForeignChange = Tables['journal_lines'] & RevaluedBalance;

function listForeignChanges({ totals, baseCurrency }: ProjectionBatch): ForeignChange[] {
  return totals
    .listChanges('journal_lines')
    .filter(
      (line): line is ForeignChange =>
        line.currency !== baseCurrency && REVALUED_ACCOUNTS.some((account) => account === line.account),
    );
}

function filterRevaluedChanges(changes: readonly ForeignChange[], revaluation: Revaluation): ForeignChange[] {
  return changes.filter(
    ({ currency, businessDate }) => currency === revaluation.currency && businessDate <= revaluation.businessDate,
  );
}

/** The effective revaluations whose balances `changes` alter. */
async function loadAffectedRevaluations(db: Db, changes: readonly ForeignChange[]): Promise<Revaluation[]> {
  const [earliestDate] = changes.map(({ businessDate }) => businessDate).sort();
  if (earliestDate === undefined) return [];
  const query = db
    .selectFrom('documents')
    .where('type', '=', sql.lit('revaluation'))
    .where('businessDate', '>=', earliestDate)
    .where('status', '=', sql.lit('effective'));
  const revaluations = await loadDocuments(query, ['revaluation']);
  return revaluations.filter((revaluation) => filterRevaluedChanges(changes, revaluation).length > 0);
}

/** Adds or subtracts `balances` and the gain on them. Once they are subtracted, `total` is the stored one again. */
async function applyBalances(
  { db, totals }: ProjectionBatch,
  revaluation: Revaluation,
  sign: Sign,
  balances: readonly RevaluedBalance[],
): Promise<void> {
  const { id: documentId, businessDate, hlc, exchangeRate, decimals } = revaluation;
  for (const { account, amount, baseAmount } of balances)
    totals.addRow('revalued_balances', sign, { documentId, account, amount, baseAmount });
  if (!decimals) return;
  const gain = calculateRevaluationGain(buildRevaluationLines(balances, exchangeRate, decimals));
  for (const line of buildGainLines(revaluation, gain))
    addJournalLine(totals, { businessDate, hlc, documentId }, sign, line);
  const total = sign === 1 ? gain : calculateRevaluationGain(revaluation.lines);
  await db.updateTable('documents').set({ total }).where('id', '=', documentId).execute();
}

function filterRevaluations(entries: readonly { document: PostedDocument }[]): Revaluation[] {
  return entries.flatMap(({ document }) => (document.type === 'revaluation' ? [document] : []));
}

/**
 * Keeps each revaluation's gain equal to that on the present balances of its date, so that it follows a document that is
 * back-dated, voided, synced or posted later on that day. Call it before the batch's journal lines are flushed.
 */
export async function projectRevaluations(
  batch: ProjectionBatch,
  entries: Record<'added' | 'removed', readonly { document: PostedDocument }[]>,
): Promise<void> {
  const { db } = batch;
  const changes = listForeignChanges(batch);
  const added = filterRevaluations(entries.added);
  for (const revaluation of filterRevaluations(entries.removed))
    await applyBalances(batch, revaluation, -1, await loadRevaluedBalances(db, revaluation.id));
  for (const revaluation of added) {
    const balances = await loadBalancesOnDate(db, revaluation.currency, revaluation.businessDate);
    await applyBalances(batch, revaluation, 1, [...balances, ...filterRevaluedChanges(changes, revaluation)]);
  }
  for (const revaluation of await loadAffectedRevaluations(db, changes)) {
    if (added.some(({ id }) => id === revaluation.id)) continue;
    const balances = await loadRevaluedBalances(db, revaluation.id);
    await applyBalances(batch, revaluation, -1, balances);
    await applyBalances(batch, revaluation, 1, [...balances, ...filterRevaluedChanges(changes, revaluation)]);
  }
}
