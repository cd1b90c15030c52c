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

/** Suppliers restart their numbers, so the latest purchase wins. */
async function findReferencedId(db: Db, { source, draft }: CreditNoteReference): Promise<string | undefined> {
  if (source.referencedNumber === null) return undefined;
  const row = await db
    .selectFrom('documents')
    .select('id')
    .where('externalNumber', '=', sql<string>`${normalizeDigits(source.referencedNumber)} COLLATE NOCASE`)
    // The unary plus keeps SQLite on the index of `externalNumber`.
    .where(sql<boolean>`+partyId IS ${draft.partyId || null} AND +type = 'purchase' AND status = 'effective'`)
    .orderBy(sql`+businessDate`, 'desc')
    .executeTakeFirst();
  return row?.id;
}

/** An effective purchase from the review's supplier in its currency, or null. */
export async function loadCreditedPurchase(
  db: Db,
  review: CreditNoteReference,
): Promise<DocumentOf<'purchase'> | null> {
  const id = review.creditedPurchaseId ?? (await findReferencedId(db, review));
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
