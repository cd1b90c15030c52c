import { purchaseForm } from '../forms/purchaseForm';
import { purchaseReturnForm, saleReturnForm, type ReturnEntry } from '../forms/returnForms';
import { saleForm } from '../forms/saleForm';
import { getBaseThousandths, type Invoice } from '../model/invoices';
import { buildReturnEffects } from '../model/returns';
import { getOfficeClerk, getSalesClerk } from '../staff/clerks';
import { completePaperwork, listPapers, submitPaper, type Form } from '../staff/paperwork';
import type { Clerk, Paper } from '../staff/simulation';
import type { ShopEvents } from './shopEvent';

async function returnGoods(clerk: Clerk, invoices: Paper<Invoice>[], form: Form<ReturnEntry>): Promise<boolean> {
  const { simulation, device } = clerk;
  const { random, shop } = simulation;
  const returnedInvoices = listPapers(simulation, form).map(({ entry }) => entry.invoice);
  const candidates = invoices.filter((paper) => !returnedInvoices.includes(paper));
  if (candidates.length === 0) return false;
  const invoice = random.pickElement(candidates);
  const { lines, payment } = invoice.entry;
  const line = random.pickElement(lines);
  const lineThousandths = getBaseThousandths(shop, line);
  const entry: ReturnEntry = {
    invoice,
    date: shop.today,
    drawerId: device.drawerId,
    lineIndex: lines.indexOf(line),
    quantityThousandths: Math.min(lineThousandths, random.nextInteger(1, 6) * 1000),
    refundMethod: payment.method,
  };
  const effects = buildReturnEffects(shop, invoice.entry, invoice.transaction, entry);
  if (!shop.hasFunds(effects.moneyMoves) || !shop.hasStock(effects.stockMoves)) return false;
  // A return is entered against its invoice, so that must be found in the app, and agree with the paper copy.
  await completePaperwork(simulation, [invoice]);
  await submitPaper(clerk, form, entry, shop.recordTransaction(effects));
  return true;
}

export const RETURN_EVENTS: ShopEvents = {
  'return by a customer': {
    weight: 5,
    run: (simulation, device) =>
      returnGoods(getSalesClerk(simulation, device), listPapers(simulation, saleForm), saleReturnForm),
  },
  'return to a supplier': {
    weight: 4,
    run: (simulation, device) =>
      returnGoods(getOfficeClerk(simulation, device), listPapers(simulation, purchaseForm), purchaseReturnForm),
  },
};
