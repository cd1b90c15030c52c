import { normalizeSearchText } from '@retail/common/text';
import { visitInSlices } from '../../platform';
import type { Field } from './fields';
import type { RowError } from './table';

export interface RecordRow {
  row: number;
  /** The record's ID in the shop that exported the file. */
  id: string | null;
  name: string;
}

/** A value that the rows of one record must agree on. `scope` is the unit that it describes. */
export interface Attribute {
  field: Field;
  scope?: string;
  value: string | number | boolean | null;
}

/** A value that belongs to one record only, such as a barcode. */
export interface RecordKey extends Attribute {
  value: string;
}

export interface GroupingRules<Row> {
  listKeys: (row: Row) => RecordKey[];
  listAttributes: (row: Row) => Attribute[];
}

/** The rows of one item or party. */
export interface RowGroup<Row> {
  id: string | null;
  nameKey: string;
  keys: RecordKey[];
  rows: [Row, ...Row[]];
}

function getAttributeKey(group: RowGroup<RecordRow>, { field, scope }: Attribute): string {
  return `${group.rows[0].row}|${field}|${scope ?? ''}`;
}

/** True if `group` already has a key in the `scope` of one of `keys`, such as another barcode for the same unit. */
function hasKeyInSameScope(group: RowGroup<RecordRow>, keys: readonly RecordKey[]): boolean {
  return keys.some(({ scope }) => group.keys.some((key) => key.scope === scope));
}

function areIdsCompatible(firstId: string | null, secondId: string | null): boolean {
  return firstId === null || secondId === null || firstId === secondId;
}

/** Groups the rows of each record: by ID, then by key, then by name. A row that conflicts with another is an error. */
export async function groupRows<Row extends RecordRow>(
  rows: readonly Row[],
  rules: GroupingRules<Row>,
): Promise<{ groups: RowGroup<Row>[]; errors: RowError[] }> {
  const groups: RowGroup<Row>[] = [];
  const errors: RowError[] = [];
  const lastGroupByName = new Map<string, RowGroup<Row>>();
  const repeatedNames = new Set<string>();
  const ownerByKey = new Map<string, { group: RowGroup<Row>; scope?: string; row: number }>();
  const attributeByKey = new Map<string, Attribute & { row: number }>();

  function findGroup(row: Row, nameKey: string, keys: readonly RecordKey[]): RowGroup<Row> | undefined {
    const owner = keys
      .map(({ value }) => ownerByKey.get(value)?.group)
      .find((group) => group && areIdsCompatible(group.id, row.id));
    if (owner) return owner;
    const sameNameGroup = lastGroupByName.get(nameKey);
    return sameNameGroup && !hasKeyInSameScope(sameNameGroup, keys) ? sameNameGroup : undefined;
  }

  /** `group` is undefined for a row that starts a new record. */
  function findError(
    row: Row,
    nameKey: string,
    keys: readonly RecordKey[],
    group: RowGroup<Row> | undefined,
  ): Omit<RowError, 'row'> | null {
    // A row without keys cannot choose among records of one name, unless it continues the latest record.
    if (keys.length === 0 && repeatedNames.has(nameKey) && group !== groups.at(-1))
      return { field: 'name', code: 'rowNameAmbiguous', parameters: {} };
    for (const { field, scope, value } of keys) {
      const owner = ownerByKey.get(value);
      if (owner && (owner.group !== group || owner.scope !== scope || owner.group.nameKey !== nameKey))
        return { field, code: 'rowKeyRepeated', parameters: { otherRow: owner.row } };
    }
    if (!group) return null;
    for (const attribute of rules.listAttributes(row).filter(({ value }) => value !== null)) {
      const previous = attributeByKey.get(getAttributeKey(group, attribute));
      if (previous && previous.value !== attribute.value)
        return { field: attribute.field, code: 'rowConflicts', parameters: { otherRow: previous.row } };
    }
    return null;
  }

  function startGroup(row: Row, nameKey: string): RowGroup<Row> {
    const group: RowGroup<Row> = { id: row.id, nameKey, keys: [], rows: [row] };
    if (lastGroupByName.has(nameKey)) repeatedNames.add(nameKey);
    lastGroupByName.set(nameKey, group);
    groups.push(group);
    return group;
  }

  function addKeys(group: RowGroup<Row>, row: Row, keys: readonly RecordKey[]): void {
    group.id ??= row.id;
    for (const key of keys.filter(({ value }) => !ownerByKey.has(value))) {
      group.keys.push(key);
      ownerByKey.set(key.value, { group, scope: key.scope, row: row.row });
    }
  }

  /**
   * Adds the last row's attributes to `attributeByKey`. It runs only when a group gets a further row, which is rare.
   */
  function indexLastRow(group: RowGroup<Row>): void {
    const row = group.rows.at(-1) ?? group.rows[0];
    for (const attribute of rules.listAttributes(row).filter(({ value }) => value !== null))
      attributeByKey.set(getAttributeKey(group, attribute), { ...attribute, row: row.row });
  }

  await visitInSlices(rows, (row) => {
    const nameKey = normalizeSearchText(row.name);
    const idKeys: RecordKey[] = row.id === null ? [] : [{ field: 'id', scope: '#id', value: `#${row.id}` }];
    const keys = [...idKeys, ...rules.listKeys(row)];
    const group = findGroup(row, nameKey, keys);
    if (group) indexLastRow(group);
    const error = findError(row, nameKey, keys, group);
    if (error) {
      errors.push({ ...error, row: row.row });
      return;
    }
    if (group) group.rows.push(row);
    addKeys(group ?? startGroup(row, nameKey), row, keys);
  });
  return { groups, errors };
}
