import { sql } from 'kysely';
import { z } from 'zod';
import type { Db } from '../../database';
import { BusinessRuleError, getBatchKey, redactDocumentCosts, toReturnQuantity, type StockedBatch } from '../../domain';
import { defineCommand, defineQuery, findDocument, getMasterRecord, type CommandContext } from '../framework';
import { writeReturn, type PostedReturn } from './postReturn';
import { prepareReturn } from './prepareReturn';
import { buildBlankLine, loadReturnDraft, type ReturnableInvoice } from './returnDrafts';
import { RETURN_PERMISSIONS, returnInputSchema, type ReturnInput } from './returnInput';

// A return refers to one invoice, so a batch that came with several purchases goes back as one return for each.

/** Bounds the form for a batch that is bought every week, such as stock that has only an expiry month. */
const MAX_PURCHASE_COUNT = 50;

const INVOICE_RETURN_FIELDS = { id: true, sourceId: true, lines: true, refund: true } as const;

const batchReturnInputSchema = returnInputSchema
  .omit(INVOICE_RETURN_FIELDS)
  .extend({ returns: z.array(returnInputSchema.pick(INVOICE_RETURN_FIELDS)).max(MAX_PURCHASE_COUNT) });
export type BatchReturnInput = z.input<typeof batchReturnInputSchema>;

export interface BatchReturnDraft {
  itemName: string;
  baseUnitName: string;
  /** The latest purchase first, each with only its lines of the batch, and the initial values of its return. */
  purchases: { invoice: ReturnableInvoice; input: Pick<ReturnInput, 'sourceId' | 'lines' | 'refund'> }[];
  /** The part of the batch that no purchase covers, because it came with opening stock or a count. */
  unlinkedThousandths: number;
}

/** The purchases from which some of a batch can be returned, the latest first. */
async function listBatchPurchaseIds(db: Db, { itemId, lotNumber, expiryDate }: StockedBatch): Promise<string[]> {
  const batch = { itemId, lotNumber, expiryDate: expiryDate ?? '' };
  const returnedQuantity = db
    .selectFrom('documents')
    // CROSS JOIN starts from the purchase's few returns, so SQLite does not read every move of the item.
    .crossJoin('stock_moves as move')
    .select(sql<number>`-total(move.quantityThousandths)`.as('returnedThousandths'))
    .where('documents.referenceId', '=', sql.ref<string>('purchase.documentId'))
    .whereRef('move.businessDate', '=', 'documents.businessDate')
    .whereRef('move.hlc', '=', 'documents.hlc')
    .whereRef('move.documentId', '=', 'documents.id')
    .where((builder) => builder.and(batch));
  const rows = await db
    .selectFrom('stock_moves as purchase')
    .select('documentId')
    // A literal, as in the partial index `purchase_moves_by_item`.
    .where('kind', '=', sql.lit('purchase'))
    .where((builder) => builder.and(batch))
    .groupBy('documentId')
    .having(({ fn }) => fn.sum<number>('quantityThousandths'), '>', returnedQuantity)
    .orderBy('businessDate', 'desc')
    .orderBy('hlc', 'desc')
    .limit(sql.lit(MAX_PURCHASE_COUNT))
    .execute();
  return rows.map((row) => row.documentId);
}

/** Distributes a batch's quantity over its purchases, the latest first, since the earlier ones were sold first. */
export const getBatchReturnDraft = defineQuery({
  permission: RETURN_PERMISSIONS.purchaseReturn,
  async run(context, batch: StockedBatch): Promise<BatchReturnDraft> {
    const purchases: BatchReturnDraft['purchases'] = [];
    let remainingThousandths = Math.max(batch.quantityThousandths, 0);
    for (const invoiceId of await listBatchPurchaseIds(context.db, batch)) {
      const { invoice, input } = await loadReturnDraft(context, { invoiceId });
      const lines = invoice.lines.filter(
        (line) => line.itemId === batch.itemId && line.batch !== null && getBatchKey(line.batch) === getBatchKey(batch),
      );
      const lineInputs: ReturnInput['lines'] = [];
      for (const line of lines) {
        const quantityThousandths = Math.min(remainingThousandths, line.returnableThousandths);
        remainingThousandths -= quantityThousandths;
        const quantity = quantityThousandths > 0 ? toReturnQuantity(quantityThousandths, line.unitFactor) : {};
        lineInputs.push({ ...buildBlankLine(line), ...quantity });
      }
      const returnInput = { sourceId: invoiceId, refund: input.refund, lines: lineInputs };
      if (lines.length > 0) purchases.push({ invoice: { ...invoice, lines }, input: returnInput });
    }
    const { name: itemName, units } = await getMasterRecord(context.db, 'item', batch.itemId);
    return { itemName, baseUnitName: units[0].name, purchases, unlinkedThousandths: remainingThousandths };
  },
});

/** Posts `returns[index]` unless it is posted. A refusal of its own fields names them by their path in the input. */
async function writeInvoiceReturn(
  context: CommandContext,
  input: z.output<typeof returnInputSchema>,
  index: number,
): Promise<PostedReturn> {
  const posted = await findDocument(context.db, input.id, ['purchaseReturn']);
  if (posted) return posted.document;
  try {
    return await writeReturn(context, 'purchaseReturn', await prepareReturn(context, 'purchaseReturn', input));
  } catch (error) {
    if (!(error instanceof BusinessRuleError) || !/^(lines|refund)\./.test(error.field ?? '')) throw error;
    throw new BusinessRuleError(error.code, error.parameters, `returns.${index}.${error.field}`);
  }
}

/** Posts one purchase return for each of `returns` that has a quantity, in one transaction. */
export const postBatchReturn = defineCommand({
  permission: RETURN_PERMISSIONS.purchaseReturn,
  inputSchema: batchReturnInputSchema,
  async run(context, { returns, ...header }): Promise<PostedReturn[]> {
    const documents: PostedReturn[] = [];
    for (const [index, input] of returns.entries()) {
      if (input.lines.every(({ quantity }) => quantity === null || quantity === '0')) continue;
      documents.push(await writeInvoiceReturn(context, { ...header, ...input }, index));
    }
    if (documents.length === 0) throw new BusinessRuleError('returnQuantityRequired', {}, 'returns.0.lines.0.quantity');
    return documents.map((document) => redactDocumentCosts(context.user, document));
  },
});
