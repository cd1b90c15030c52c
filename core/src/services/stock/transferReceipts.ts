import { pick } from 'es-toolkit';
import { z } from 'zod';
import { listLatestVersionIds, loadTransferReceipts, type StockTransfer } from '../../database';
import {
  BusinessRuleError,
  decimalField,
  formatQuantity,
  getBatchQuantity,
  getFirstVersionId,
  idSchema,
  mergeBatches,
  noteField,
  parseQuantity,
  rescaleBatches,
  sumQuantities,
  toBaseUnits,
  type BatchQuantity,
  type StockLine,
} from '../../domain';
import {
  definePostingCommand,
  defineQuery,
  findOriginal,
  getDocument,
  getVisibleDocument,
  postDocument,
  requireConfirmation,
  type CommandContext,
  type ServiceContext,
} from '../framework';
import { canReceiveHere, RECEIVE_TRANSFERS } from './transitRules';

const receiptInputSchema = z.object({
  id: idSchema,
  /** The version that the user has checked. */
  transferId: idSchema,
  /** What arrived of each batch of each line of the transfer, in their order and in the line's unit. */
  quantities: z.array(decimalField),
  note: noteField,
});
export type ReceiptInput = z.input<typeof receiptInputSchema>;

/** One batch of one line of a transfer. */
export interface SentBatch extends BatchQuantity, Pick<StockLine, 'itemName' | 'unitName'> {}

export interface ReceiptDraft extends Pick<StockTransfer, 'number' | 'businessDate' | 'warehouseId' | 'note'> {
  sentBatches: SentBatch[];
  values: Omit<ReceiptInput, 'id'>;
}

/** The transfer to receive, or the receipt to correct. */
export type ReceiptSource = { transferId: string } | { receiptId: string };

async function getLatestTransfer({ db }: ServiceContext, id: string): Promise<StockTransfer> {
  const [latestId = id] = await listLatestVersionIds(db, [id]);
  return (await getDocument(db, latestId, ['stockTransfer'])).document;
}

async function requireReceivable(context: ServiceContext, transfer: StockTransfer): Promise<void> {
  const { db } = context;
  const [receipt] = await loadTransferReceipts(db, getFirstVersionId(transfer));
  if (receipt) throw new BusinessRuleError('transferAlreadyReceived', { number: receipt.number ?? '' });
  if (!transfer.needsReceipt || (await getDocument(db, transfer.id)).status !== 'effective')
    throw new BusinessRuleError('transferChanged');
  if (!(await canReceiveHere(context, transfer))) throw new BusinessRuleError('transferForOtherBranch');
}

function buildDraft(transfer: StockTransfer, receivedLines: readonly StockLine[], note: string): ReceiptDraft {
  const receivedLineByItem = new Map(receivedLines.map((line) => [line.itemId, line]));
  const quantities = transfer.lines.flatMap(({ itemId, batches, unitScale }) => {
    const line = receivedLineByItem.get(itemId);
    const receivedBatches = line ? rescaleBatches(line.batches, line.unitScale, unitScale) : [];
    return batches.map((batch) => toBaseUnits(getBatchQuantity(receivedBatches, batch)));
  });
  return {
    ...pick(transfer, ['number', 'businessDate', 'warehouseId', 'note']),
    sentBatches: transfer.lines.flatMap(({ itemName, unitName, batches }) =>
      batches.map((batch) => ({ ...batch, itemName, unitName })),
    ),
    values: { transferId: transfer.id, quantities, note },
  };
}

/** The form of a receipt, which starts with everything received. It holds no cost, so a seller may read it. */
export const getReceiptDraft = defineQuery({
  permission: RECEIVE_TRANSFERS,
  async run(context, source: ReceiptSource): Promise<ReceiptDraft> {
    if ('receiptId' in source) {
      const { document: receipt } = await getVisibleDocument(context, source.receiptId, ['transferReceipt']);
      return buildDraft(await getLatestTransfer(context, receipt.transfer.id), receipt.lines, receipt.note);
    }
    const transfer = await getLatestTransfer(context, source.transferId);
    await requireReceivable(context, transfer);
    return buildDraft(transfer, transfer.lines, '');
  },
});

function buildReceivedLines({ lines }: StockTransfer, quantities: readonly string[]): StockLine[] {
  let index = 0;
  function receiveBatch(batch: BatchQuantity): BatchQuantity {
    const field = `quantities.${index}`;
    const quantity = quantities[index++];
    if (quantity === undefined) throw new BusinessRuleError('required', {}, field);
    const quantityThousandths = parseQuantity(quantity, '1', field);
    if (quantityThousandths > batch.quantityThousandths)
      throw new BusinessRuleError(
        'receivedMoreThanSent',
        { quantity: formatQuantity(batch.quantityThousandths) },
        field,
      );
    return { ...batch, quantityThousandths };
  }
  return lines.map((line) => ({ ...line, batches: mergeBatches(line.batches.map(receiveBatch)) }));
}

function confirmShortage(context: CommandContext, transfer: StockTransfer, receivedLines: readonly StockLine[]): void {
  const shortages = transfer.lines.flatMap(({ itemName, unitName = '', batches }, index) => {
    const missingThousandths = sumQuantities(batches) - sumQuantities(receivedLines[index]?.batches ?? []);
    return missingThousandths > 0 ? `${itemName}: ${formatQuantity(missingThousandths)} ${unitName}` : [];
  });
  if (shortages.length > 0) requireConfirmation(context, 'transferShortage', { shortages: shortages.join('\n') });
}

/** Brings a transfer's goods into its branch. What has not arrived is that branch's stock loss. */
export const postTransferReceipt = definePostingCommand({
  documentType: 'transferReceipt',
  permission: RECEIVE_TRANSFERS,
  inputSchema: receiptInputSchema,
  async run(context, { id, transferId, quantities, note }) {
    const original = findOriginal(context, ['transferReceipt']);
    const transfer = await getLatestTransfer(context, original?.transfer.id ?? transferId);
    if (transfer.id !== transferId) throw new BusinessRuleError('transferChanged');
    if (!original) await requireReceivable(context, transfer);
    const lines = buildReceivedLines(transfer, quantities);
    // A correction shows the loss in its preview.
    if (!original) confirmShortage(context, transfer, lines);
    const firstVersionId = getFirstVersionId(transfer);
    return postDocument(context, 'transferReceipt', {
      id,
      deduplicationKey: `transferReceipt:${firstVersionId}`,
      transfer: { ...transfer, id: firstVersionId },
      warehouseId: original?.warehouseId ?? transfer.targetWarehouseId,
      lines,
      note,
    });
  },
});
