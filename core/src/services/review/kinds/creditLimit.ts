import { sumBy, uniq } from 'es-toolkit';
import { sql } from 'kysely';
import { createJsonFieldSelector, loadDocuments, withIndex, type Db, type DocumentRow } from '../../../database';
import { convertAmount, toMinorUnits, type Currency, type Party } from '../../../domain';
import { listMasterRecords, loadMasterRecords, type ServiceContext } from '../../framework';
import { getSubledgerBalances } from '../../ledger';
import { listUnclearedChequeTotals } from '../../money';
import type { KeyedEntry, ReviewKind } from '../reviewKind';

interface ExceededLimit extends KeyedEntry {
  partyId: string;
  partyName: string;
  currency: string;
  /** With uncleared cheques, as at the till. */
  debt: number;
  creditLimit: number;
}

type SaleRow = Pick<DocumentRow, 'id' | 'number' | 'businessDate'>;

const selectPartyField = createJsonFieldSelector<Party>('master_data.data');

/** The customers with a limit whose debt exceeds it in its own currency, or is partly in another. */
async function listCandidateIds(db: Db): Promise<string[]> {
  const rows = await db
    .selectFrom('account_balances')
    // Fixes the join order: SQLite would otherwise start from `master_data`.
    .crossJoin('master_data')
    .select('subledgerId')
    .where('account', '=', sql.lit('receivable'))
    .where('amount', '>', 0)
    .whereRef('master_data.id', '=', 'subledgerId')
    .where(selectPartyField('creditLimit'), 'is not', null)
    .where((builder) =>
      builder(selectPartyField('creditLimit'), '<', builder.ref('amount')).or(
        selectPartyField('currency'),
        '<>',
        builder.ref('currency'),
      ),
    )
    .execute();
  return rows.map(({ subledgerId }) => subledgerId);
}

async function listExceededLimits(
  context: ServiceContext,
): Promise<(Omit<ExceededLimit, 'key'> & { limitCurrency: Currency })[]> {
  const { db } = context;
  const cheques = await listUnclearedChequeTotals(context);
  const partyIds = uniq([...(await listCandidateIds(db)), ...cheques.map(({ partyId }) => partyId)]);
  const getParty = await loadMasterRecords(db, 'party', partyIds);
  const currencyIds = (await listMasterRecords(db, 'currency', { includeDeleted: true })).map(({ id }) => id);
  const getCurrency = await loadMasterRecords(db, 'currency', currencyIds);
  const limits = [];
  for (const { id: partyId, name: partyName, currency, creditLimit } of partyIds.map(getParty)) {
    if (creditLimit === null) continue;
    const limitCurrency = getCurrency(currency);
    const debts = [
      ...(await getSubledgerBalances(db, ['receivable'], partyId)),
      ...cheques.filter((cheque) => cheque.partyId === partyId),
    ];
    const debt = sumBy(debts, (entry) => convertAmount(entry.amount, getCurrency(entry.currency), limitCurrency));
    if (debt > creditLimit) limits.push({ partyId, partyName, currency, debt, creditLimit, limitCurrency });
  }
  return limits;
}

function findLastUnpaidSale(db: Db, partyId: string): Promise<SaleRow | undefined> {
  return db
    .selectFrom(withIndex('documents', 'unpaid_documents_by_party'))
    .select(['id', 'number', 'businessDate'])
    .where('partyId', '=', partyId)
    .where('type', '=', sql.lit('sale'))
    .where('openAmount', '>', sql.lit(0))
    .orderBy('businessDate', 'desc')
    .orderBy('hlc', 'desc')
    .orderBy('id', 'desc')
    .limit(sql.lit(1))
    .executeTakeFirst();
}

/** The debt that a manager allowed for `sale`, or 0. The audit event has it as `formatAmount` wrote it. */
async function getApprovedDebt(db: Db, sale: SaleRow, limitCurrency: Currency): Promise<number> {
  const query = db
    .selectFrom('documents')
    .where('type', '=', sql.lit('audit'))
    .where('businessDate', '=', sale.businessDate)
    .where('title', '=', sale.number);
  for (const { event, details } of await loadDocuments(query, ['audit'])) {
    if (event === 'approval' && details.code === 'creditLimitExceeded')
      return toMinorUnits(String(details.debt).replace(/,/g, ''), limitCurrency);
  }
  return 0;
}

/** A customer owes more than their limit, and more than a manager allowed, since each device saw only its own sales. */
export const creditLimit: ReviewKind<ExceededLimit> = {
  needsSeveralDevices: true,
  async listEntries(context) {
    const entries: ExceededLimit[] = [];
    for (const { limitCurrency, ...limit } of await listExceededLimits(context)) {
      const sale = await findLastUnpaidSale(context.db, limit.partyId);
      if (sale && limit.debt > (await getApprovedDebt(context.db, sale, limitCurrency)))
        entries.push({ ...limit, key: sale.id });
    }
    return entries;
  },
};
