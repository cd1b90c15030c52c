import {
  buildInvoiceAmounts,
  BusinessRuleError,
  isBatchExpired,
  parseAmount,
  parseQuantity,
  type DocumentOf,
  type IsoDate,
  type Item,
  type ResolvedLine,
} from '../../domain';
import { getPurchaseVatRate } from '../../domain/purchases';
import { loadInvoiceItems, postInvoice, resolveDueDate, settlePayments } from '../invoices';
import { definePostingCommand, listExpiryFigures, requireConfirmation, type CommandContext } from '../framework';
import { removeDraft } from './draftStorage';
import { followPurchaseMerges } from './followMerges';
import { purchaseInputSchema, type ParsedPurchaseInput, type ParsedPurchaseLine } from './purchaseInput';
import { loadPurchaseContext } from './purchaseContext';
import { confirmRepeatedNumber } from './supplierNumber';
import { updateSellingPrices } from './updateSellingPrices';

function resolveLine(line: ParsedPurchaseLine, index: number, item: Item, vatRate: string): ResolvedLine {
  const path = `lines.${index}`;
  if (item.isDeleted) throw new BusinessRuleError('purchasedItemDeleted', {}, `${path}.itemId`);
  const unit = item.units.find(({ id }) => id === line.unitId);
  if (!unit) throw new BusinessRuleError('recordNotFound', { id: line.unitId }, `${path}.unitId`);
  const quantityThousandths =
    parseQuantity(line.quantity, unit.factor, `${path}.quantity`) +
    parseQuantity(line.bonusQuantity ?? '0', unit.factor, `${path}.bonusQuantity`);
  const batch = { lotNumber: line.lotNumber, expiryDate: line.expiryDate, quantityThousandths };
  const bonusQuantity = line.bonusQuantity ?? undefined;
  return { ...line, item, unit, vatRate, bonusQuantity, allocations: item.isService ? [] : [batch] };
}

/** A payment with a blank `amount` takes the total less the other payments, so at most one can be blank. */
function requirePaymentAmounts({ payments }: ParsedPurchaseInput): void {
  const blankIndexes = payments.flatMap(({ amount }, index) => (amount === null ? [index] : []));
  if (blankIndexes.length > 1) throw new BusinessRuleError('required', {}, `payments.${blankIndexes[0]}.amount`);
}

function confirmExpiredGoods(context: CommandContext, lines: readonly ResolvedLine[], businessDate: IsoDate): void {
  const expiredLines = lines.filter((line) => line.allocations.some((batch) => isBatchExpired(batch, businessDate)));
  const [firstLine] = expiredLines;
  if (!firstLine) return;
  const parameters = { itemName: firstLine.item.name, lineCount: expiredLines.length };
  const figures = expiredLines.flatMap((line) => listExpiryFigures(line.item.name, line.allocations, businessDate));
  requireConfirmation(context, 'receivingExpiredGoods', parameters, figures);
}

/** The body of `postPurchase`, for commands that post a purchase in their own transaction. */
export async function writePurchase(
  context: CommandContext,
  enteredInput: ParsedPurchaseInput,
): Promise<DocumentOf<'purchase'>> {
  const input = await followPurchaseMerges(context.db, enteredInput);
  const invoiceContext = await loadPurchaseContext(context, input);
  const getItem = await loadInvoiceItems(context, invoiceContext, input.lines);
  const vatSettings = { chargesVat: input.chargesVat, standardVatRate: invoiceContext.settings.vatRate };
  const lines = input.lines.map((line, index) => {
    const item = getItem(line.itemId);
    return resolveLine(line, index, item, getPurchaseVatRate(vatSettings, item.taxClass, line.vatRate));
  });

  const amounts = buildInvoiceAmounts({
    lines,
    discount: input.discount,
    pricesIncludeVat: input.pricesIncludeVat,
    currency: invoiceContext.currency,
    baseCurrency: invoiceContext.baseCurrency,
    freight: parseAmount(input.freight ?? '0', invoiceContext.currency, 'freight'),
  });
  requirePaymentAmounts(input);
  const settlement = await settlePayments(context, invoiceContext, amounts.total, input.payments);
  confirmExpiredGoods(context, lines, invoiceContext.fields.businessDate);
  await confirmRepeatedNumber(context, 'purchase', input);

  await updateSellingPrices(context, input.lines);
  await removeDraft(context, input.id);
  return postInvoice(context, 'purchase', {
    ...invoiceContext.fields,
    ...amounts,
    ...settlement,
    dueDate: resolveDueDate(invoiceContext, settlement),
    externalNumber: input.externalNumber || undefined,
  });
}

export const postPurchase = definePostingCommand({
  documentType: 'purchase',
  permission: 'purchases.manage',
  inputSchema: purchaseInputSchema,
  run: writePurchase,
});
