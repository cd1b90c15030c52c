import { createJsonFieldSelector, type Db } from '../../database';
import {
  BUSINESS_DOCUMENT_TYPES,
  type Item,
  type MasterRecord,
  type MoneyAccount,
  type Party,
  type RecurringExpense,
} from '../../domain';
import { findMasterRecord, getShopSettings } from '../framework';

const selectPartyField = createJsonFieldSelector<Party>('data');
const IS_DELETED = createJsonFieldSelector<MasterRecord>('data')('isDeleted');

/** The field in which each kind of master record refers to a currency. */
const CURRENCY_REFERENCES = [
  { kind: 'item', field: createJsonFieldSelector<Item>('data')('priceCurrency') },
  { kind: 'party', field: selectPartyField('currency') },
  { kind: 'moneyAccount', field: createJsonFieldSelector<MoneyAccount>('data')('defaultCurrency') },
  { kind: 'recurringExpense', field: createJsonFieldSelector<RecurringExpense>('data')('currency') },
] as const;

export async function isUsedInDocuments(db: Db, code: string): Promise<boolean> {
  const { baseCurrency } = await getShopSettings(db);
  const query =
    code === baseCurrency
      ? db.selectFrom('documents').select('currency').where('type', 'in', BUSINESS_DOCUMENT_TYPES).limit(1)
      : db.selectFrom('used_currencies').select('currency').where('currency', '=', code);
  return (await query.executeTakeFirst()) !== undefined;
}

/** True when a document of any status or a credit limit stores minor units of the currency. */
export async function hasStoredAmounts(db: Db, code: string): Promise<boolean> {
  if ((await findMasterRecord(db, 'currency', code))?.hasStoredAmounts) return true;
  // Amounts of schema version 1 or 2 did not mark their currency.
  if (await isUsedInDocuments(db, code)) return true;
  const partyWithLimit = await db
    .selectFrom('master_data')
    .select('id')
    .where('kind', '=', 'party')
    .where(selectPartyField('currency'), '=', code)
    .where(selectPartyField('creditLimit'), '>', 0)
    .limit(1)
    .executeTakeFirst();
  return partyWithLimit !== undefined;
}

/** True for the base currency, and for one that a document or another master record refers to. */
export async function isCurrencyInUse(db: Db, code: string): Promise<boolean> {
  if (code === (await getShopSettings(db)).baseCurrency || (await isUsedInDocuments(db, code))) return true;
  for (const { kind, field } of CURRENCY_REFERENCES) {
    const record = await db
      .selectFrom('master_data')
      .select('id')
      .where('kind', '=', kind)
      .where(field, '=', code)
      .where(IS_DELETED, '=', 0)
      .limit(1)
      .executeTakeFirst();
    if (record) return true;
  }
  return false;
}
