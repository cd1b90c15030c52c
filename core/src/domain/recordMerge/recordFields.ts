import { isPlainObject, mapKeys, omit, pick } from 'es-toolkit';
import { ROLE_DEFAULTS, type Currency, type MasterKind, type MasterRecord } from '../masterData';
import { toMajorUnits, toMinorUnits } from '../values';
import { selectPlainValues, selectPrefixedValues, type FieldValues } from './fieldValues';
import { BASE_UNIT_FIELD, joinItem, splitItem, type BaseUnitValue } from './itemFields';

export type RecordIdentity = Pick<MasterRecord, 'kind' | 'id'>;

const HEADER_PROPERTIES = ['id', 'kind', 'schemaVersion', 'hlc', 'deviceId', 'versionVector', 'fieldVersions'];
/** RxDB adds it to a record that it replicates. */
const REPLICATION_PROPERTY = '_deleted';

const GROUP_PREFIX = 'group:';
const SETTING_PREFIX = 'value:';

/** The properties that only make sense together, and so merge as one field. Any other property is a field. */
const FIELD_GROUPS: Record<MasterKind, Record<string, string[]>> = {
  currency: { decimals: ['decimals', 'hasStoredAmounts'] },
  device: { warehouse: ['warehouseId', 'formerBranches'] },
  expenseCategory: {},
  featureSetting: {},
  item: {},
  itemGroup: {},
  moneyAccount: {},
  party: { creditLimit: ['currency', 'creditLimit'] },
  pinCredential: { pin: ['salt', 'hash', 'iterationCount'] },
  rateChange: {},
  recurringExpense: { amount: ['currency', 'amount'], cycle: ['period', 'anchorDate'] },
  shopSettings: {},
  user: { role: ['role', 'permissions'] },
  warehouse: {},
};

export const DECIMALS_FIELD = `${GROUP_PREFIX}decimals`;

/** The settings whose `value` has independent properties. Any other setting's `value` is one field. */
const COMPOSITE_SETTING_IDS = ['setting:letterhead'];

/** A value with a higher priority wins over a later one, since posted documents depend on it. */
export function getValuePriority(field: string, value: unknown): number {
  if (field === BASE_UNIT_FIELD) return (value as BaseUnitValue).unitConversionHlc ?? 0;
  if (field === DECIMALS_FIELD) return (value as Currency).hasStoredAmounts ? 1 : 0;
  return 0;
}

function splitContent(content: FieldValues, record: MasterRecord): FieldValues {
  if (record.kind === 'item') return splitItem(content, record);
  // In major units, since `decimals` can change.
  if (record.kind === 'currency')
    return {
      ...content,
      cashIncrement: record.cashIncrement === 1 ? null : toMajorUnits(record.cashIncrement, record),
    };
  if (COMPOSITE_SETTING_IDS.includes(record.id) && isPlainObject(content.value))
    return { ...omit(content, ['value']), ...mapKeys(content.value, (_, key) => SETTING_PREFIX + String(key)) };
  return content;
}

export function splitRecord(record: MasterRecord): FieldValues {
  const content: FieldValues = omit<FieldValues, string>(record, [...HEADER_PROPERTIES, REPLICATION_PROPERTY]);
  const groups = Object.entries(FIELD_GROUPS[record.kind]);
  const groupedProperties = groups.flatMap(([, properties]) => properties);
  const values = {
    ...omit(splitContent(content, record), groupedProperties),
    ...Object.fromEntries(groups.map(([name, properties]) => [GROUP_PREFIX + name, pick(content, properties)])),
  };
  // Drops undefined properties as storage does, so that they do not count as differences.
  return JSON.parse(JSON.stringify(values)) as FieldValues;
}

/** Reverses `splitRecord`, without the header. The result is valid for any mixture of two devices' values. */
export function joinRecord({ kind, id }: RecordIdentity, values: FieldValues): FieldValues {
  if (kind === 'item') return joinItem(values);
  const groups = [...selectPrefixedValues<FieldValues>(values, GROUP_PREFIX).values()];
  const content: FieldValues = {
    ...selectPlainValues(values),
    ...Object.fromEntries(groups.flatMap(Object.entries)),
  };
  if (kind === 'currency') {
    const { cashIncrement, decimals } = content as { cashIncrement: string | null; decimals: number };
    return { ...content, cashIncrement: Math.max(1, toMinorUnits(cashIncrement ?? 0, { decimals })) };
  }
  if (kind === 'user' && content.role === 'owner')
    return { ...content, maxDiscountPercent: ROLE_DEFAULTS.owner.maxDiscountPercent };
  if (COMPOSITE_SETTING_IDS.includes(id))
    return { value: Object.fromEntries(selectPrefixedValues(values, SETTING_PREFIX)), ...content };
  return content;
}
