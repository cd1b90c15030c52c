import { isEqual, omit, union } from 'es-toolkit';
import type { Db } from '../../database';
import {
  formatAmount,
  formatPrice,
  formatQuantity,
  masterRecordSchema,
  type CurrencyScale,
  type Item,
  type MasterRecord,
} from '../../domain';
import { findMasterRecord, getBaseCurrency } from '../framework';

/** The fields that describe a write, not the record's content. */
export const VERSION_FIELDS = ['hlc', 'deviceId', 'schemaVersion'] as const;

/** Null stands for a value that has no readable form, such as a PIN hash. */
export type FieldValue = string | boolean | null;

export interface FieldDifference {
  field: string;
  current: FieldValue;
  loser: FieldValue;
}

/** A version that has not been stored yet can name a currency that this device lacks. */
async function getCurrencyScale(db: Db, currencyCode: string): Promise<CurrencyScale> {
  return (await findMasterRecord(db, 'currency', currencyCode)) ?? getBaseCurrency(db);
}

async function describeItem(db: Db, { units, groupId, ...item }: Item): Promise<Record<string, unknown>> {
  const currency = await getCurrencyScale(db, item.priceCurrency);
  const listPrices = (prices: (string | null)[]): string =>
    prices.map((price) => (price ? formatPrice(price, currency) : '—')).join(' / ');
  return {
    ...item,
    group: groupId && (await findMasterRecord(db, 'itemGroup', groupId))?.name,
    cost: item.cost && formatPrice(item.cost, await getBaseCurrency(db)),
    minimumStockThousandths: formatQuantity(item.minimumStockThousandths),
    unitNames: units.map(({ name, factor }) => `${name} ×${factor}`).join(' / '),
    retailPrice: listPrices(units.map((unit) => unit.retailPrice)),
    wholesalePrice: listPrices(units.map((unit) => unit.wholesalePrice)),
    barcodes: units.flatMap((unit) => unit.barcodes).join('\n'),
  };
}

/** The record's fields, with amounts and references as users read them. */
async function describeRecord(db: Db, record: MasterRecord): Promise<Record<string, unknown>> {
  switch (record.kind) {
    case 'item':
      return describeItem(db, record);
    case 'party': {
      const currency = await getCurrencyScale(db, record.currency);
      return { ...record, creditLimit: record.creditLimit === null ? '' : formatAmount(record.creditLimit, currency) };
    }
    case 'currency': {
      const { foreign, base } = record.exchangeRate;
      return { ...record, exchangeRate: `${foreign} ${record.id} = ${base} ${(await getBaseCurrency(db)).id}` };
    }
    case 'user':
      return { ...record, permissionCount: record.permissions.length };
    case 'pinCredential':
      return { credential: record };
    default:
      return record;
  }
}

function toFieldValue(value: unknown): FieldValue {
  if (value === null || value === undefined) return '';
  if (typeof value === 'number') return String(value);
  return typeof value === 'string' || typeof value === 'boolean' ? value : null;
}

export async function listFieldDifferences(
  db: Db,
  current: MasterRecord,
  loser: MasterRecord,
): Promise<FieldDifference[]> {
  const getFields = async (record: MasterRecord): Promise<Record<string, unknown>> =>
    omit(await describeRecord(db, masterRecordSchema.parse(record)), VERSION_FIELDS);
  const currentFields = await getFields(current);
  const loserFields = await getFields(loser);
  return union(Object.keys(currentFields), Object.keys(loserFields))
    .filter((field) => !isEqual(currentFields[field], loserFields[field]))
    .map((field) => ({ field, current: toFieldValue(currentFields[field]), loser: toFieldValue(loserFields[field]) }));
}
