import { normalizeDigits } from '@retail/common/text';
import { sql } from 'kysely';
import type { Db } from '../../database';
import type { DocumentOf } from '../../domain';
import type { InvoiceReview } from '../../domain/invoiceReading';
import { defineQuery, findDocument } from '../shared';

/** The parts of a review that decide which purchase its credit note corrects. */
export interface CreditNoteReference extends Pick<InvoiceReview, 'creditedPurchaseId'> {
  source: Pick<InvoiceReview['source'], 'referencedNumber'>;
  draft: Pick<InvoiceReview['draft'], 'partyId' | 'currency'>;
}

/** The effective document with a supplier's number. Suppliers restart their numbers, so the latest one wins. */
export function findSupplierDocument(
  db: Db,
  type: 'purchase' | 'purchaseReturn',
  { partyId, externalNumber }: Pick<InvoiceReview['draft'], 'partyId' | 'externalNumber'>,
): Promise<Pick<DocumentOf<'purchase'>, 'id' | 'number'> | undefined> {
  return (
    db
      .selectFrom('documents')
      .select(['id', 'number'])
      .where('externalNumber', '=', sql<string>`${normalizeDigits(externalNumber)} COLLATE NOCASE`)
      // The unary plus keeps SQLite on the index of `externalNumber`.
      .where(sql<boolean>`+partyId IS ${partyId || null} AND +type = ${type} AND status = 'effective'`)
      .orderBy(sql`+businessDate`, 'desc')
      .executeTakeFirst()
  );
}

/** An effective purchase from the review's supplier in its currency, or null. */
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
