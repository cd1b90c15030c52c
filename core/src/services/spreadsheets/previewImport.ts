import type { Language } from '@retail/common/api';
import { chunk, sortBy } from 'es-toolkit';
import type { Permission } from '../../domain';
import {
  readItemTable,
  readPartyTable,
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
import { requireActivation } from '../licensing';
import { defineQuery, requirePermission, type ServiceContext } from '../shared';
import { mapAcceptedRows, type ChangeSummary, type ImportedKind, type ImportEntry, type Importer } from './importer';
import { itemImporter } from './itemImporter';
import { matchRecords } from './matchRecords';
import { partyImporter } from './partyImporter';

export const IMPORT_PERMISSIONS = { items: 'items.manage', parties: 'parties.manage' } as const satisfies Record<
  TableKind,
  Permission
>;

/** The records of one transaction. A sale waits for one batch at most. */
export const IMPORT_BATCH_SIZE = 100;

export interface ImportRequest {
  kind: TableKind;
  sheets: readonly Sheet[];
  options?: PartyReadOptions;
  /** Names the units that the file leaves unnamed. */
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
  language: Language,
): Promise<Omit<ImportPreview, 'plan'> & { entries: ImportEntry<Row>[] }> {
  const matches = await matchRecords(context, importer, content);
  const errors = [...content.errors, ...matches.errors];
  const changes: ChangeSummary[] = [];
  const entries: ImportEntry<Row>[] = [];
  for (const batch of chunk(matches.results, IMPORT_BATCH_SIZE)) {
    const { buildChange } = await importer.prepareBatch(context, batch, language);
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
    errors: sortBy(errors, ['row']),
    changes,
    entries,
  };
}

/** Reads a table and compares it with the shop's records. Nothing is written. */
export const previewImport = defineQuery({
  permission: 'files.exchange',
  usesSnapshot: true,
  async run(context, { kind, sheets, options, language }: ImportRequest): Promise<ImportPreview> {
    await authorizeImport(context, kind);
    if (kind === 'items') {
      const { entries, ...preview } = await previewContent(
        context,
        itemImporter,
        await readItemTable(sheets, options),
        language,
      );
      return { ...preview, plan: { kind, entries, language } };
    }
    const { entries, ...preview } = await previewContent(
      context,
      partyImporter,
      await readPartyTable(sheets, options),
      language,
    );
    return { ...preview, plan: { kind, entries, language } };
  },
});
