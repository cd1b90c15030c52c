import { sql } from 'kysely';
import { toSqlList } from '../../database';
import {
  BusinessRuleError,
  hasPermission,
  PARTY_ACCOUNTS,
  type AccessRule,
  type Party,
  type Permission,
  type User,
} from '../../domain';
import {
  buildRecordSearchFilter,
  defineQuery,
  getKeptRecord,
  getMasterRecord,
  loadMasterRecords,
  searchRecords,
  type Page,
  type PageRequest,
  type RecordMatch,
  type ServiceContext,
} from '../framework';

const VIEW_SUPPLIER_BALANCES: readonly Permission[] = [
  'parties.manage',
  'purchases.manage',
  'debts.pay',
  'cheques.manage',
  'reports.view',
  'documents.viewAll',
];

/** Includes every permission to post a document that has a party. */
export const VIEW_PARTIES: AccessRule = [...VIEW_SUPPLIER_BALANCES, 'sales.create', 'sales.return', 'debts.collect'];

/** A user who only sells or collects debts may not see what the shop owes a supplier. */
export function canViewPartyBalances(user: User, { type }: Party): boolean {
  return type !== 'supplier' || hasPermission(user, VIEW_SUPPLIER_BALANCES);
}

export async function requireBalanceAccess({ db, user }: ServiceContext, partyId: string): Promise<void> {
  if (!canViewPartyBalances(user, await getMasterRecord(db, 'party', partyId)))
    throw new BusinessRuleError('permissionDenied');
}

export interface PartyWithBalances {
  party: Party;
  /** The non-zero balances that the user may see. Positive when the party owes the shop. */
  balances: { currency: string; amount: number }[];
}

interface PartyBalance {
  partyId: string;
  currency: string;
  amount: number;
}

export interface PartySearch extends PageRequest {
  searchText?: string;
  /** A party of type `both` matches either role. */
  role?: 'customer' | 'supplier' | null;
}

/** The non-zero balances of those of `parties` whose balances the user may see. */
async function loadVisibleBalances({ db, user }: ServiceContext, parties: readonly Party[]): Promise<PartyBalance[]> {
  const visibleIds = parties.filter((party) => canViewPartyBalances(user, party)).map(({ id }) => id);
  const rows = await db
    .selectFrom('account_balances')
    .select(({ fn }) => ['subledgerId as partyId', 'currency', fn.sum<number>('amount').as('amount')])
    .where('account', 'in', PARTY_ACCOUNTS)
    .where('subledgerId', 'in', toSqlList(visibleIds))
    .groupBy(['subledgerId', 'currency'])
    .execute();
  return rows.filter(({ amount }) => amount !== 0);
}

function attachBalances(party: Party, balances: readonly PartyBalance[]): PartyWithBalances {
  const ownBalances = balances.filter(({ partyId }) => partyId === party.id);
  return { party, balances: ownBalances.map(({ currency, amount }) => ({ currency, amount })) };
}

export const searchParties = defineQuery({
  permission: VIEW_PARTIES,
  async run(context, search: PartySearch): Promise<Page<PartyWithBalances & Pick<RecordMatch, 'isNearMatch'>>> {
    const { db } = context;
    let query = db
      .selectFrom('parties')
      .select(['id', 'searchText', sql.lit(0).as('priority')])
      .where('isDeleted', '=', 0);
    if (search.role) query = query.where('type', 'in', [search.role, 'both']);
    const { rows: matches, nextCursor } = await searchRecords(db, search, {
      selectCandidates: (filter) => query.where(filter),
      filter: buildRecordSearchFilter('parties', search.searchText),
    });
    const partyIds = matches.map(({ id }) => id);
    const getPartyRecord = await loadMasterRecords(db, 'party', partyIds);
    const balances = await loadVisibleBalances(context, partyIds.map(getPartyRecord));
    const rows = matches.map(({ id, isNearMatch }) => ({
      ...attachBalances(getPartyRecord(id), balances),
      isNearMatch,
    }));
    return { rows, nextCursor };
  },
});

export const getParty = defineQuery({
  permission: VIEW_PARTIES,
  async run(context, partyId: string): Promise<PartyWithBalances> {
    const party = await getKeptRecord(context.db, 'party', partyId);
    return attachBalances(party, await loadVisibleBalances(context, [party]));
  },
});
