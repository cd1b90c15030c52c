import { z } from 'zod';
import type { Db } from '../../database';
import { getDocumentEffects, type IsoDate, type PostedDocument } from '../../domain';
import { listLocalValues, saveLocalValue, type WriteContext } from '../framework';

// Documents are flagged when they arrive, so that listing the review entries does not scan all documents.

type Flag = 'closedPeriod';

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
}

export function listFlaggedDocumentIds(db: Db, flag: Flag): Promise<string[]> {
  return listLocalValues(db, getFlagId(flag, ''), z.string());
}
