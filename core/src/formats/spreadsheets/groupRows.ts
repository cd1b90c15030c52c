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

/** For `keys` that the group does not have: true if it has others in their scope, such as another barcode of a unit. */
function isOtherRecord(group: RowGroup<RecordRow>, keys: readonly RecordKey[]): boolean {
  return keys.some(({ scope }) => group.keys.some((key) => key.scope === scope));
}

/** Joins the rows that describe one record: by ID, then by key, then by name. A row that contradicts another is an error. */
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
      .find((group) => group && (group.id ?? row.id) === (row.id ?? group.id));
    if (owner) return owner;
    const namesake = lastGroupByName.get(nameKey);
    return namesake && !isOtherRecord(namesake, keys) ? namesake : undefined;
  }

  function findError(
    row: Row,
    nameKey: string,
    keys: readonly RecordKey[],
    group: RowGroup<Row>,
  ): Omit<RowError, 'row'> | null {
    if (keys.length === 0 && repeatedNames.has(nameKey) && group !== groups.at(-1))
      return { field: 'name', code: 'rowNameAmbiguous', parameters: {} };
    for (const { field, scope, value } of keys) {
      const owner = ownerByKey.get(value);
      if (owner && (owner.group !== group || owner.scope !== scope || group.nameKey !== nameKey))
        return { field, code: 'rowKeyRepeated', parameters: { otherRow: owner.row } };
    }
    for (const attribute of group.rows[0] === row ? [] : rules.listAttributes(row)) {
      const known = attribute.value === null ? undefined : attributeByKey.get(getAttributeKey(group, attribute));
      if (known && known.value !== attribute.value)
        return { field: attribute.field, code: 'rowConflicts', parameters: { otherRow: known.row } };
    }
    return null;
  }

  function addRow(row: Row, keys: readonly RecordKey[], group: RowGroup<Row>): void {
    if (group.rows[0] === row) {
      if (lastGroupByName.has(group.nameKey)) repeatedNames.add(group.nameKey);
      lastGroupByName.set(group.nameKey, group);
      groups.push(group);
    } else group.rows.push(row);
    group.id ??= row.id;
    for (const key of keys.filter(({ value }) => !ownerByKey.has(value))) {
      group.keys.push(key);
      ownerByKey.set(key.value, { group, scope: key.scope, row: row.row });
    }
  }

  /** Most records have one row, so the attributes of a row are indexed only when another one follows it. */
  function indexLastRow(group: RowGroup<Row>): void {
    const row = group.rows.at(-1) ?? group.rows[0];
    for (const attribute of rules.listAttributes(row).filter(({ value }) => value !== null))
      attributeByKey.set(getAttributeKey(group, attribute), { ...attribute, row: row.row });
  }

  await visitInSlices(rows, (row) => {
    const nameKey = normalizeSearchText(row.name);
    const idKeys: RecordKey[] = row.id === null ? [] : [{ field: 'id', scope: '#id', value: `#${row.id}` }];
    const keys = [...idKeys, ...rules.listKeys(row)];
    const group = findGroup(row, nameKey, keys) ?? { id: row.id, nameKey, keys: [], rows: [row] };
    if (group.rows[0] !== row) indexLastRow(group);
    const error = findError(row, nameKey, keys, group);
    if (error) errors.push({ ...error, row: row.row });
    else addRow(row, keys, group);
  });
  return { groups, errors };
}
