import { normalizeSearchText } from '@retail/common/text';
import { compact, uniq } from 'es-toolkit';
import { toSqlList } from '../../database';
import type { RecordRow, RowError, RowGroup, TableContent } from '../../formats/spreadsheets';
import { visitInSlices } from '../../platform';
import { createId, type ServiceContext } from '../framework';
import {
  mapAcceptedRows,
  RowRefusal,
  type ImportedKind,
  type ImportedRecord,
  type ImportEntry,
  type Importer,
} from './importer';
import { visitRecordPages } from './records';

type MatchingRules<Row, Kind extends ImportedKind> = Pick<
  Importer<Row, Kind, never>,
  'recordKind' | 'listKeys' | 'hasOtherKeys'
>;

interface RecordIndex<Record> {
  byId: Map<string, Record>;
  byKey: Map<string, Record[]>;
  byName: Map<string, Record[]>;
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

/** Finds the record that each group of rows describes: by ID, then by barcode or phone, then by name. */
export async function matchRecords<Row extends RecordRow, Kind extends ImportedKind>(
  context: ServiceContext,
  rules: MatchingRules<Row, Kind>,
  { groups, invalidRowByName }: TableContent<Row>,
): Promise<{ results: ImportEntry<Row>[]; errors: RowError[] }> {
  const { byId, byKey, byName } = await indexRecords(context, rules);
  const foreignRows = await context.db
    .selectFrom('master_data')
    .select('id')
    .where('id', 'in', toSqlList(compact(groups.map(({ id }) => id))))
    .where('kind', '<>', rules.recordKind)
    .execute();
  const foreignIds = new Set(foreignRows.map(({ id }) => id));

  function listExactMatches({ id, keys }: RowGroup<Row>): ImportedRecord<Kind>[] {
    const record = byId.get(id ?? '');
    return record ? [record] : uniq(keys.flatMap(({ value }) => byKey.get(value) ?? []));
  }

  // Exact matches claim their records first, so that a namesake in an earlier row cannot take one.
  const ownerById = new Map<string, RowGroup<Row>>();
  await visitInSlices(groups, (group) => {
    for (const { id } of listExactMatches(group)) if (!ownerById.has(id)) ownerById.set(id, group);
  });

  function findByName(group: RowGroup<Row>): ImportedRecord<Kind> | undefined {
    const namesakes = (byName.get(group.nameKey) ?? []).filter(({ id }) => !ownerById.has(id));
    const [record, otherRecord] = namesakes.filter((namesake) => !rules.hasOtherKeys(namesake, group.rows));
    if (otherRecord) throw new RowRefusal(group.rows[0], 'name', 'rowNameAmbiguous');
    if (!record && namesakes.length > 0) throw new RowRefusal(group.rows[0], 'name', 'rowNameInUse');
    if (record) ownerById.set(record.id, group);
    return record;
  }

  function findRecord(group: RowGroup<Row>): ImportedRecord<Kind> | undefined {
    const [record, otherRecord] = listExactMatches(group);
    if (!record) return findByName(group);
    if (otherRecord || ownerById.get(record.id) !== group)
      throw new RowRefusal(group.rows[0], 'name', 'rowMatchesSeveral', { name: (otherRecord ?? record).name });
    return record;
  }

  function buildEntry(group: RowGroup<Row>): ImportEntry<Row> {
    // Opening stock and balances are posted once, so a record waits until all of its rows are valid.
    const otherRow = invalidRowByName.get(group.nameKey);
    if (otherRow) throw new RowRefusal(group.rows[0], 'name', 'rowSiblingInvalid', { otherRow });
    // A new record keeps the file's ID, which tells namesakes apart when the file is imported again.
    const fileId = group.id !== null && !foreignIds.has(group.id) ? group.id : null;
    return { id: findRecord(group)?.id ?? fileId ?? createId(context.platform), rows: group.rows };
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
