import { BusinessRuleError, formatAmount, type DocumentOf } from '../../domain';
import {
  findDifferingAmount,
  hasSourceCurrency,
  invoiceReviewSchema,
  type InvoiceReview,
} from '../../domain/invoiceReading';
import { purchaseDraftSchema } from '../../domain/purchases';
import { unlinkedReturnInputSchema, writeUnlinkedReturn, type UnlinkedReturnInput } from '../invoices';
import { itemInputSchema, toItemInput, writeItem } from '../items';
import { purchaseInputSchema, writePurchase, writeSavedDraft, type ParsedPurchaseInput } from '../purchases';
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

const postingInputSchema = invoiceReviewSchema.transform((review) => ({ ...review, id: review.draft.id }));

/** Stores the new items that lines still use, remembers the links, and removes the review. */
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
  inputSchema: postingInputSchema,
  async run(context, review): Promise<DocumentOf<'purchase'>> {
    await completeReview(context, review, 'purchase');
    const purchase = await writePurchase(context, parseInput(purchaseInputSchema, review.draft));
    await confirmTotal(context, review, purchase.total);
    return purchase;
  },
});

/** The purchase's first payment is the refund, and a bonus quantity becomes a line without a price. */
function toReturnInput(purchase: ParsedPurchaseInput): UnlinkedReturnInput {
  if (purchase.exchangeRate) throw new BusinessRuleError('creditNoteHasOwnRate', {}, 'exchangeRate');
  const lines = purchase.lines.map((line) => ({ ...line, vatRate: purchase.chargesVat ? line.vatRate : '0' }));
  const bonusLines = lines
    .map((line) => ({ ...line, quantity: line.bonusQuantity ?? '0', unitPrice: '0', discount: null }))
    .filter(({ quantity }) => quantity !== '0');
  return { ...purchase, lines: [...lines, ...bonusLines], refund: purchase.payments[0] ?? { method: 'credit' } };
}

/** Posts a supplier's credit note as a return without an invoice. */
export const postReviewedCreditNote = definePostingCommand({
  documentType: 'purchaseReturn',
  permission: 'purchases.manage',
  inputSchema: postingInputSchema,
  async run(context, review): Promise<DocumentOf<'purchaseReturn'>> {
    await completeReview(context, review, 'purchaseReturn');
    const input = parseInput(unlinkedReturnInputSchema, toReturnInput(parseInput(purchaseInputSchema, review.draft)));
    const creditNote = await writeUnlinkedReturn(context, 'purchaseReturn', input);
    await confirmTotal(context, review, creditNote.total);
    return { ...creditNote, type: 'purchaseReturn' };
  },
});

/** Stores the new items and the links, and replaces the review with a purchase draft of the same ID. */
export const saveReviewAsDraft = defineCommand({
  permission: 'purchases.manage',
  inputSchema: invoiceReviewSchema,
  async run(context, review): Promise<void> {
    await completeReview(context, review, 'purchase');
    await writeSavedDraft(context, parseInput(purchaseDraftSchema, review.draft));
  },
});
