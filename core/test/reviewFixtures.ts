import { fillReviewLinks, type SupplierInvoiceInput } from '../src/domain/invoiceReading';
import { createInvoiceReview, getReviewProgress, prepareNewItems } from '../src/services/invoiceReading';

export const RICE_LINE = { name: 'RICE 5KG', quantity: '10', unitPrice: '7500' };

export async function openReview(session, invoice: Partial<SupplierInvoiceInput> = {}) {
  const reviewId = await createInvoiceReview(session, { lines: [RICE_LINE], ...invoice });
  return (await getReviewProgress(session, reviewId)).review;
}

export function linkLines(review, links) {
  return { ...review, draft: fillReviewLinks(review.draft, links) };
}

/** Gives every unmatched line a new item. */
export async function linkNewItems(session, review) {
  const { items, links } = await prepareNewItems(session, { review, markupPercent: '20', defaultUnitName: 'piece' });
  return linkLines({ ...review, newItems: items }, links);
}

export async function openLinkedReview(session, invoice: Partial<SupplierInvoiceInput> = {}) {
  return linkNewItems(session, await openReview(session, invoice));
}

export function editDraft(review, fields) {
  return { ...review, draft: { ...review.draft, ...fields } };
}
