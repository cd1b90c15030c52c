import Big from 'big.js';
import { maxBy, pick, sumBy } from 'es-toolkit';
import {
  deriveUnitPrice,
  getBatchKey,
  getBatchQuantity,
  getEnteredDiscount,
  getLineThousandths,
  getReturnableThousandths,
  listReturnableBatches,
  RETURN_TYPE_BY_SOURCE,
  toBaseUnits,
  toMajorUnits,
  toReturnQuantity,
  UNTRACKED_BATCH,
  type Currency,
  type Discount,
  type DocumentOf,
  type Invoice,
  type InvoiceLine,
  type Item,
  type ReturnQuantity,
  type ReturnRow,
  type ReturnSourceType,
  type StockedBatch,
} from '../../domain';
import { getReadableDocument } from '../documents';
import { defineQuery, getCurrentDevice, getMasterRecord, getShopSettings, type ServiceContext } from '../framework';
import { restateDocument } from '../items';
import { followLatestSource } from './invoiceHistory';
import { POST_ANY_RETURN, type ReturnInput, type ReturnHeaderInput, type UnlinkedReturnInput } from './returnInput';
import { loadReturnSource, type ReturnSource } from './returnSource';

const LINE_FIELDS = ['itemId', 'itemName', 'unitName', 'unitFactor', 'unitScale'] as const;
const INVOICE_FIELDS = ['type', 'number', 'businessDate', 'party', 'currency', 'freight'] as const;

export interface ReturnableLine extends ReturnRow, Pick<InvoiceLine, (typeof LINE_FIELDS)[number]> {
  sourceLineIndex: number;
  /** The refund for one unit, after every discount and spread over bonus goods. */
  unitPrice: string;
  baseUnitName: string;
}

/** Only the fields that the return form needs, because its user may lack permission to view the whole invoice. */
export interface ReturnableInvoice extends Pick<DocumentOf<ReturnSourceType>, (typeof INVOICE_FIELDS)[number]> {
  openAmount: number;
  /** One for each batch of each line whose `returnableThousandths` is above zero. */
  lines: ReturnableLine[];
}

export interface ReturnLineValues extends ReturnQuantity {
  sourceLineIndex: number;
  batchKey: string;
  unitScale?: number;
}

export interface ReturnDraft {
  invoice: ReturnableInvoice;
  /** The form's initial values, with one line for each of `invoice.lines`. */
  input: Omit<ReturnInput, 'id' | 'lines'> & { lines: ReturnLineValues[] };
}

/** The source of a return form's initial values. Without either field, the form is blank. */
interface ReturnPrefill {
  /** A return to correct. */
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
  if (!id) return null;
  const { document } = await getReadableDocument(context, id, Object.values(RETURN_TYPE_BY_SOURCE));
  return restateDocument(context.db, document);
}

export function buildBlankLine({ sourceLineIndex, batch, unitScale }: ReturnableLine): ReturnLineValues {
  return { sourceLineIndex, unitScale, quantity: '', usesBaseUnit: false, batchKey: batch ? getBatchKey(batch) : '' };
}

/** The values of `line`, with the quantity that `reissued` returned of it. */
function buildLineValues(line: ReturnableLine, reissued: Invoice | null): ReturnLineValues {
  const { sourceLineIndex, batch } = line;
  const copiedLines = reissued?.lines.filter((copied) => copied.sourceLineIndex === sourceLineIndex) ?? [];
  const copiedThousandths = sumBy(copiedLines, (copied) =>
    batch ? getBatchQuantity(copied.allocations, batch) : getLineThousandths(copied),
  );
  const blankLine = buildBlankLine(line);
  return copiedThousandths === 0
    ? blankLine
    : { ...blankLine, ...toReturnQuantity(copiedThousandths, line.unitFactor) };
}

function getRefundUnitPrice(line: InvoiceLine, { pricesIncludeVat }: Invoice, currency: Currency): string {
  const quantity = new Big(line.quantity).plus(line.bonusQuantity ?? 0).toFixed();
  return deriveUnitPrice(line.net + (pricesIncludeVat ? line.vat : 0), quantity, currency);
}

function listReturnableLines({ source, lines }: ReturnSource, currency: Currency): ReturnableLine[] {
  return lines.flatMap((sourceLine, sourceLineIndex): ReturnableLine[] => {
    const returnableThousandths = getReturnableThousandths(sourceLine);
    if (returnableThousandths === 0) return [];
    const fields = {
      ...pick(sourceLine.line, LINE_FIELDS),
      sourceLineIndex,
      unitPrice: getRefundUnitPrice(sourceLine.line, source, currency),
      baseUnitName: sourceLine.baseUnit.unitName,
    };
    if (sourceLine.line.allocations.length === 0) return [{ ...fields, batch: null, returnableThousandths }];
    return listReturnableBatches(sourceLine).map(({ quantityThousandths, ...batch }) => ({
      ...fields,
      batch,
      returnableThousandths: Math.min(quantityThousandths, returnableThousandths),
    }));
  });
}

export async function loadReturnDraft(
  context: ServiceContext,
  { invoiceId, reissuedId }: Pick<ReturnPrefill, 'reissuedId'> & { invoiceId: string },
): Promise<ReturnDraft> {
  const returnSource = await loadReturnSource(context, invoiceId);
  const { source, debt, warehouseId } = returnSource;
  const stored = await findReissuedReturn(context, reissuedId);
  const reissued = stored && (await followLatestSource(context.db, stored, source));
  const lines = listReturnableLines(returnSource, await getMasterRecord(context.db, 'currency', source.currency));
  return {
    invoice: { ...pick(source, INVOICE_FIELDS), openAmount: debt.amount, lines },
    input: {
      ...(reissued ? copyHeader(reissued) : { warehouseId, refund: suggestRefund(source) }),
      sourceId: source.id,
      lines: lines.map((line) => buildLineValues(line, reissued)),
    },
  };
}

/** The initial values of the form that returns goods against `invoiceId`. */
export const getReturnDraft = defineQuery({ permission: POST_ANY_RETURN, run: loadReturnDraft });

function buildUnlinkedLine(
  { quantityThousandths, ...batch }: StockedBatch,
  { units }: Item,
): UnlinkedReturnInput['lines'][number] {
  const quantity = toBaseUnits(quantityThousandths);
  return { ...pick(batch, ['itemId', 'lotNumber', 'expiryDate']), unitId: units[0].id, quantity, unitPrice: '' };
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
        lines: batch ? [buildUnlinkedLine(batch, await getMasterRecord(context.db, 'item', batch.itemId))] : [],
        refund: { method: 'cash', currency },
      };
    }
    const currency = await getMasterRecord(context.db, 'currency', reissued.currency);
    const toDiscount = (source: Invoice | InvoiceLine): Discount =>
      getEnteredDiscount(source, currency) ?? { kind: 'amount', value: '0' };
    const lines = reissued.lines.map((line) => {
      const { itemId, unitId, quantity, unitPrice, vatRate, allocations } = line;
      // A line with several `allocations` named no batch, so its copy names none either.
      const chosenBatch = allocations.length === 1 ? allocations[0] : undefined;
      const { lotNumber, expiryDate } = chosenBatch ?? UNTRACKED_BATCH;
      return { itemId, unitId, quantity, unitPrice, discount: toDiscount(line), vatRate, lotNumber, expiryDate };
    });
    return {
      ...copyHeader(reissued),
      partyId: reissued.party?.id,
      ...pick(reissued, ['currency', 'pricesIncludeVat', 'externalNumber']),
      discount: toDiscount(reissued),
      freight: reissued.freight ? toMajorUnits(reissued.freight, currency) : null,
      lines,
    };
  },
});
