import { BusinessRuleError, formatAmount, type DocumentOf } from '../../domain';
import {
  canSaveAsDraft,
  findDifferingAmount,
  hasSourceCurrency,
  invoiceReviewSchema,
  type InvoiceReview,
} from '../../domain/invoiceReading';
import { purchaseDraftSchema } from '../../domain/purchases';
import { itemInputSchema, toItemInput, writeItem } from '../items';
import { writeSavedDraft } from '../purchases';
import {
  defineCommand,
  definePostingCommand,
  getMasterRecord,
  parseInput,
  requireConfirmation,
  requirePermission,
  type CommandContext,
} from '../framework';
import { saveItemLinks } from './itemLinks';
import { writeReviewedCreditNote, writeReviewedPurchase } from './reviewDocuments';
import { removeReview } from './reviewStorage';
import { saveSupplierAlias } from './supplierMatching';

const postingInputSchema = invoiceReviewSchema.transform((review) => ({ ...review, id: review.draft.id }));

/** Stores the new items that lines still use, saves the supplier mappings, and removes the review. */
async function completeReview(
  context: CommandContext,
  review: InvoiceReview,
  type: 'purchase' | 'purchaseReturn',
): Promise<void> {
  const { source, draft } = review;
  if (source.isCreditNote !== (type === 'purchaseReturn')) throw new BusinessRuleError('reviewTypeDiffers');
  const itemIds = draft.lines.map(({ itemId }) => itemId);
  if (itemIds.includes('')) throw new BusinessRuleError('lineNotLinked', {}, `lines.${itemIds.indexOf('')}.itemId`);

  for (const item of review.newItems.filter(({ id }) => itemIds.includes(id))) {
    requirePermission(context.user, 'items.manage');
    await writeItem(context, parseInput(itemInputSchema, toItemInput(item)));
  }
  await saveItemLinks(context, review);
  if (source.supplier.name && draft.partyId) await saveSupplierAlias(context, source.supplier.name, draft.partyId);
  await removeReview(context, draft.id);
}

async function confirmTotal(context: CommandContext, review: InvoiceReview, total: number): Promise<void> {
  const { source, draft } = review;
  if (total < 0) throw new BusinessRuleError('reversedLinesExceedTotal');
  if (!hasSourceCurrency(review)) {
    const parameters = { invoiceCurrency: source.currency ?? '', currency: draft.currency };
    requireConfirmation(context, 'supplierCurrencyDiffers', parameters);
    return;
  }
  const currency = await getMasterRecord(context.db, 'currency', draft.currency);
  const invoiceTotal = findDifferingAmount(source.total, total, currency);
  if (invoiceTotal === null) return;
  requireConfirmation(context, 'supplierTotalDiffers', {
    invoiceTotal: formatAmount(invoiceTotal, currency),
    total: formatAmount(total, currency),
  });
}

/** Stores the new items, the links, the purchase and the return of its reversed lines in one transaction. */
export const postReviewedPurchase = definePostingCommand({
  documentType: 'purchase',
  permission: 'purchases.manage',
  inputSchema: postingInputSchema,
  async run(context, review): Promise<DocumentOf<'purchase'>> {
    await completeReview(context, review, 'purchase');
    const { document, total } = await writeReviewedPurchase(context, review);
    await confirmTotal(context, review, total);
    return document;
  },
});

/** Posts a supplier's credit note as a return, against its purchase if it has one. */
export const postReviewedCreditNote = definePostingCommand({
  documentType: 'purchaseReturn',
  permission: 'purchases.manage',
  inputSchema: postingInputSchema,
  async run(context, review): Promise<DocumentOf<'purchaseReturn'>> {
    await completeReview(context, review, 'purchaseReturn');
    const { document, total } = await writeReviewedCreditNote(context, review);
    await confirmTotal(context, review, total);
    return document;
  },
});

/** Stores the new items and the links, and replaces the review with a purchase draft of the same ID. */
export const saveReviewAsDraft = defineCommand({
  permission: 'purchases.manage',
  inputSchema: invoiceReviewSchema,
  async run(context, review): Promise<void> {
    if (!canSaveAsDraft(review)) throw new BusinessRuleError('reviewTypeDiffers');
    await completeReview(context, review, 'purchase');
    await writeSavedDraft(context, parseInput(purchaseDraftSchema, review.draft));
  },
});
