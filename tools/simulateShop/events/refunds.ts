import { sumBy } from 'es-toolkit';
import { saleReturnForm } from '../forms/returnForms';
import type { SaleEntry } from '../forms/saleCart';
import { correctSale, saleForm } from '../forms/saleForms';
import { buildInvoiceEffects, isInvoiceValid, listPaidAmounts } from '../model/invoices';
import { LOCAL_BANK, OWED_REFUNDS } from '../model/catalog';
import { getOfficeClerk } from '../staff/clerks';
import { completePaperwork, listPapers } from '../staff/paperwork';
import type { Device, Simulation } from '../staff/simulation';
import { recordEnteredTransaction, type ShopEvents } from './shopEvent';

/**
 * A customer who was charged too much gets the difference back today. The sale counts at the lower price from its own
 * date, and until today the shop owed the difference.
 */
async function refundOvercharge(simulation: Simulation, device: Device): Promise<boolean> {
  const { random, shop } = simulation;
  const { currency } = shop.settings;
  const returnedSales = listPapers(simulation, saleReturnForm).map(({ entry }) => entry.invoice);
  const sales = listPapers(simulation, saleForm).filter((paper) => {
    const { date, payment } = paper.entry;
    const isPaidLocally =
      payment.method !== 'credit' && payment.currency === paper.entry.currency && payment.currency === currency;
    return isPaidLocally && date > shop.lockedThrough && !returnedSales.includes(paper);
  });
  if (sales.length === 0) return false;
  const paper = random.pickElement(sales);
  const { entry: charged, transaction } = paper;
  const lines = charged.lines.map((line) => ({ ...line, unitPrice: Math.ceil(line.unitPrice * 0.8) }));
  const agreed: SaleEntry = { ...charged, lines };
  if (!isInvoiceValid(shop, agreed)) return false;

  const sumPaid = (sale: SaleEntry): number => sumBy(listPaidAmounts(shop, sale), ({ amount }) => amount);
  const accountId = charged.payment.method === 'cash' ? device.drawerId : LOCAL_BANK;
  const refund = { accountId, currency, amount: sumPaid(agreed) - sumPaid(charged) };
  if (!shop.hasFunds([refund])) return false;
  await completePaperwork(simulation, [paper]);
  const owedRefund = { ...refund, accountId: OWED_REFUNDS };
  transaction.amounts = buildInvoiceEffects(shop, agreed).amounts ?? {};
  transaction.moneyMoves.push(owedRefund);
  const moneyMoves = [refund, { ...owedRefund, amount: -refund.amount }];
  recordEnteredTransaction(simulation, `refund of 20% of the prices of ${paper.label}`, { moneyMoves });

  const clerk = {
    ...getOfficeClerk(simulation, device),
    paper,
    correctedId: paper.documentId,
    moneyAnswer: 'settledNow',
  } as const;
  paper.documentId = (await correctSale(clerk, paper.documentId, charged, agreed)).id;
  paper.entry = agreed;
  return true;
}

export const REFUND_EVENTS: ShopEvents = { 'refund of an overcharge': { weight: 2, run: refundOvercharge } };
