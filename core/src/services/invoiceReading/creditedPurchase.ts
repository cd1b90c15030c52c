import type { Db } from '../../database';
import type { DocumentOf } from '../../domain';
import type { InvoiceReview } from '../../domain/invoiceReading';
import { findSupplierDocument } from '../purchases';
import { defineQuery, findDocument } from '../framework';

/** The parts of a review that decide which purchase its credit note corrects. */
export interface CreditNoteReference extends Pick<InvoiceReview, 'creditedPurchaseId'> {
  source: Pick<InvoiceReview['source'], 'referencedNumber'>;
  draft: Pick<InvoiceReview['draft'], 'partyId' | 'currency'>;
}

/**
 * The purchase that a credit note corrects. Null unless it is effective and has the draft's `partyId` and `currency`.
 */
export async function loadCreditedPurchase(
  db: Db,
  review: CreditNoteReference,
): Promise<DocumentOf<'purchase'> | null> {
  const reference = { partyId: review.draft.partyId, externalNumber: review.source.referencedNumber ?? '' };
  const id = review.creditedPurchaseId ?? (await findSupplierDocument(db, 'purchase', reference))?.id;
  const stored = id ? await findDocument(db, id, ['purchase']) : null;
  if (stored?.status !== 'effective') return null;
  const { party, currency } = stored.document;
  return (party?.id ?? '') === review.draft.partyId && currency === review.draft.currency ? stored.document : null;
}

export const findCreditedPurchase = defineQuery({
  permission: 'purchases.manage',
  async run({ db }, review: CreditNoteReference): Promise<Pick<DocumentOf<'purchase'>, 'id' | 'number'> | null> {
    const purchase = await loadCreditedPurchase(db, review);
    return purchase && { id: purchase.id, number: purchase.number };
  },
});
