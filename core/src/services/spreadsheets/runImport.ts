import type { Language } from '@retail/common/api';
import { z } from 'zod';
import type { RowError } from '../../formats/spreadsheets';
import { defineCommand, type Approval, type CommandContext, type Session } from '../framework';
import { mapAcceptedRows, type ChangeSummary, type ImportedKind, type ImportEntry, type Importer } from './importer';
import { itemImporter } from './itemImporter';
import { partyImporter } from './partyImporter';
import { authorizeImport, IMPORT_BATCH_SIZE, type ImportPlan } from './previewImport';

export interface ImportRun {
  plan: ImportPlan;
  /** Stops the import after the current batch. Committed batches are kept. */
  signal?: Pick<AbortSignal, 'aborted'>;
  onProgress?: (processedCount: number) => void;
}

export interface ImportResult {
  savedCount: number;
  isComplete: boolean;
  /** Rows that a change since the preview has made invalid. */
  errors: RowError[];
}

/** Builds the changes again from the current records, so an edit or a sale since the preview is kept. */
async function writeEntries<Row, Kind extends ImportedKind, Change extends { summary: ChangeSummary }>(
  context: CommandContext,
  importer: Importer<Row, Kind, Change>,
  { entries, language }: { entries: ImportEntry<Row>[]; language: Language },
): Promise<RowError[]> {
  const { buildChange, writeChanges } = await importer.prepareBatch(context, entries, language);
  const { results, errors } = mapAcceptedRows(entries, buildChange);
  const changes = results.filter(({ summary }) => summary.action !== 'none');
  if (changes.length > 0) await writeChanges(context, changes);
  return errors;
}

const importBatch = defineCommand({
  permission: 'files.exchange',
  // `readItemTable` and `readPartyTable` have already validated every cell of the plan.
  inputSchema: z.custom<ImportPlan>(),
  async run(context, batch): Promise<RowError[]> {
    await authorizeImport(context, batch.kind);
    return batch.kind === 'items'
      ? writeEntries(context, itemImporter, batch)
      : writeEntries(context, partyImporter, batch);
  },
});

/**
 * Writes the plan of `previewImport`, one transaction per batch. A record and its opening stock or balance are in the
 * same batch.
 */
export async function runImport(
  session: Session,
  { plan, signal, onProgress }: ImportRun,
  approvals?: readonly Approval[],
): Promise<ImportResult> {
  const errors: RowError[] = [];
  let processedCount = 0;
  while (processedCount < plan.entries.length && !signal?.aborted) {
    const entries = plan.entries.slice(processedCount, processedCount + IMPORT_BATCH_SIZE);
    errors.push(...(await importBatch(session, { ...plan, entries } as ImportPlan, approvals)));
    processedCount += entries.length;
    onProgress?.(processedCount);
  }
  return { savedCount: processedCount - errors.length, isComplete: processedCount === plan.entries.length, errors };
}
