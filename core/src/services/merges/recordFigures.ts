import { parseItemBalanceRow, toSqlList, type Db } from '../../database';
import {
  EMPTY_ITEM_BALANCE,
  hasPermission,
  PARTY_ACCOUNTS,
  type Item,
  type ItemBalance,
  type Party,
  type User,
} from '../../domain';
import type { CurrencyAmount } from '../../domain/accounts';
import { redactItemCost } from '../items';

/** What a preview shows of a party. */
export interface PartyFigures {
  party: Party;
  /** The non-zero balances. Positive when the party owes the shop. */
  balances: CurrencyAmount[];
  documentCount: number;
}

/** What a preview shows of an item. */
export interface ItemFigures {
  item: Item;
  quantityThousandths: number;
  /** Null for a user without `costs.view`. */
  value: number | null;
}

/** The figures are the sums over `partyIds`. */
export async function loadPartyFigures(db: Db, party: Party, partyIds = [party.id]): Promise<PartyFigures> {
  const balances = await db
    .selectFrom('account_balances')
    .select(({ fn }) => ['currency', fn.sum<number>('amount').as('amount')])
    .where('account', 'in', PARTY_ACCOUNTS)
    .where('subledgerId', 'in', toSqlList(partyIds))
    .groupBy('currency')
    .execute();
  const { documentCount } = await db
    .selectFrom('documents')
    .select(({ fn }) => fn.countAll<number>().as('documentCount'))
    .where('partyId', 'in', toSqlList(partyIds))
    .executeTakeFirstOrThrow();
  return { party, balances: balances.filter(({ amount }) => amount !== 0), documentCount };
}

export async function loadItemBalance(db: Db, itemId: string): Promise<ItemBalance> {
  const row = await db.selectFrom('item_balances').selectAll().where('itemId', '=', itemId).executeTakeFirst();
  return row ? parseItemBalanceRow(row) : EMPTY_ITEM_BALANCE;
}

export function buildItemFigures(user: User, item: Item, { quantityThousandths, value }: ItemBalance): ItemFigures {
  const visibleValue = hasPermission(user, 'costs.view') ? value : null;
  return { item: redactItemCost(user, item), quantityThousandths, value: visibleValue };
}
