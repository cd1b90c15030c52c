import { pick } from 'es-toolkit';
import { idSchema, type Invoice } from '../../domain';
import {
  buildReviewLines,
  fillReviewLinks,
  invoiceReviewSchema,
  suggestPayments,
  supplierInvoiceSchema,
  type InvoiceReview,
  type ScanFile,
  type SupplierInvoice,
} from '../../domain/invoiceReading';
import { loadReturnSource } from '../invoices';
import {
  createId,
  defineCommand,
  defineQuery,
  findDocument,
  findMasterRecord,
  getBaseCurrency,
  getCurrentDevice,
  getShopSettings,
  type ServiceContext,
} from '../framework';
import { loadCreditedPurchase } from './creditedPurchase';
import { matchItems } from './itemLinks';
import { findStoredReview, listStoredReviews, removeReview, writeReview } from './reviewStorage';
import { findSupplier } from './supplierMatching';
import { followPurchaseMerges } from '../purchases';

export async function buildReview(
  context: ServiceContext,
  invoice: SupplierInvoice,
  files: ScanFile[],
): Promise<InvoiceReview> {
  const { db } = context;
  const supplier = await findSupplier(db, invoice.supplier);
  const invoiceCurrency = await findMasterRecord(db, 'currency', invoice.currency ?? supplier?.currency ?? '');
  const currency = invoiceCurrency && !invoiceCurrency.isDeleted ? invoiceCurrency : await getBaseCurrency(db);
  const { sourceLines, draftFields } = buildReviewLines(invoice, currency, (await getShopSettings(db)).vatRate);
  const { links, checkedGoodsKeys } = await matchItems(db, { partyId: supplier?.id ?? '', sourceLines });
  const review = invoiceReviewSchema.parse({
    source: invoice,
    files,
    sourceLines,
    checkedGoodsKeys,
    newItems: [],
    draft: {
      ...draftFields,
      id: createId(context.platform),
      partyId: supplier?.id,
      externalNumber: invoice.number,
      businessDate: invoice.date,
      dueDate: invoice.dueDate,
      currency: currency.id,
      warehouseId: (await getCurrentDevice(context)).warehouseId,
      payments: suggestPayments(invoice, currency),
    },
  });
  const purchase = invoice.isCreditNote ? await loadCreditedPurchase(db, review) : null;
  const { warehouseId } = purchase ? await loadReturnSource(context, purchase.id) : review.draft;
  return { ...review, draft: { ...fillReviewLinks(review.draft, links), warehouseId } };
}

/** Stores a review of the invoice on this device. Returns its ID, which its posted document will also have. */
export const createInvoiceReview = defineCommand({
  permission: 'purchases.manage',
  inputSchema: supplierInvoiceSchema,
  async run(context, invoice): Promise<string> {
    const review = await buildReview(context, invoice, []);
    await writeReview(context, review);
    return review.draft.id;
  },
});

interface ReviewProgress {
  /** Null once the review was posted, saved as a draft or deleted. */
  review: InvoiceReview | null;
  document: Pick<Invoice, 'type' | 'number'> | null;
}

export const getReviewProgress = defineQuery({
  permission: 'purchases.manage',
  async run({ db }, id: string): Promise<ReviewProgress> {
    const stored = await findStoredReview(db, id);
    const review = stored && { ...stored, draft: await followPurchaseMerges(db, stored.draft) };
    const posted = await findDocument(db, id, ['purchase', 'purchaseReturn']);
    return { review, document: posted && pick(posted.document, ['type', 'number']) };
  },
});

/** Newest first. */
export const listInvoiceReviews = defineQuery({
  permission: 'purchases.manage',
  run: async ({ db }) => (await listStoredReviews(db)).reverse(),
});

/** Ignores a review that is no longer stored, so a late autosave cannot recreate one that was posted or deleted. */
export const autosaveInvoiceReview = defineCommand({
  permission: 'purchases.manage',
  inputSchema: invoiceReviewSchema,
  async run(context, review): Promise<void> {
    if (await findStoredReview(context.db, review.draft.id)) await writeReview(context, review);
  },
});

export const deleteInvoiceReview = defineCommand({
  permission: 'purchases.manage',
  inputSchema: idSchema,
  run: removeReview,
});
