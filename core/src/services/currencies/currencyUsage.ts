import { sql } from 'kysely';
import { BUSINESS_DOCUMENT_TYPES } from '../../domain';
import type { Db } from '../../database';
import { getShopSettings } from '../framework';

async function isUsedInDocuments(db: Db, code: string): Promise<boolean> {
  const { baseCurrency } = await getShopSettings(db);
  const query =
    code === baseCurrency
      ? db.selectFrom('documents').select('currency').where('type', 'in', BUSINESS_DOCUMENT_TYPES).limit(1)
      : db.selectFrom('used_currencies').select('currency').where('currency', '=', code);
  return (await query.executeTakeFirst()) !== undefined;
}

/** True when a document of any status or a credit limit stores minor units of the currency. */
export async function hasStoredAmounts(db: Db, code: string): Promise<boolean> {
  if (await isUsedInDocuments(db, code)) return true;
  const { rows } = await sql`
    SELECT 1 FROM master_data
    WHERE kind = 'party' AND data ->> 'currency' = ${code} AND data ->> 'creditLimit' > 0 LIMIT 1`.execute(db);
  return rows.length > 0;
}

/** True for the base currency, and for one that a document or another master record refers to. */
export async function isCurrencyInUse(db: Db, code: string): Promise<boolean> {
  if (code === (await getShopSettings(db)).baseCurrency || (await isUsedInDocuments(db, code))) return true;
  const { rows } = await sql`
    SELECT 1 FROM master_data
    WHERE kind IN ('item', 'party', 'moneyAccount', 'recurringExpense') AND NOT data ->> 'isDeleted'
      AND ${code} IN (data ->> 'priceCurrency', data ->> 'currency', data ->> 'defaultCurrency')
    LIMIT 1`.execute(db);
  return rows.length > 0;
}
