import { buildDocumentSummary, type PostedDocument } from '@retail/core/domain';
import { draftLineSchema, draftPaymentSchema, type DraftLine, type PurchaseDraft } from '@retail/core/domain/purchases';
import { getPurchaseCorrection, openPurchase, postPurchase } from '@retail/core/services/purchases';
import { DOLLAR } from '../model/catalog';
import { getBankId, type Invoice, type InvoiceLine } from '../model/invoices';
import { typeAmount, typeDollarRate, typeQuantity } from '../staff/clerks';
import type { Form } from '../staff/form';
import type { Clerk, Simulation } from '../staff/simulation';
import { checkInvoiceTotal, formatInvoice, typeDiscount } from './invoiceFields';
import { editChangedFields, submitForm } from './corrections';
import { editLot } from './itemFields';
import { defineLineTypo, INVOICE_TYPOS, mistypeExpiry, mistypeLotNumber } from './typos';

function typeLine(simulation: Simulation, line: InvoiceLine, currency: string): DraftLine {
  return draftLineSchema.parse({
    ...line.lot,
    itemId: line.itemId,
    unitId: line.unitId,
    quantity: typeQuantity(line.quantityThousandths),
    bonusQuantity: line.bonusThousandths === 0 ? '' : typeQuantity(line.bonusThousandths),
    unitPrice: typeAmount(simulation, line.unitPrice, currency),
    discount: typeDiscount(simulation, line.discount, currency),
  });
}

function typeHeader(simulation: Simulation, entry: Invoice): Partial<PurchaseDraft> {
  const { partyId, date, currency, warehouseId, pricesIncludeVat, payment } = entry;
  const deposit = { method: 'cash', amount: typeAmount(simulation, payment.deposit, currency) };
  const remainder = {
    method: payment.method,
    accountId: payment.method === 'bank' ? getBankId(currency) : '',
    currency: payment.currency === currency ? '' : payment.currency,
  };
  return {
    partyId: partyId ?? '',
    businessDate: date,
    currency,
    exchangeRate: currency === DOLLAR ? typeDollarRate(simulation, date) : null,
    warehouseId,
    pricesIncludeVat,
    discount: typeDiscount(simulation, entry.discount, currency),
    freight: entry.freight === 0 ? '' : typeAmount(simulation, entry.freight, currency),
    payments: (payment.deposit > 0 ? [deposit, remainder] : [remainder]).map((part) => draftPaymentSchema.parse(part)),
  };
}

function typeLines(simulation: Simulation, { lines, currency }: Invoice): DraftLine[] {
  return lines.map((line) => typeLine(simulation, line, currency));
}

async function postDraft(clerk: Clerk, draft: PurchaseDraft, entry: Invoice): Promise<PostedDocument> {
  const purchase = await submitForm(clerk, postPurchase, draft);
  checkInvoiceTotal(clerk.simulation, entry, buildDocumentSummary(purchase).total);
  return purchase;
}

/** A mistyped lot can also be repaired on the item, which leaves the purchase as it is. */
async function editMistypedLot(clerk: Clerk, posted: Invoice, actual: Invoice): Promise<PostedDocument | null> {
  const [typedLine, line] = [posted.lines.at(-1), actual.lines.at(-1)];
  if (!typedLine || typedLine.itemId !== line?.itemId || typedLine.lot === line.lot) return null;
  return editLot(clerk, line.itemId, typedLine.lot, line.lot);
}

/** `itemId` replaces the item of every line. */
export async function enterPurchase(clerk: Clerk, entry: Invoice, itemId?: string): Promise<PostedDocument> {
  const { simulation, session } = clerk;
  const draft = await openPurchase(session, { partyId: entry.partyId ?? undefined });
  const lines = typeLines(simulation, entry).map((line) => ({ ...line, itemId: itemId ?? line.itemId }));
  return postDraft(clerk, { ...draft, ...typeHeader(simulation, entry), lines }, entry);
}

export const purchaseForm: Form<Invoice> = {
  name: 'purchase',
  canBeLate: true,
  canBeRepeated: true,
  isRecognizable: () => true,
  formatEntry: formatInvoice,
  getPartyId: ({ partyId }) => partyId,
  typos: {
    ...INVOICE_TYPOS,
    lot: defineLineTypo(({ lot }) => ({ lot: mistypeLotNumber(lot) })),
    expiry: defineLineTypo(({ lot }) => ({ lot: mistypeExpiry(lot) })),
  },
  post: enterPurchase,
  async correct(clerk, documentId, posted, actual) {
    const { simulation, session } = clerk;
    const lotEdit = simulation.random.nextBoolean(0.5) && (await editMistypedLot(clerk, posted, actual));
    if (lotEdit) return lotEdit;
    const { draft } = await getPurchaseCorrection(session, documentId);
    const [postedLines, actualLines] = [typeLines(simulation, posted), typeLines(simulation, actual)];
    const lines = draft.lines.map((line, index) =>
      editChangedFields(line, postedLines[index] ?? {}, actualLines[index] ?? {}),
    );
    const header = editChangedFields(draft, typeHeader(simulation, posted), typeHeader(simulation, actual));
    return postDraft(clerk, { ...header, lines }, actual);
  },
};
