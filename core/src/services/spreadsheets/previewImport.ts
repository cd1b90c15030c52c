import type { Language } from '@retail/common/api';
import { chunk } from 'es-toolkit';
import type { Permission } from '../../domain';
import {
  readItemTable,
  readPartyTable,
  sortErrors,
  type ItemRow,
  type PartyReadOptions,
  type PartyRow,
  type RecordRow,
  type RowError,
  type Sheet,
  type TableContent,
  type TableKind,
  type TableLayout,
} from '../../formats/spreadsheets';
import { createStageControl, reportProgress, type JobControl } from '../../platform';
import { requireActivation } from '../licensing';
import { defineQuery, requirePermission, type ServiceContext } from '../framework';
import { mapAcceptedRows, type ChangeSummary, type ImportedKind, type ImportEntry, type Importer } from './importer';
import { itemImporter } from './itemImporter';
import { matchRecords } from './matchRecords';
import { partyImporter } from './partyImporter';

export const IMPORT_PERMISSIONS = { items: 'items.manage', parties: 'parties.manage' } as const satisfies Record<
  TableKind,
  Permission
>;

/** The number of records per transaction, which bounds how long a concurrent sale waits for the write lock. */
export const IMPORT_BATCH_SIZE = 100;

/** The fraction of the preview's progress that is assigned to parsing the rows. */
const PARSING_FRACTION = 0.5;

export interface ImportRequest extends JobControl {
  kind: TableKind;
  sheets: readonly Sheet[];
  options?: PartyReadOptions;
  /** The language of the default names of units that the file leaves unnamed. */
  language: Language;
}

/** The records that an import creates or updates. */
export type ImportPlan = { language: Language } & (
  { kind: 'items'; entries: ImportEntry<ItemRow>[] } | { kind: 'parties'; entries: ImportEntry<PartyRow>[] }
);

export interface ImportPreview {
  layout: TableLayout;
  changes: ChangeSummary[];
  errors: RowError[];
  skippedRows: number[];
  /** The row numbers of each record that has several rows. */
  rowGroups: number[][];
  plan: ImportPlan;
}

export async function authorizeImport(context: ServiceContext, kind: TableKind): Promise<void> {
  requirePermission(context.user, IMPORT_PERMISSIONS[kind]);
  await requireActivation(context);
}

async function previewContent<
  Row extends RecordRow,
  Kind extends ImportedKind,
  Change extends { summary: ChangeSummary },
>(
  context: ServiceContext,
  importer: Importer<Row, Kind, Change>,
  content: TableContent<Row>,
  request: ImportRequest,
): Promise<Omit<ImportPreview, 'plan'> & { entries: ImportEntry<Row>[] }> {
  const matches = await matchRecords(context, importer, content);
  const errors = [...content.errors, ...matches.errors];
  const changes: ChangeSummary[] = [];
  const entries: ImportEntry<Row>[] = [];
  const batches = chunk(matches.results, IMPORT_BATCH_SIZE);
  for (const [index, batch] of batches.entries()) {
    reportProgress(createStageControl(request, PARSING_FRACTION, 1), index / batches.length);
    const { buildChange } = await importer.prepareBatch(context, batch, request.language);
    const built = mapAcceptedRows(batch, (entry) => ({ entry, summary: buildChange(entry).summary }));
    errors.push(...built.errors);
    for (const { entry, summary } of built.results) {
      changes.push(summary);
      if (summary.action !== 'none') entries.push(entry);
    }
  }
  return {
    layout: content.layout,
    skippedRows: content.skippedRows,
    rowGroups: content.groups.filter(({ rows }) => rows.length > 1).map(({ rows }) => rows.map(({ row }) => row)),
    errors: sortErrors(errors),
    changes,
    entries,
  };
}

/** Reads a table and compares it with the shop's records. Nothing is written. */
export const previewImport = defineQuery({
  permission: 'files.exchange',
  usesSnapshot: true,
  async run(context, request: ImportRequest): Promise<ImportPreview> {
    const { kind, sheets, options, language } = request;
    await authorizeImport(context, kind);
    const parsingControl = createStageControl(request, 0, PARSING_FRACTION);
    if (kind === 'items') {
      const content = await readItemTable(sheets, options, parsingControl);
      const { entries, ...preview } = await previewContent(context, itemImporter, content, request);
      return { ...preview, plan: { kind, entries, language } };
    }
    const content = await readPartyTable(sheets, options, parsingControl);
    const { entries, ...preview } = await previewContent(context, partyImporter, content, request);
    return { ...preview, plan: { kind, entries, language } };
  },
});
