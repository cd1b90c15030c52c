import { isEqual, isPlainObject, omit, union } from 'es-toolkit';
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

const AUTOMATIC_PROPERTIES = ['hlc', 'deviceId', 'schemaVersion', 'hasStoredAmounts'];

/** What users have entered, without the properties that the app keeps by itself. */
export function getRecordContent(record: MasterRecord): Record<string, unknown> {
  const properties: Record<string, unknown> = masterRecordSchema.parse(record);
  return omit(properties, AUTOMATIC_PROPERTIES);
}

/** Null stands for a value that has no readable form, such as a PIN hash. */
export type FieldValue = string | boolean | null;

export interface FieldDifference {
  field: string;
  /** The unit whose price it is, if the item has several. */
  unitName?: string;
  current: FieldValue;
  loser: FieldValue;
}

/** A version that has not been stored yet can name a currency that this device lacks. */
async function getCurrencyScale(db: Db, currencyCode: string): Promise<CurrencyScale> {
  return (await findMasterRecord(db, 'currency', currencyCode)) ?? getBaseCurrency(db);
}

async function describeItem(db: Db, { units, groupId, ...item }: Item): Promise<Record<string, unknown>> {
  const currency = await getCurrencyScale(db, item.priceCurrency);
  const prices = units.flatMap((unit) =>
    (['retailPrice', 'wholesalePrice'] as const).map((field): [string, string | undefined] => {
      const price = unit[field];
      return [`${field}:${unit.id}`, price ? formatPrice(price, currency) : undefined];
    }),
  );
  return {
    ...item,
    group: groupId && (await findMasterRecord(db, 'itemGroup', groupId))?.name,
    cost: item.cost && formatPrice(item.cost, await getBaseCurrency(db)),
    minimumStockThousandths: formatQuantity(item.minimumStockThousandths),
    unitNames: units.map(({ name, factor }) => `${name} ×${factor}`).join(' / '),
    ...Object.fromEntries(prices),
    barcodes: units.flatMap((unit) => unit.barcodes).join('\n'),
  };
}

/** The record's fields, with amounts and references as users read them. A unit's field is named `field:unitId`. */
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
      const exchangeRate = `${foreign} ${record.id} = ${base} ${(await getBaseCurrency(db)).id}`;
      return { ...record, exchangeRate, cashIncrement: formatAmount(record.cashIncrement, record) };
    }
    case 'user':
      return { ...record, permissionCount: record.permissions.length };
    case 'featureSetting':
      return isPlainObject(record.value) ? { ...record.value, isDeleted: record.isDeleted } : record;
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

function findUnitName(record: MasterRecord, unitId: string | undefined): string | undefined {
  if (record.kind !== 'item' || record.units.length === 1) return undefined;
  return record.units.find(({ id }) => id === unitId)?.name;
}

export async function listFieldDifferences(
  db: Db,
  current: MasterRecord,
  loser: MasterRecord,
): Promise<FieldDifference[]> {
  const getFields = async (record: MasterRecord): Promise<Record<string, unknown>> =>
    omit(await describeRecord(db, masterRecordSchema.parse(record)), AUTOMATIC_PROPERTIES);
  const currentFields = await getFields(current);
  const loserFields = await getFields(loser);
  return union(Object.keys(currentFields), Object.keys(loserFields))
    .filter((field) => !isEqual(currentFields[field], loserFields[field]))
    .map((key) => {
      const [field = key, unitId] = key.split(':');
      const unitName = findUnitName(current, unitId) ?? findUnitName(loser, unitId);
      const values = { current: toFieldValue(currentFields[key]), loser: toFieldValue(loserFields[key]) };
      return { field, ...(unitName && { unitName }), ...values };
    });
}
