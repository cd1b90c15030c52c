import { purchaseForm } from '../forms/purchaseForm';
import { purchaseReturnForm, saleReturnForm, type ReturnEntry } from '../forms/returnForms';
import { saleForm } from '../forms/saleForms';
import { getBaseThousandths, type Invoice } from '../model/invoices';
import { buildReturnEffects } from '../model/returns';
import type { Form } from '../staff/form';
import { completePaperwork, listPapers } from '../staff/paperwork';
import type { Device, Paper, Simulation } from '../staff/simulation';
import { submitPaper } from '../staff/submitPaper';
import type { ShopEvents } from './shopEvent';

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
