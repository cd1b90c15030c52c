import type { NotNull } from 'kysely';
import { z } from 'zod';
import { toSqlList, withIndex, type Db } from '../../database';
import { getDocumentEffects, hasDocumentType, RETURN_TYPES, type IsoDate, type PostedDocument } from '../../domain';
import { listLocalValues, saveLocalValue, type WriteContext } from '../framework';

// Documents are flagged when they arrive, so that listing the review entries does not scan all documents.

type Flag = 'closedPeriod' | 'returnedOnSeveralDevices';

function getFlagId(flag: Flag, documentId: string): string {
  return `documentFlag:${flag}:${documentId}`;
}

function affectsLedger(document: PostedDocument): boolean {
  const effects = getDocumentEffects(document.type);
  return (
    document.type === 'void' ||
    !!effects.buildJournalLines?.(document).length ||
    !!effects.buildStockMoves?.(document).length
  );
}

async function listInvoicesReturnedOnSeveralDevices(db: Db, documents: readonly PostedDocument[]): Promise<string[]> {
  const invoiceIds = documents.flatMap((document) =>
    hasDocumentType(document, RETURN_TYPES) && document.source ? [document.source.id] : [],
  );
  if (invoiceIds.length === 0) return [];
  const rows = await db
    // SQLite would otherwise read every return through `documents_by_type`.
    .selectFrom(withIndex('documents', 'documents_by_reference'))
    .select('referenceId')
    .$narrowType<{ referenceId: NotNull }>()
    .where('referenceId', 'in', toSqlList(invoiceIds))
    .where('type', 'in', RETURN_TYPES)
    .groupBy('referenceId')
    .having(({ fn }) => fn.count('deviceId').distinct(), '>', 1)
    .execute();
  return rows.map(({ referenceId }) => referenceId);
}

/** `lockedThrough` is the period lock that applied before `documents` were stored. */
export async function flagReceivedDocuments(
  context: WriteContext,
  documents: readonly PostedDocument[],
  lockedThrough: IsoDate | null,
): Promise<void> {
  const lateDocuments = documents
    .filter(({ businessDate }) => businessDate <= (lockedThrough ?? ''))
    .filter(affectsLedger);
  for (const { id } of lateDocuments) await saveLocalValue(context, getFlagId('closedPeriod', id), id);
  for (const id of await listInvoicesReturnedOnSeveralDevices(context.db, documents))
    await saveLocalValue(context, getFlagId('returnedOnSeveralDevices', id), id);
}

export function listFlaggedDocumentIds(db: Db, flag: Flag): Promise<string[]> {
  return listLocalValues(db, getFlagId(flag, ''), z.string());
}
