import Big from 'big.js';
import { maxBy, pick, sumBy } from 'es-toolkit';
import {
  deriveUnitPrice,
  getBatchKey,
  getLineThousandths,
  getReturnableThousandths,
  listReturnableBatches,
  RETURN_TYPE_BY_SOURCE,
  toMajorUnits,
  toReturnQuantity,
  UNTRACKED_BATCH,
  type BatchQuantity,
  type Currency,
  type DocumentOf,
  type Invoice,
  type InvoiceLine,
  type ReturnSourceType,
} from '../../domain';
import { getReadableDocument } from '../documents';
import { defineQuery, getCurrentDevice, getMasterRecord, getShopSettings, type ServiceContext } from '../shared';
import { POST_ANY_RETURN, type ReturnInput, type ReturnTermsInput, type UnlinkedReturnInput } from './returnInput';
import { loadReturnSource } from './returnSource';

const LINE_FIELDS = ['itemName', 'unitName', 'unitFactor'] as const;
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

/** Refunds the way that most of `invoice` was paid. */
function suggestRefund({ payments, party, currency }: Invoice): ReturnTermsInput['refund'] {
  const payment = maxBy(payments, ({ settledAmount }) => settledAmount);
  if (!payment) return { method: party ? 'credit' : 'cash', currency };
  if (payment.accountType === 'bank')
    return { method: 'bank', currency: payment.currency, accountId: payment.accountId };
  return { method: 'cash', currency: payment.currency };
}

function copyTerms(reissued: Invoice): Omit<ReturnTermsInput, 'id'> {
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

function getRefundUnitPrice(line: InvoiceLine, { pricesIncludeVat }: Invoice, currency: Currency): string {
  const quantity = new Big(line.quantity).plus(line.bonusQuantity ?? 0).toFixed();
  return deriveUnitPrice(line.net + (pricesIncludeVat ? line.vat : 0), quantity, currency);
}

/** A blank return against `invoiceId`, or a copy of the voided return `reissuedId`. */
export const getReturnDraft = defineQuery({
  permission: POST_ANY_RETURN,
  async run(context, { invoiceId, reissuedId }: { invoiceId: string; reissuedId?: string }): Promise<ReturnDraft> {
    const { source, lines: sourceLines, debt, warehouseId } = await loadReturnSource(context, invoiceId);
    const reissued = await findReissuedReturn(context, reissuedId);
    const currency = await getMasterRecord(context.db, 'currency', source.currency);
    const lines = sourceLines
      .map((sourceLine, sourceLineIndex) => ({
        ...pick(sourceLine.line, LINE_FIELDS),
        sourceLineIndex,
        unitPrice: getRefundUnitPrice(sourceLine.line, source, currency),
        baseUnitName: sourceLine.baseUnit.unitName,
        returnableThousandths: getReturnableThousandths(sourceLine),
        batches: listReturnableBatches(sourceLine),
      }))
      .filter((line) => line.returnableThousandths > 0);
    return {
      invoice: { ...pick(source, INVOICE_FIELDS), openAmount: debt.amount, lines },
      input: {
        ...(reissued ? copyTerms(reissued) : { warehouseId, refund: suggestRefund(source) }),
        sourceId: source.id,
        lines: lines.map((line) => buildLineInput(line, reissued)),
      },
    };
  },
});

/** A blank return without an invoice, or a copy of the voided return `reissuedId`. */
export const getUnlinkedReturnDraft = defineQuery({
  permission: POST_ANY_RETURN,
  async run(context, { reissuedId }: { reissuedId?: string }): Promise<Omit<UnlinkedReturnInput, 'id'>> {
    const reissued = await findReissuedReturn(context, reissuedId);
    if (!reissued) {
      const { baseCurrency: currency } = await getShopSettings(context.db);
      const { warehouseId } = await getCurrentDevice(context);
      return { currency, warehouseId, lines: [], refund: { method: 'cash', currency } };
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
      ...copyTerms(reissued),
      partyId: reissued.party?.id,
      ...pick(reissued, ['currency', 'pricesIncludeVat', 'externalNumber']),
      discount: toDiscount(reissued.discount),
      freight: reissued.freight ? toMajorUnits(reissued.freight, currency) : null,
      lines,
    };
  },
});
