import { normalizeSearchText } from '@retail/common/text';
import { compact, memoize, omit, uniq } from 'es-toolkit';
import { toSqlList } from '../../database';
import type { RecordRow, RowError, RowGroup, TableContent } from '../../formats/spreadsheets';
import { visitInSlices } from '../../platform';
import { deriveId, type ServiceContext } from '../framework';
import {
  mapAcceptedRows,
  RowRefusal,
  type ImportedKind,
  type ImportedRecord,
  type ImportEntry,
  type Importer,
} from './importer';
import { prepareUnusedIds, visitRecordPages } from './records';

type MatchingRules<Row, Kind extends ImportedKind> = Pick<
  Importer<Row, Kind, never>,
  'recordKind' | 'listKeys' | 'hasConflictingKeys'
>;

interface RecordIndex<StoredRecord> {
  byId: Map<string, StoredRecord>;
  byKey: Map<string, StoredRecord[]>;
  byName: Map<string, StoredRecord[]>;
}

function appendValue<Value>(map: Map<string, Value[]>, key: string, value: Value): void {
  const values = map.get(key);
  if (values) values.push(value);
  else map.set(key, [value]);
}

async function indexRecords<Row, Kind extends ImportedKind>(
  { db }: ServiceContext,
  rules: MatchingRules<Row, Kind>,
): Promise<RecordIndex<ImportedRecord<Kind>>> {
  const index: RecordIndex<ImportedRecord<Kind>> = { byId: new Map(), byKey: new Map(), byName: new Map() };
  await visitRecordPages(db, rules.recordKind, (records) => {
    for (const record of records) {
      index.byId.set(record.id, record);
      appendValue(index.byName, normalizeSearchText(record.name), record);
      for (const key of rules.listKeys(record)) appendValue(index.byKey, key, record);
    }
  });
  return index;
}

/** Those of `ids` that belong to a master record of another kind than `kind`. */
async function loadOtherKindIds({ db }: ServiceContext, kind: ImportedKind, ids: string[]): Promise<Set<string>> {
  const rows = await db
    .selectFrom('master_data')
    .select('id')
    .where('id', 'in', toSqlList(ids))
    .where('kind', '<>', kind)
    .execute();
  return new Set(rows.map(({ id }) => id));
}

/** Finds the record that each group of rows describes: by ID, then by barcode or phone, then by name. */
export async function matchRecords<Row extends RecordRow, Kind extends ImportedKind>(
  context: ServiceContext,
  rules: MatchingRules<Row, Kind>,
  { groups, invalidRowByName }: TableContent<Row>,
): Promise<{ results: ImportEntry<Row>[]; errors: RowError[] }> {
  const { byId, byKey, byName } = await indexRecords(context, rules);
  const otherKindIds = await loadOtherKindIds(context, rules.recordKind, compact(groups.map(({ id }) => id)));

  const getDerivedId = memoize(({ id, rows }: RowGroup<Row>) =>
    deriveId([rules.recordKind, id, rows.map((row) => omit(row, ['row']))]),
  );
  const derivedIds: string[] = [];
  await visitInSlices(groups, (group) => void derivedIds.push(getDerivedId(group)));
  const getUnusedId = await prepareUnusedIds(context, derivedIds);

  function listExactMatches({ id, keys }: RowGroup<Row>): ImportedRecord<Kind>[] {
    const record = byId.get(id ?? '');
    return record ? [record] : uniq(keys.flatMap(({ value }) => byKey.get(value) ?? []));
  }

  // Matches by ID or key are assigned first, so that an earlier group with the same name cannot take their records.
  const groupByRecordId = new Map<string, RowGroup<Row>>();
  await visitInSlices(groups, (group) => {
    for (const { id } of listExactMatches(group)) if (!groupByRecordId.has(id)) groupByRecordId.set(id, group);
  });

  function findByName(group: RowGroup<Row>): ImportedRecord<Kind> | undefined {
    const sameNameRecords = (byName.get(group.nameKey) ?? []).filter(({ id }) => !groupByRecordId.has(id));
    const [record, otherRecord] = sameNameRecords.filter(
      (candidate) => !rules.hasConflictingKeys(candidate, group.rows),
    );
    if (otherRecord) throw new RowRefusal(group.rows[0], 'name', 'rowNameAmbiguous');
    if (!record && sameNameRecords.length > 0) throw new RowRefusal(group.rows[0], 'name', 'rowNameInUse');
    if (record) groupByRecordId.set(record.id, group);
    return record;
  }

  function findRecord(group: RowGroup<Row>): ImportedRecord<Kind> | undefined {
    const [record, otherRecord] = listExactMatches(group);
    if (!record) return findByName(group);
    if (otherRecord || groupByRecordId.get(record.id) !== group)
      throw new RowRefusal(group.rows[0], 'name', 'rowMatchesSeveral', { name: (otherRecord ?? record).name });
    return record;
  }

  function buildEntry(group: RowGroup<Row>): ImportEntry<Row> {
    // Opening stock and balances are posted only once, so a record is rejected if any of its rows is invalid.
    const otherRow = invalidRowByName.get(group.nameKey);
    if (otherRow) throw new RowRefusal(group.rows[0], 'name', 'rowSiblingInvalid', { otherRow });
    // A new record keeps the file's ID, which distinguishes records of one name when the file is imported again.
    const fileId = group.id !== null && !otherKindIds.has(group.id) ? group.id : null;
    return { id: findRecord(group)?.id ?? fileId ?? getUnusedId(getDerivedId(group)), rows: group.rows };
  }

  const results: ImportEntry<Row>[] = [];
  const errors: RowError[] = [];
  await visitInSlices(groups, (group) => {
    const match = mapAcceptedRows([group], buildEntry);
    results.push(...match.results);
    errors.push(...match.errors);
  });
  return { results, errors };
}
