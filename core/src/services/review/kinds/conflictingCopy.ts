import { keyBy } from 'es-toolkit';
import { loadDocumentsByIds } from '../../../database';
import { buildDocumentSummary, getDocumentTraits, type DocumentType } from '../../../domain';
import { ADJUSTMENT_KEY_PREFIX } from '../../accounts';
import { getDocument } from '../../framework';
import { replaceWithCopy, voidWithDependents } from '../repairs';
import { haveSameFigures, toReviewDocument, type ReviewDocument } from '../reviewDocument';
import type { KeyedEntry, ReviewKind } from '../reviewKind';
import { listDroppedCopies } from '../sharedSubjects';

interface ConflictingCopy extends KeyedEntry {
  counted: ReviewDocument;
  dropped: ReviewDocument;
  isCheque: boolean;
}

/**
 * The app posts allocations and adjustments by itself, and does so again if they are still needed. A shift is closed on
 * one device. Reconciliations and VAT settlements have kinds of their own.
 */
const IGNORED_TYPES: DocumentType[] = [
  'bankReconciliation',
  'creditAllocation',
  'exchangeAdjustment',
  'shiftClose',
  'vatSettlement',
];

/** Two devices recorded different versions of what exists once, such as a cheque's outcome or an account's opening. */
export const conflictingCopy: ReviewKind<ConflictingCopy> = {
  needsSeveralDevices: true,
  async listEntries({ db }) {
    const copies = (await listDroppedCopies(db)).filter(
      ({ type, deduplicationKey }) =>
        !IGNORED_TYPES.includes(type) && !deduplicationKey.startsWith(ADJUSTMENT_KEY_PREFIX),
    );
    const ids = copies.flatMap(({ id, effectiveId }) => (effectiveId === null ? [] : [id, effectiveId]));
    const documentById = keyBy(await loadDocumentsByIds(db, ids), ({ id }) => id);
    return copies.flatMap(({ id, effectiveId }) => {
      const [dropped, counted] = [documentById[id], documentById[effectiveId ?? '']];
      if (!dropped || !counted || haveSameFigures(counted, dropped)) return [];
      const isCheque = buildDocumentSummary(dropped).cheque !== undefined;
      return { key: id, counted: toReviewDocument(counted), dropped: toReviewDocument(dropped), isCheque };
    });
  },
  async repairEntry(context, entry) {
    const { document: counted } = await getDocument(context.db, entry.counted.id);
    if (getDocumentTraits(counted.type).voidRule?.cancelsDuplicates)
      await replaceWithCopy(context, counted.id, (await getDocument(context.db, entry.dropped.id)).document);
    else await voidWithDependents(context, counted);
  },
};
