import { BusinessRuleError, formatAmount, type DocumentOf } from '../../domain';
import {
  findDifferingAmount,
  hasSourceCurrency,
  invoiceReviewSchema,
  type InvoiceReview,
} from '../../domain/invoiceReading';
import { purchaseDraftSchema } from '../../domain/purchases';
import { itemInputSchema, toItemInput, writeItem } from '../items';
import { purchaseInputSchema, writePurchase } from '../purchases';
import { writeSavedDraft } from '../purchases/draftStorage';
import {
  defineCommand,
  definePostingCommand,
  getMasterRecord,
  parseInput,
  requireConfirmation,
  requirePermission,
  type CommandContext,
} from '../shared';
import { rememberItemLinks } from './itemLinks';
import { removeReview } from './reviewStorage';
import { rememberSupplier } from './supplierMatching';

/** Stores the new items that lines still use, remembers the links, and removes the review. */
async function completeReview(context: CommandContext, review: InvoiceReview): Promise<void> {
  const { source, draft } = review;
  if (source.isCreditNote) throw new BusinessRuleError('creditNoteIsNotPurchase');
  const itemIds = draft.lines.map(({ itemId }) => itemId);
  if (itemIds.includes('')) throw new BusinessRuleError('lineNotLinked', {}, `lines.${itemIds.indexOf('')}.itemId`);

  for (const item of review.newItems.filter(({ id }) => itemIds.includes(id))) {
    requirePermission(context.user, 'items.manage');
    await writeItem(context, parseInput(itemInputSchema, toItemInput(item)));
  }
  await rememberItemLinks(context, review);
  if (source.supplier.name && draft.partyId) await rememberSupplier(context, source.supplier.name, draft.partyId);
  await removeReview(context, draft.id);
}

async function confirmTotal(context: CommandContext, review: InvoiceReview, total: number): Promise<void> {
  const { source, draft } = review;
  if (!hasSourceCurrency(review)) {
    const parameters = { invoiceCurrency: source.currency ?? '', currency: draft.currency };
    return requireConfirmation(context, 'supplierCurrencyDiffers', parameters);
  }
  const currency = await getMasterRecord(context.db, 'currency', draft.currency);
  const invoiceTotal = findDifferingAmount(source.total, total, currency);
  if (invoiceTotal === null) return;
  requireConfirmation(context, 'supplierTotalDiffers', {
    invoiceTotal: formatAmount(invoiceTotal, currency),
    total: formatAmount(total, currency),
  });
}

/** Stores the new items, the links and the purchase, or nothing. */
export const postReviewedPurchase = definePostingCommand({
  documentType: 'purchase',
  permission: 'purchases.manage',
  inputSchema: invoiceReviewSchema.transform((review) => ({ ...review, id: review.draft.id })),
  async run(context, review): Promise<DocumentOf<'purchase'>> {
    await completeReview(context, review);
    const purchase = await writePurchase(context, parseInput(purchaseInputSchema, review.draft));
    await confirmTotal(context, review, purchase.total);
    return purchase;
  },
});

/** Stores the new items and the links, and replaces the review with a purchase draft of the same ID. */
export const saveReviewAsDraft = defineCommand({
  permission: 'purchases.manage',
  inputSchema: invoiceReviewSchema,
  async run(context, review): Promise<void> {
    await completeReview(context, review);
    await writeSavedDraft(context, parseInput(purchaseDraftSchema, review.draft));
  },
});
