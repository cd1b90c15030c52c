import { toSqlList, type Db } from '../../database';
import { PARTY_ACCOUNTS, type AccessRule, type Party } from '../../domain';
import {
  buildCursorFilter,
  buildPage,
  buildSearchFilter,
  defineQuery,
  loadMasterRecords,
  PAGE_SIZE,
  type Page,
  type PageRequest,
} from '../shared';

/** Whoever posts a document for a party can see parties and their balances. */
export const VIEW_PARTIES: AccessRule = [
  'parties.manage',
  'sales.create',
  'sales.return',
  'purchases.manage',
  'debts.collect',
  'debts.pay',
  'cheques.manage',
  'reports.view',
  'documents.viewAll',
];

export interface PartyWithBalances {
  party: Party;
  /** The non-zero balances. Positive when the party owes the shop. */
  balances: { currency: string; amount: number }[];
}

export interface PartySearch extends PageRequest {
  searchText?: string;
  /** A party of type `both` matches either role. */
  role?: 'customer' | 'supplier' | null;
}

async function loadParties(db: Db, partyIds: string[]): Promise<(partyId: string) => PartyWithBalances> {
  const getPartyRecord = await loadMasterRecords(db, 'party', partyIds);
  const rows = await db
    .selectFrom('account_balances')
    .select(({ fn }) => ['subledgerId', 'currency', fn.sum<number>('amount').as('amount')])
    .where('account', 'in', PARTY_ACCOUNTS)
    .where('subledgerId', 'in', toSqlList(partyIds))
    .groupBy(['subledgerId', 'currency'])
    .execute();
  return (partyId) => ({
    party: getPartyRecord(partyId),
    balances: rows
      .filter((row) => row.subledgerId === partyId && row.amount !== 0)
      .map(({ currency, amount }) => ({ currency, amount })),
  });
}

export const searchParties = defineQuery({
  permission: VIEW_PARTIES,
  async run({ db }, search: PartySearch): Promise<Page<PartyWithBalances>> {
    let query = db
      .selectFrom('parties')
      .select(['id', 'searchText'])
      .where(buildSearchFilter('searchText', search.searchText))
      .where(buildCursorFilter(['searchText', 'id'], '>', search.cursor))
      .where('isDeleted', '=', 0);
    if (search.role) query = query.where('type', 'in', [search.role, 'both']);
    const rows = await query.orderBy('searchText').orderBy('id').limit(PAGE_SIZE).execute();
    const partyIds = rows.map((row) => row.id);
    const { nextCursor } = buildPage(rows, (row) => [row.searchText, row.id]);
    return { rows: partyIds.map(await loadParties(db, partyIds)), nextCursor };
  },
});

export const getParty = defineQuery({
  permission: VIEW_PARTIES,
  async run({ db }, partyId: string): Promise<PartyWithBalances> {
    const getLoadedParty = await loadParties(db, [partyId]);
    return getLoadedParty(partyId);
  },
});
