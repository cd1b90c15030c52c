import { groupBy, intersectionBy, sumBy } from 'es-toolkit';
import {
  formatAmount,
  formatDecimal,
  getBatchKey,
  subtractBatches,
  sumQuantities,
  type BatchQuantity,
  type Currency,
  type DocumentOf,
  type Invoice,
  type InvoiceLine,
  type InvoiceReturnType,
  type RefusalFigure,
} from '../../domain';
import { listOriginalBatches } from '../../domain/sales';
import { loadBatchesByItem } from '../batches';
import {
  buildAmountFigure,
  buildQuantityFigure,
  definePostingCommand,
  defineQuery,
  getMasterRecord,
  parseInput,
  requireApproval,
  requireCashierShift,
  requirePermission,
  type Command,
  type CommandContext,
  findOriginal,
} from '../framework';
import { resolveAccountId } from './invoiceContext';
import { postInvoice } from './postInvoice';
import { prepareReturn } from './prepareReturn';
import { prepareUnlinkedReturn } from './prepareUnlinkedReturn';
import { requireRefundApproval } from './requireRefundApproval';
import {
  POST_ANY_RETURN,
  RETURN_PERMISSIONS,
  returnInputSchema,
  unlinkedReturnInputSchema,
  type PreparedReturn,
  type ReturnInput,
  type UnlinkedReturnInput,
} from './returnInput';

export type PostedReturn = DocumentOf<InvoiceReturnType>;
export type ReturnPreview = Pick<Invoice, 'type' | 'currency' | 'total' | 'payments' | 'credits'>;

/** True if removing `allocations` leaves one of their batches, or the item's total, below zero. */
function exceedsStock(batches: readonly BatchQuantity[], allocations: readonly BatchQuantity[]): boolean {
  if (allocations.length === 0) return false;
  const remainingBatches = subtractBatches(batches, allocations);
  const negativeBatches = remainingBatches.filter((batch) => batch.quantityThousandths < 0);
  return sumQuantities(remainingBatches) < 0 || intersectionBy(allocations, negativeBatches, getBatchKey).length > 0;
}

/** Returning more to a supplier than the warehouse holds needs approval, as selling more does. */
async function requireShortfallApproval(
  context: CommandContext,
  { lines, warehouseId }: PreparedReturn['fields'],
): Promise<void> {
  const original = findOriginal(context, ['purchaseReturn']);
  const linesByItem = groupBy(lines, (line) => line.itemId);
  const batchesByItem = await loadBatchesByItem(context.db, warehouseId, Object.keys(linesByItem));
  const figures: RefusalFigure[] = [];
  for (const [itemId, itemLines] of Object.entries(linesByItem)) {
    const batches = batchesByItem.get(itemId) ?? [];
    const allocations = itemLines.flatMap((line) => line.allocations);
    // The goods of a corrected return have left, whatever is in stock now.
    const returnedBatches = listOriginalBatches(original, { itemId, warehouseId });
    const isAdded = subtractBatches(allocations, returnedBatches).some((batch) => batch.quantityThousandths > 0);
    if (!isAdded || !exceedsStock(batches, allocations)) continue;
    const { name, units } = await getMasterRecord(context.db, 'item', itemId);
    const before = sumQuantities(intersectionBy(batches, allocations, getBatchKey));
    const value = before - sumQuantities(allocations);
    figures.push(buildQuantityFigure('stock', units[0].name, { name, before, value }));
  }
  if (figures.length > 0)
    requireApproval(context, 'returnExceedsStock', { itemNames: figures.map(({ name }) => name).join(' · ') }, figures);
}

function buildReturnedLineFigure(line: InvoiceLine, currency: Currency): RefusalFigure {
  const name = `${line.itemName} · ${formatDecimal(line.quantity)} ${line.unitName}`;
  return buildAmountFigure('amount', currency, { name, value: line.net + line.vat });
}

/** The body of the return commands, for commands that post a return in their own transaction. */
export async function writeReturn(
  context: CommandContext,
  type: InvoiceReturnType,
  prepared: PreparedReturn,
): Promise<PostedReturn> {
  const { invoiceContext, refund, fields } = prepared;
  if (type === 'saleReturn') await requireCashierShift(context);
  const debtReduction = sumBy(fields.credits, (credit) => (credit.openItemId ? credit.amount : 0));
  const hasRefund = fields.total > debtReduction;
  const accountId = hasRefund
    ? await resolveAccountId(context, invoiceContext, { ...refund, amount: null }, 'refund.accountId')
    : '';
  if (type === 'purchaseReturn') await requireShortfallApproval(context, fields);
  else await requireRefundApproval(context, prepared);
  if (!fields.source) {
    const amount = formatAmount(fields.total, invoiceContext.currency);
    const total = fields.currency === invoiceContext.baseCurrency.id ? amount : `${amount} ${fields.currency}`;
    const figures = fields.lines.map((line) => buildReturnedLineFigure(line, invoiceContext.currency));
    requireApproval(context, 'returnWithoutInvoice', { total }, figures);
  }
  return postInvoice(context, type, {
    ...fields,
    payments: fields.payments.map((payment) => ({ ...payment, accountId })),
  });
}

function defineReturnCommand(type: InvoiceReturnType): Command<ReturnInput, PostedReturn> {
  return definePostingCommand({
    documentType: type,
    permission: RETURN_PERMISSIONS[type],
    inputSchema: returnInputSchema,
    run: async (context, input) => writeReturn(context, type, await prepareReturn(context, type, input)),
  });
}

function defineUnlinkedReturnCommand(type: InvoiceReturnType): Command<UnlinkedReturnInput, PostedReturn> {
  return definePostingCommand({
    documentType: type,
    permission: RETURN_PERMISSIONS[type],
    inputSchema: unlinkedReturnInputSchema,
    run: async (context, input) => writeReturn(context, type, await prepareUnlinkedReturn(context, type, input)),
  });
}

export const postSaleReturn = defineReturnCommand('saleReturn');
export const postPurchaseReturn = defineReturnCommand('purchaseReturn');
export const postUnlinkedSaleReturn = defineUnlinkedReturnCommand('saleReturn');
export const postUnlinkedPurchaseReturn = defineUnlinkedReturnCommand('purchaseReturn');

/** The total and the refund that posting `input` would give. */
export const previewReturn = defineQuery({
  permission: POST_ANY_RETURN,
  async run(
    context,
    { type, input }: { type: InvoiceReturnType; input: ReturnInput | UnlinkedReturnInput },
  ): Promise<ReturnPreview> {
    requirePermission(context.user, RETURN_PERMISSIONS[type]);
    const { fields } =
      'sourceId' in input
        ? await prepareReturn(context, type, parseInput(returnInputSchema, input))
        : await prepareUnlinkedReturn(context, type, parseInput(unlinkedReturnInputSchema, input));
    const { currency, total, payments, credits } = fields;
    return { type, currency, total, payments, credits };
  },
});
