import type { Db } from '../../../database';
import type { DocumentOf, PostedDocument } from '../../../domain';
import { findDocument, getDocument } from '../../framework';
import { voidForRepair } from '../repairs';
import { toReviewDocument, type ReviewDocument } from '../reviewDocument';
import type { KeyedEntry, ReviewKind } from '../reviewKind';
import { listDroppedCopies } from '../sharedSubjects';

interface RepeatedReconciliation extends KeyedEntry {
  counted: ReviewDocument;
  dropped: ReviewDocument;
  /** The adjustment of `dropped`, if that counts without it because `counted` needed none. */
  adjustmentId: string | null;
}

type Reconciliation = DocumentOf<'bankReconciliation'>;

async function getReconciliation(db: Db, id: string): Promise<Reconciliation> {
  return (await getDocument(db, id, ['bankReconciliation'])).document;
}

async function findEffectiveAdjustment(db: Db, { adjustmentId }: Reconciliation): Promise<PostedDocument | null> {
  const stored = adjustmentId ? await findDocument(db, adjustmentId) : null;
  return stored?.status === 'effective' ? stored.document : null;
}

/** Two devices reconciled a bank account from the same start, with different results. The repair keeps the earlier. */
export const repeatedReconciliation: ReviewKind<RepeatedReconciliation> = {
  needsSeveralDevices: true,
  async listEntries({ db }) {
    const entries: RepeatedReconciliation[] = [];
    for (const { id, type, effectiveId } of await listDroppedCopies(db)) {
      if (type !== 'bankReconciliation' || effectiveId === null) continue;
      const [dropped, counted] = [await getReconciliation(db, id), await getReconciliation(db, effectiveId)];
      const adjustmentId = (await findEffectiveAdjustment(db, dropped))?.id ?? null;
      if (adjustmentId !== null || dropped.statementBalance !== counted.statementBalance)
        entries.push({ key: id, counted: toReviewDocument(counted), dropped: toReviewDocument(dropped), adjustmentId });
    }
    return entries;
  },
  async repairEntry(context, { dropped, adjustmentId }) {
    await voidForRepair(context, dropped.id);
    if (adjustmentId !== null) await voidForRepair(context, adjustmentId);
  },
};
