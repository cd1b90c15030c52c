import Big from 'big.js';
import { maxBy, pick, sortBy, sumBy } from 'es-toolkit';
import {
  BASE_UNIT_ID,
  deriveUnitPrice,
  getBatchKey,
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

/** What the return form shows of an invoice, which its user may otherwise be unable to see. */
export interface ReturnableInvoice extends Pick<DocumentOf<ReturnSourceType>, (typeof INVOICE_FIELDS)[number]> {
  openAmount: number;
  /** The lines of which something is left to return. */
  lines: ReturnableLine[];
}

export interface ReturnDraft {
  invoice: ReturnableInvoice;
  /** The form's initial values, with one line for each of `invoice.lines`. */
  input: Omit<ReturnInput, 'id'>;
}

/** What fills a return form. Without either field, it is blank. */
interface ReturnPrefill {
  /** A voided return to copy. */
  reissuedId?: string;
  /** Stock that goes back to its supplier. */
  batch?: StockedBatch;
}

/** Refunds the way that most of `invoice` was paid. */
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

/** Spreads `batch` over the lines that contain it, as far as they can be returned. */
function buildBatchLineInputs(lines: readonly ReturnableLine[], batch: StockedBatch): ReturnInput['lines'] {
  const batchKey = getBatchKey(batch);
  let remainingThousandths = batch.quantityThousandths;
  return lines.map((line) => {
    const blankLine = buildLineInput(line, null);
    const returnable = line.batches.find((candidate) => getBatchKey(candidate) === batchKey);
    if (line.itemId !== batch.itemId || !returnable || remainingThousandths === 0) return blankLine;
    const quantityThousandths = Math.min(remainingThousandths, returnable.quantityThousandths);
    remainingThousandths -= quantityThousandths;
    return { ...blankLine, batchKey, ...toReturnQuantity(quantityThousandths, line.unitFactor) };
  });
}

function getRefundUnitPrice(line: InvoiceLine, { pricesIncludeVat }: Invoice, currency: Currency): string {
  const quantity = new Big(line.quantity).plus(line.bonusQuantity ?? 0).toFixed();
  return deriveUnitPrice(line.net + (pricesIncludeVat ? line.vat : 0), quantity, currency);
}

/** A return against `invoiceId`. */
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
    const lines = sortBy(returnableLines, [(line) => line.itemId !== batch?.itemId]);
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

/** A return without an invoice. */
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
      // Several batches were allocated automatically, which a blank batch repeats.
      const [{ lotNumber, expiryDate } = UNTRACKED_BATCH] = allocations.length === 1 ? allocations : [];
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
