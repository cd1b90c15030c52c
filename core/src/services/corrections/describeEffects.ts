import { compact, groupBy, sumBy, uniq } from 'es-toolkit';
import { loadKeptIds, parseBatchRow, toSqlList, type Db } from '../../database';
import {
  ALL_DATES,
  CHART_OF_ACCOUNTS,
  getBatchQuantity,
  getDocumentEffects,
  hasPermission,
  isPartyAccount,
  LEDGER_ACCOUNTS,
  negate,
  PARTY_ACCOUNTS,
  subtractBatches,
  type BatchQuantity,
  type MoneyAccount,
  type PostedDocument,
  type StockedBatch,
} from '../../domain';
import type { CurrencyAmount } from '../../domain/accounts';
import { buildMoneyQuestion, type MoneyQuestion } from '../../domain/corrections';
import { getMasterRecord, loadMasterRecords, type ServiceContext } from '../framework';
import { getAccountTotals } from '../ledger';
import { listBalanceChanges, loadBalances } from './balanceChanges';
import type { MoneyDifference } from './moneyDifference';
import { inferMoneyAnswer } from './moneyEvidence';
import type { VoidTarget } from './voidRules';

/** `quantityThousandths` is the change of a batch in a warehouse. */
export interface StockEffect extends StockedBatch {
  itemName: string;
  unitName: string;
  /** The quantity that remains, if the change leaves it below zero. */
  negativeThousandths: number | null;
}

/** The change of a balance. It has no balance itself, which a cashier must not learn before counting. */
export interface MoneyEffect extends CurrencyAmount {
  account: Pick<MoneyAccount, 'id' | 'type' | 'name'>;
  isOverdrawn: boolean;
}

/** `amount` is positive if the party owes more, or is owed less. */
export interface DebtEffect extends CurrencyAmount {
  partyId: string;
  partyName: string;
  /** True if the change is on what the shop owes the party as a supplier. */
  isPayable: boolean;
}

/** The difference between the books before and after a transaction. */
export interface BookChanges {
  stock: StockEffect[];
  money: MoneyEffect[];
  debts: DebtEffect[];
  /** The change of the shortages that cash counts have found, in the base currency. */
  cashShortage: number;
  /** In the base currency. Null for a user without `costs.view`. */
  profit: number | null;
}

/** What a void or a correction changes. */
export interface CorrectionEffects extends BookChanges {
  /** The other documents that are voided. */
  companions: Pick<PostedDocument, 'id' | 'type' | 'number'>[];
  moneyDifference: MoneyDifference;
  moneyQuestion: MoneyQuestion | null;
}

const PROFIT_ACCOUNTS = LEDGER_ACCOUNTS.filter((account) =>
  ['income', 'expense'].includes(CHART_OF_ACCOUNTS[account].category),
);

/** By item and warehouse. */
async function loadStockedBatches(db: Db, itemIds: readonly string[]): Promise<Record<string, StockedBatch[]>> {
  const rows = await db.selectFrom('batch_balances').selectAll().where('itemId', 'in', toSqlList(itemIds)).execute();
  const batches = rows.map((row) => ({ ...parseBatchRow(row), itemId: row.itemId, warehouseId: row.warehouseId }));
  return groupBy(batches, ({ itemId, warehouseId }) => `${itemId} ${warehouseId}`);
}

async function listStockEffects(before: Db, after: Db, documents: readonly PostedDocument[]): Promise<StockEffect[]> {
  const moves = documents.flatMap((document) => getDocumentEffects(document.type).buildStockMoves?.(document) ?? []);
  const statedIds = moves.map((move) => move.itemId);
  const itemIds = uniq(statedIds.map(await loadKeptIds(after, statedIds)));
  const getItem = await loadMasterRecords(after, 'item', itemIds);
  const oldBatches = await loadStockedBatches(before, itemIds);
  const newBatches = await loadStockedBatches(after, itemIds);

  return Object.entries({ ...oldBatches, ...newBatches }).flatMap(([key, [location]]) => {
    if (!location) return [];
    const { itemId, warehouseId } = location;
    const { name: itemName, units } = getItem(itemId);
    const batches: BatchQuantity[] = newBatches[key] ?? [];
    return subtractBatches(batches, oldBatches[key] ?? []).map((change) => {
      const remainder = getBatchQuantity(batches, change);
      const negativeThousandths = change.quantityThousandths < 0 && remainder < 0 ? remainder : null;
      return { ...change, itemId, warehouseId, itemName, unitName: units[0].name, negativeThousandths };
    });
  });
}

async function listMoneyEffects(before: Db, after: Db): Promise<MoneyEffect[]> {
  const accounts = ['cashRegister', 'bank', 'ownerBox'] as const;
  const balances = await loadBalances(after, accounts);
  const effects: MoneyEffect[] = [];
  for (const { subledgerId, currency, amount } of listBalanceChanges(await loadBalances(before, accounts), balances)) {
    const { id, type, name } = await getMasterRecord(after, 'moneyAccount', subledgerId);
    const balance = balances.find((row) => row.subledgerId === id && row.currency === currency)?.amount ?? 0;
    effects.push({ account: { id, type, name }, currency, amount, isOverdrawn: amount < 0 && balance < 0 });
  }
  return effects;
}

async function listDebtEffects(before: Db, after: Db, documents: readonly PostedDocument[]): Promise<DebtEffect[]> {
  const lines = documents.flatMap((document) => getDocumentEffects(document.type).buildJournalLines?.(document) ?? []);
  const partyIds = uniq(lines.filter(({ account }) => isPartyAccount(account)).map((line) => line.subledgerId));
  const getParty = await loadMasterRecords(after, 'party', partyIds);
  const changes = listBalanceChanges(
    await loadBalances(before, PARTY_ACCOUNTS, partyIds),
    await loadBalances(after, PARTY_ACCOUNTS, partyIds),
  );
  return changes.map(({ subledgerId: partyId, currency, amount }) => {
    const isPayable = lines.some((line) => line.subledgerId === partyId && line.account === 'payable');
    return { partyId, partyName: getParty(partyId).name, currency, amount, isPayable };
  });
}

/** Compares the transaction of `context`, which has posted or voided `documents`, with `committedDb`. */
export async function describeBookChanges(
  { db, user }: ServiceContext,
  committedDb: Db,
  documents: readonly PostedDocument[],
): Promise<BookChanges> {
  const oldTotals = await getAccountTotals(committedDb, ALL_DATES);
  const newTotals = await getAccountTotals(db, ALL_DATES);
  const profit = negate(sumBy(PROFIT_ACCOUNTS, (account) => newTotals[account] - oldTotals[account]));
  return {
    stock: await listStockEffects(committedDb, db, documents),
    money: await listMoneyEffects(committedDb, db),
    debts: await listDebtEffects(committedDb, db, documents),
    cashShortage: newTotals.cashOverAndShort - oldTotals.cashOverAndShort,
    profit: hasPermission(user, 'costs.view') ? profit : null,
  };
}

export async function describeEffects(
  context: ServiceContext,
  committedDb: Db,
  correction: VoidTarget & { replacement: PostedDocument | null; moneyDifference: MoneyDifference },
): Promise<CorrectionEffects> {
  const { document, companions, replacement, moneyDifference } = correction;
  const inferredAnswer = await inferMoneyAnswer(committedDb, document, moneyDifference.changes);
  return {
    ...(await describeBookChanges(context, committedDb, compact([document, ...companions, replacement]))),
    companions: companions.map(({ id, type, number }) => ({ id, type, number })),
    moneyDifference,
    moneyQuestion: buildMoneyQuestion(document, replacement, moneyDifference.changes, inferredAnswer),
  };
}
