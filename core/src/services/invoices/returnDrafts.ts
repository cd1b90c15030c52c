import Big from 'big.js';
import { maxBy, partition, pick, sumBy } from 'es-toolkit';
import {
  BASE_UNIT_ID,
  deriveUnitPrice,
  getBatchKey,
  getBatchQuantity,
  getLineThousandths,
  getReturnableThousandths,
  listReturnableBatches,
  RETURN_TYPE_BY_SOURCE,
  toBaseUnits,
  toMajorUnits,
  toReturnQuantity,
  UNTRACKED_BATCH,
  type BatchQuantity,
  type Currency,
  type DocumentOf,
  type Invoice,
  type InvoiceLine,
  type ReturnSourceType,
  type StockedBatch,
} from '../../domain';
import { getReadableDocument } from '../documents';
import { defineQuery, getCurrentDevice, getMasterRecord, getShopSettings, type ServiceContext } from '../framework';
import { POST_ANY_RETURN, type ReturnInput, type ReturnHeaderInput, type UnlinkedReturnInput } from './returnInput';
import { loadReturnSource } from './returnSource';

const LINE_FIELDS = ['itemId', 'itemName', 'unitName', 'unitFactor'] as const;
const INVOICE_FIELDS = ['type', 'number', 'party', 'currency', 'freight'] as const;

export interface ReturnableLine extends Pick<InvoiceLine, (typeof LINE_FIELDS)[number]> {
  sourceLineIndex: number;
  /** The refund for one unit, after every discount and spread over bonus goods. */
  unitPrice: string;
  baseUnitName: string;
  returnableThousandths: number;
  batches: BatchQuantity[];
}

/** Only the fields that the return form needs, because its user may lack permission to view the whole invoice. */
export interface ReturnableInvoice extends Pick<DocumentOf<ReturnSourceType>, (typeof INVOICE_FIELDS)[number]> {
  openAmount: number;
  /** The lines whose `returnableThousandths` is above zero. */
  lines: ReturnableLine[];
}

export interface ReturnDraft {
  invoice: ReturnableInvoice;
  /** The form's initial values, with one line for each of `invoice.lines`. */
  input: Omit<ReturnInput, 'id'>;
}

/** The source of a return form's initial values. Without either field, the form is blank. */
interface ReturnPrefill {
  /** A voided return to copy. */
  reissuedId?: string;
  /** A batch to return to its supplier. */
  batch?: StockedBatch;
}

/** The method, currency and account of the invoice's largest payment. */
function suggestRefund({ payments, party, currency }: Invoice): ReturnHeaderInput['refund'] {
  const payment = maxBy(payments, ({ settledAmount }) => settledAmount);
  if (!payment) return { method: party ? 'credit' : 'cash', currency };
  if (payment.accountType === 'bank')
    return { method: 'bank', currency: payment.currency, accountId: payment.accountId };
  return { method: 'cash', currency: payment.currency };
}

function copyHeader(reissued: Invoice): Omit<ReturnHeaderInput, 'id'> {
  return { ...pick(reissued, ['warehouseId', 'businessDate', 'note']), refund: suggestRefund(reissued) };
}

async function findReissuedReturn(context: ServiceContext, id: string | undefined): Promise<Invoice | null> {
  return id ? (await getReadableDocument(context, id, Object.values(RETURN_TYPE_BY_SOURCE))).document : null;
}

function buildLineInput(line: ReturnableLine, reissued: Invoice | null): ReturnInput['lines'][number] {
  const { sourceLineIndex } = line;
  const copiedLines = reissued?.lines.filter((copied) => copied.sourceLineIndex === sourceLineIndex) ?? [];
  const batch = copiedLines[0]?.allocations[0] ?? line.batches[0];
  const blankLine = { sourceLineIndex, quantity: '', usesBaseUnit: false, batchKey: batch ? getBatchKey(batch) : '' };
  if (copiedLines.length === 0) return blankLine;
  return { ...blankLine, ...toReturnQuantity(sumBy(copiedLines, getLineThousandths), line.unitFactor) };
}

/**
 * Distributes the quantity of `batch` over the lines that contain it, in order, up to each one's returnable quantity.
 */
function buildBatchLineInputs(lines: readonly ReturnableLine[], batch: StockedBatch): ReturnInput['lines'] {
  const batchKey = getBatchKey(batch);
  let remainingThousandths = batch.quantityThousandths;
  const lineInputs: ReturnInput['lines'] = [];
  for (const line of lines) {
    const blankLine = buildLineInput(line, null);
    const returnableThousandths = line.itemId === batch.itemId ? getBatchQuantity(line.batches, batch) : 0;
    const quantityThousandths = Math.min(remainingThousandths, returnableThousandths);
    remainingThousandths -= quantityThousandths;
    lineInputs.push(
      quantityThousandths === 0
        ? blankLine
        : { ...blankLine, batchKey, ...toReturnQuantity(quantityThousandths, line.unitFactor) },
    );
  }
  return lineInputs;
}

function getRefundUnitPrice(line: InvoiceLine, { pricesIncludeVat }: Invoice, currency: Currency): string {
  const quantity = new Big(line.quantity).plus(line.bonusQuantity ?? 0).toFixed();
  return deriveUnitPrice(line.net + (pricesIncludeVat ? line.vat : 0), quantity, currency);
}

/** The initial values of the form that returns goods against `invoiceId`. */
export const getReturnDraft = defineQuery({
  permission: POST_ANY_RETURN,
  async run(context, { invoiceId, reissuedId, batch }: ReturnPrefill & { invoiceId: string }): Promise<ReturnDraft> {
    const { source, lines: sourceLines, debt, warehouseId } = await loadReturnSource(context, invoiceId);
    const reissued = await findReissuedReturn(context, reissuedId);
    const currency = await getMasterRecord(context.db, 'currency', source.currency);
    const returnableLines = sourceLines
      .map((sourceLine, sourceLineIndex) => ({
        ...pick(sourceLine.line, LINE_FIELDS),
        sourceLineIndex,
        unitPrice: getRefundUnitPrice(sourceLine.line, source, currency),
        baseUnitName: sourceLine.baseUnit.unitName,
        returnableThousandths: getReturnableThousandths(sourceLine),
        batches: listReturnableBatches(sourceLine),
      }))
      .filter((line) => line.returnableThousandths > 0);
    const [batchItemLines, otherLines] = partition(returnableLines, (line) => line.itemId === batch?.itemId);
    const lines = [...batchItemLines, ...otherLines];
    return {
      invoice: { ...pick(source, INVOICE_FIELDS), openAmount: debt.amount, lines },
      input: {
        ...(reissued
          ? copyHeader(reissued)
          : { warehouseId: batch?.warehouseId ?? warehouseId, refund: suggestRefund(source) }),
        sourceId: source.id,
        lines: batch ? buildBatchLineInputs(lines, batch) : lines.map((line) => buildLineInput(line, reissued)),
      },
    };
  },
});

function buildUnlinkedLine({ quantityThousandths, ...batch }: StockedBatch): UnlinkedReturnInput['lines'][number] {
  const quantity = toBaseUnits(quantityThousandths);
  return { ...pick(batch, ['itemId', 'lotNumber', 'expiryDate']), unitId: BASE_UNIT_ID, quantity, unitPrice: '' };
}

/** The initial values of the form that returns goods without an invoice. */
export const getUnlinkedReturnDraft = defineQuery({
  permission: POST_ANY_RETURN,
  async run(context, { reissuedId, batch }: ReturnPrefill): Promise<Omit<UnlinkedReturnInput, 'id'>> {
    const reissued = await findReissuedReturn(context, reissuedId);
    if (!reissued) {
      const { baseCurrency: currency } = await getShopSettings(context.db);
      const { warehouseId } = batch ?? (await getCurrentDevice(context));
      return {
        currency,
        warehouseId,
        lines: batch ? [buildUnlinkedLine(batch)] : [],
        refund: { method: 'cash', currency },
      };
    }
    const currency = await getMasterRecord(context.db, 'currency', reissued.currency);
    const toDiscount = (amount: number): UnlinkedReturnInput['discount'] => ({
      kind: 'amount',
      value: toMajorUnits(amount, currency),
    });
    const lines = reissued.lines.map(({ itemId, unitId, quantity, unitPrice, discount, vatRate, allocations }) => {
      // A line with several `allocations` named no batch, so its copy names none either and is allocated again.
      const chosenBatch = allocations.length === 1 ? allocations[0] : undefined;
      const { lotNumber, expiryDate } = chosenBatch ?? UNTRACKED_BATCH;
      return { itemId, unitId, quantity, unitPrice, discount: toDiscount(discount), vatRate, lotNumber, expiryDate };
    });
    return {
      ...copyHeader(reissued),
      partyId: reissued.party?.id,
      ...pick(reissued, ['currency', 'pricesIncludeVat', 'externalNumber']),
      discount: toDiscount(reissued.discount),
      freight: reissued.freight ? toMajorUnits(reissued.freight, currency) : null,
      lines,
    };
  },
});
