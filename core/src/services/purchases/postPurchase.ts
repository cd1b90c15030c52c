import { z } from 'zod';
import {
  allowBlank,
  buildInvoiceAmounts,
  decimalField,
  dateField,
  getItemUnit,
  getVatRate,
  optionalTextField,
  parseAmount,
  parseQuantity,
  percentageField,
  type DocumentOf,
  type ResolvedLine,
} from '../../domain';
import {
  createLinesField,
  invoiceInputSchema,
  invoiceLineInputSchema,
  loadInvoiceTerms,
  settlePayments,
} from '../invoices';
import {
  definePostingCommand,
  loadMasterRecords,
  postDocument,
  requireConfirmation,
  type CommandContext,
} from '../shared';

export const purchaseLineInputSchema = invoiceLineInputSchema.extend({
  unitPrice: decimalField,
  bonusQuantity: allowBlank(decimalField),
  /** The rate that the supplier charged. Defaults to the rate of the item's tax class. */
  vatRate: allowBlank(percentageField),
  lotNumber: optionalTextField,
  expiryDate: allowBlank(dateField),
});

export const purchaseInputSchema = invoiceInputSchema.extend({
  lines: createLinesField(purchaseLineInputSchema),
  pricesIncludeVat: z.boolean().default(false),
  freight: allowBlank(decimalField),
  externalNumber: optionalTextField,
});
export type PurchaseInput = z.input<typeof purchaseInputSchema>;
type ParsedPurchaseInput = z.output<typeof purchaseInputSchema>;

async function confirmRepeatedNumber(
  context: CommandContext,
  { partyId, externalNumber }: ParsedPurchaseInput,
): Promise<void> {
  if (externalNumber === '') return;
  const previous = await context.db
    .selectFrom('documents')
    .select('number')
    .where('type', '=', 'purchase')
    .where('partyId', partyId === null ? 'is' : '=', partyId)
    .where('externalNumber', '=', externalNumber)
    .where('status', '=', 'effective')
    .executeTakeFirst();
  if (previous)
    requireConfirmation(context, 'supplierNumberRepeated', { externalNumber, number: previous.number ?? '' });
}

/** The body of `postPurchase`, for commands that post a purchase in their own transaction. */
export async function writePurchase(
  context: CommandContext,
  input: ParsedPurchaseInput,
): Promise<DocumentOf<'purchase'>> {
  const terms = await loadInvoiceTerms(context, input);
  const getItem = await loadMasterRecords(
    context.db,
    'item',
    input.lines.map((line) => line.itemId),
  );
  const lines = input.lines.map((line, index): ResolvedLine => {
    const item = getItem(line.itemId);
    const unit = getItemUnit(item, line.unitId);
    const quantityThousandths =
      parseQuantity(line.quantity, unit.factor, `lines.${index}.quantity`) +
      parseQuantity(line.bonusQuantity ?? '0', unit.factor, `lines.${index}.bonusQuantity`);
    return {
      ...line,
      item,
      unit,
      vatRate: line.vatRate ?? getVatRate(item.taxClass, terms.settings.vatRate),
      bonusQuantity: line.bonusQuantity ?? undefined,
      allocations: item.isService
        ? []
        : [{ lotNumber: line.lotNumber, expiryDate: line.expiryDate, quantityThousandths }],
    };
  });

  const amounts = buildInvoiceAmounts({
    lines,
    discount: input.discount,
    pricesIncludeVat: input.pricesIncludeVat,
    currency: terms.currency,
    baseCurrency: terms.baseCurrency,
    freight: parseAmount(input.freight ?? '0', terms.currency, 'freight'),
  });
  const settlement = await settlePayments(context, terms, amounts.total, input.payments);
  await confirmRepeatedNumber(context, input);
  return postDocument(context, 'purchase', {
    ...terms.fields,
    ...amounts,
    ...settlement,
    externalNumber: input.externalNumber || undefined,
  });
}

export const postPurchase = definePostingCommand({
  documentType: 'purchase',
  permission: 'purchases.manage',
  inputSchema: purchaseInputSchema,
  run: writePurchase,
});
