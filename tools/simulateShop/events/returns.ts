import { getReturnDraft } from '@retail/core/services/invoices';
import { purchaseForm } from '../forms/purchaseForm';
import { purchaseReturnForm, saleReturnForm, type ReturnEntry } from '../forms/returnForms';
import { correctSale, saleForm } from '../forms/saleForms';
import { NO_LOT } from '../model/catalog';
import { getBaseThousandths, type Invoice } from '../model/invoices';
import { buildReturnEffects } from '../model/returns';
import { getDevice, getOfficeClerk } from '../staff/clerks';
import type { Form } from '../staff/form';
import { completePaperwork, listPapers } from '../staff/paperwork';
import type { Device, Paper, Simulation } from '../staff/simulation';
import { submitPaper } from '../staff/submitPaper';
import type { ShopEvents } from './shopEvent';

/**
 * A return has the lots of its invoice. If a sale has none, because it preceded the entry of its goods, the staff first
 * correct it. Returns false if its year is closed.
 */
async function nameSoldLot(simulation: Simulation, { invoice, lineIndex }: ReturnEntry): Promise<boolean> {
  const sale = listPapers(simulation, saleForm).find((paper) => paper === invoice);
  const line = sale?.entry.lines[lineIndex];
  if (!sale || !line || !sale.entry.singleLotItemIds.includes(line.itemId)) return true;
  const clerk = getOfficeClerk(simulation, getDevice(simulation, sale.deviceCode));
  const draft = await getReturnDraft(clerk.session, { invoiceId: sale.documentId });
  if (draft.invoice.lines.every(({ itemId, batch }) => itemId !== line.itemId || batch?.expiryDate)) return true;
  if (sale.entry.date <= simulation.shop.lockedThrough) return false;
  simulation.log.addLine(`    ${clerk.user.name} adds the lot to ${sale.label}`);
  const posted = {
    ...sale.entry,
    lines: sale.entry.lines.map((other) => (other === line ? { ...line, lot: NO_LOT } : other)),
  };
  const { documentId } = sale;
  sale.documentId = (
    await correctSale({ ...clerk, paper: sale, correctedId: documentId }, documentId, posted, sale.entry)
  ).id;
  return true;
}

async function returnGoods(
  simulation: Simulation,
  device: Device,
  invoices: Paper<Invoice>[],
  form: Form<ReturnEntry>,
): Promise<boolean> {
  const { random, shop } = simulation;
  const returnedInvoices = listPapers(simulation, form).map(({ entry }) => entry.invoice);
  const candidates = invoices.filter((paper) => !returnedInvoices.includes(paper));
  if (candidates.length === 0) return false;
  const invoice = random.pickElement(candidates);
  const { lines, payment } = invoice.entry;
  const line = random.pickElement(lines);
  const lineThousandths = getBaseThousandths(line);
  const entry: ReturnEntry = {
    invoice,
    date: shop.today,
    drawerId: device.drawerId,
    lineIndex: lines.indexOf(line),
    quantityThousandths: Math.min(lineThousandths, random.nextInteger(1, 6) * 1000),
    // Now and then, a card payment is refunded in cash.
    refundMethod: payment.method === 'bank' && random.nextBoolean(0.3) ? 'cash' : payment.method,
  };
  const effects = buildReturnEffects(shop, invoice.entry, invoice.transaction, entry);
  if (!shop.hasFunds(effects.moneyMoves) || !shop.hasStock(effects.stockMoves)) return false;
  // A return is entered against its invoice, so that must be found in the app, and agree with the paper copy.
  if (invoice.isOutstanding) await completePaperwork(simulation, [invoice]);
  if (!(await nameSoldLot(simulation, entry))) return false;
  await submitPaper(simulation, device, form, entry, shop.recordTransaction(effects));
  return true;
}

export const RETURN_EVENTS: ShopEvents = {
  'return by a customer': {
    weight: 5,
    run: (simulation, device) => returnGoods(simulation, device, listPapers(simulation, saleForm), saleReturnForm),
  },
  'return to a supplier': {
    weight: 4,
    run: (simulation, device) =>
      returnGoods(simulation, device, listPapers(simulation, purchaseForm), purchaseReturnForm),
  },
};
