import { readUblFile } from '../src/formats/ubl';
import { importUblInvoice } from '../src/services/b2b';
import { getReviewProgress, postReviewedCreditNote, postReviewedPurchase } from '../src/services/invoiceReading';
import type { Session } from '../src/services/framework';
import { addParty, runApproved } from './fixtures';
import { editDraft, linkNewItems } from './reviewFixtures';

export function importUblFile(session: Session, bytes: Uint8Array) {
  return importUblInvoice(session, { invoice: readUblFile(bytes), language: 'en' });
}

/** Imports a UBL file, creates its unknown supplier and items, and posts it. */
export async function postUblFile(session: Session, bytes: Uint8Array) {
  const { review } = await getReviewProgress(session, await importUblFile(session, bytes));
  const partyId = review.draft.partyId || (await addParty(session, { name: review.source.supplier.name })).id;
  const command = review.source.isCreditNote ? postReviewedCreditNote : postReviewedPurchase;
  return runApproved(command, session, editDraft(await linkNewItems(session, review), { partyId }));
}
