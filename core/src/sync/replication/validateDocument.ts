import { sumBy } from 'es-toolkit';
import { z } from 'zod';
import {
  buildDocumentSummary,
  getDocumentEffects,
  masterRecordSchema,
  postedDocumentSchema,
  SCHEMA_VERSION,
  type PostedDocument,
} from '../../domain';
import { recordVersionsSchema } from '../../domain/recordMerge';
import type { SyncedCollection } from '../../services/sync';
import type { ReplicatedDocument } from '../protocol';

export function hasNewerSchema({ schemaVersion }: ReplicatedDocument): boolean {
  return typeof schemaVersion === 'number' && schemaVersion > SCHEMA_VERSION;
}

/** Builds the effects that the projector will build, since an error there would fail the document's whole page. */
function checkEffects(document: PostedDocument): void {
  const effects = getDocumentEffects(document.type);
  const imbalance = sumBy(effects.buildJournalLines?.(document) ?? [], (line) => line.baseAmount);
  if (imbalance !== 0) throw new Error(`Unbalanced journal entry: imbalance=${imbalance}`);
  buildDocumentSummary(document);
  effects.buildStockMoves?.(document);
  effects.buildStockAmendments?.(document);
  effects.buildTaxLines?.(document);
  effects.buildItemSales?.(document);
  effects.buildClearedBankEntries?.(document);
}

function checkRecord(record: ReplicatedDocument): void {
  masterRecordSchema.parse(record);
  recordVersionsSchema.parse(record);
}

/** The reason why a received document cannot be stored, or null if it is valid. */
export function findValidationFailure(collection: SyncedCollection, document: ReplicatedDocument): string | null {
  if (document._deleted) return 'Synced documents are never removed: _deleted=true';
  try {
    if (collection === 'master_data') checkRecord(document);
    else checkEffects(postedDocumentSchema.parse(document));
    return null;
  } catch (error) {
    return error instanceof z.ZodError ? z.prettifyError(error) : String(error);
  }
}
