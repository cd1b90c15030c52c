import { uniq } from 'es-toolkit';
import { sql } from 'kysely';
import { z } from 'zod';
import { STOCKLESS_ITEM_CONDITION, type Db } from '../../database';
import { addCalendarDays, PARTY_ACCOUNTS, type MasterKind } from '../../domain';
import { findBankAccountUse } from '../accounts';
import { isCurrencyInUse, isUsedInDocuments } from '../currencies';
import {
  findLocalValue,
  getMasterRecord,
  getPeriodLock,
  getShopSettings,
  listMasterRecords,
  saveLocalValue,
  saveMasterRecord,
  type WriteContext,
} from '../framework';
import { getLastSequences } from './checkpoints';
import { SYNC_ID_PREFIX } from './syncState';

// A command refuses to delete a record in use, but it cannot see what an offline device does with the record meanwhile.

const CHECKED_SEQUENCE_ID = `${SYNC_ID_PREFIX}checkedRecordSequence`;

/** The deleted items and the services that have a row in `table`. */
function listStocklessItems(db: Db, table: 'item_balances' | 'unstocked_sales') {
  return db
    .selectFrom('items')
    .select(['id', 'isDeleted'])
    .where(sql.raw<boolean>(STOCKLESS_ITEM_CONDITION))
    .where((builder) => builder.exists(builder.selectFrom(table).select('itemId').whereRef('itemId', '=', 'id')))
    .execute();
}

async function restoreItems(context: WriteContext): Promise<string[]> {
  const stockedIds = (await listStocklessItems(context.db, 'item_balances')).map(({ id }) => id);
  const soldItems = await listStocklessItems(context.db, 'unstocked_sales');
  const ids = uniq([...stockedIds, ...soldItems.filter(({ isDeleted }) => isDeleted).map(({ id }) => id)]);
  for (const id of ids) {
    const item = await getMasterRecord(context.db, 'item', id);
    await saveMasterRecord(context, 'item', {
      ...item,
      isDeleted: false,
      isActive: item.isActive || item.isDeleted,
      isService: item.isService && !stockedIds.includes(id),
    });
  }
  return ids;
}

/** Restores the deleted parties that have a balance or an outstanding cheque. */
async function restoreParties(context: WriteContext): Promise<string[]> {
  const { db } = context;
  const deletedIds = db.selectFrom('parties').select('id').where('isDeleted', '=', sql.lit(1));
  const debtors = db
    .selectFrom('account_balances')
    .select('subledgerId as id')
    .where('account', 'in', PARTY_ACCOUNTS)
    .where('subledgerId', 'in', deletedIds)
    .groupBy(['subledgerId', 'currency'])
    .having(({ fn }) => fn.sum('amount'), '<>', 0);
  const chequeParties = db
    .selectFrom('account_balances')
    // The cross joins keep this order. SQLite would otherwise read every document of each deleted party.
    .crossJoin('documents')
    .crossJoin('parties')
    .select('parties.id')
    .where('account', 'in', ['chequesReceivable', 'chequesPayable'])
    .whereRef('documents.id', '=', 'subledgerId')
    .whereRef('parties.id', '=', 'partyId')
    .where('isDeleted', '=', 1);
  const ids = (await debtors.union(chequeParties).execute()).map(({ id }) => id);
  for (const id of ids)
    await saveMasterRecord(context, 'party', { ...(await getMasterRecord(db, 'party', id)), isDeleted: false });
  return ids;
}

/** For a kind that has few records. */
async function restoreUsedRecords<Kind extends MasterKind>(
  context: WriteContext,
  kind: Kind,
  isInUse: (db: Db, id: string) => Promise<boolean>,
): Promise<string[]> {
  const ids: string[] = [];
  for (const record of await listMasterRecords(context.db, kind, { includeDeleted: true })) {
    if (!record.isDeleted || !(await isInUse(context.db, record.id))) continue;
    await saveMasterRecord(context, kind, { ...record, isDeleted: false });
    ids.push(record.id);
  }
  return ids;
}

async function isWarehouseInUse(db: Db, id: string): Promise<boolean> {
  const devices = await listMasterRecords(db, 'device');
  if (devices.some(({ warehouseId, isRevoked }) => warehouseId === id && !isRevoked)) return true;
  const batches = db.selectFrom('batch_balances').select('itemId').where('warehouseId', '=', id);
  return (await batches.limit(sql.lit(1)).executeTakeFirst()) !== undefined;
}

async function isCategoryInUse(db: Db, id: string): Promise<boolean> {
  return (await listMasterRecords(db, 'recurringExpense')).some(({ categoryId }) => categoryId === id);
}

/** Looking for a currency in every item and party is slow, so it is done only after master data has changed. */
async function restoreCurrencies(context: WriteContext): Promise<string[]> {
  const sequence = (await getLastSequences(context.db)).master_data;
  if (sequence === (await findLocalValue(context.db, CHECKED_SEQUENCE_ID, z.int())))
    return restoreUsedRecords(context, 'currency', isUsedInDocuments);
  await saveLocalValue(context, CHECKED_SEQUENCE_ID, sequence);
  return restoreUsedRecords(context, 'currency', isCurrencyInUse);
}

/** A closed year fixes the month in which the fiscal year starts. */
async function restoreFiscalYearStart(context: WriteContext): Promise<string[]> {
  const { closedThrough } = await getPeriodLock(context.db);
  if (closedThrough === null) return [];
  const settings = await getShopSettings(context.db);
  const fiscalYearStartMonth = Number(addCalendarDays(closedThrough, 1).slice(5, 7));
  if (settings.fiscalYearStartMonth === fiscalYearStartMonth) return [];
  await saveMasterRecord(context, 'shopSettings', { ...settings, fiscalYearStartMonth });
  return [settings.id];
}

/**
 * Undoes the deletion of each record that is in use, and any other change that the record's use forbids. Returns
 * their IDs. Call it after a whole exchange: a customer's deletion can arrive before the payment that allowed it.
 */
export async function restoreRecordsInUse(context: WriteContext): Promise<string[]> {
  return [
    ...(await restoreFiscalYearStart(context)),
    ...(await restoreItems(context)),
    ...(await restoreParties(context)),
    ...(await restoreUsedRecords(context, 'warehouse', isWarehouseInUse)),
    ...(await restoreUsedRecords(
      context,
      'moneyAccount',
      async (db, id) => (await findBankAccountUse(db, id)) !== null,
    )),
    ...(await restoreUsedRecords(context, 'expenseCategory', isCategoryInUse)),
    // Last, since a restored record can refer to a currency.
    ...(await restoreCurrencies(context)),
  ];
}
