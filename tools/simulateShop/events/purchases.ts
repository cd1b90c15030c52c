import { range, sortBy, uniqBy } from 'es-toolkit';
import { purchaseForm } from '../forms/purchaseForm';
import { addDays, scaleAmount } from '../model/arithmetic';
import { MAIN_WAREHOUSE, NO_LOT, PARTIES, STOREROOM, type Item, type Lot } from '../model/catalog';
import { buildInvoiceEffects, isInvoiceValid, selectUnit, type Invoice, type InvoiceLine } from '../model/invoices';
import type { Device, Simulation } from '../staff/simulation';
import { submitPaper } from '../staff/submitPaper';
import { pickDiscount, pickPayment } from './invoiceTerms';
import type { ShopEvents } from './shopEvent';

const SUPPLIERS = PARTIES.filter(({ role }) => role === 'supplier');

/** What tells a pack's lot from the others: its number, or else its month of expiry. */
function getPackLabel({ lotNumber, expiryDate }: Lot): string {
  return lotNumber || (expiryDate?.slice(0, 7) ?? '');
}

export function createLot({ random, shop }: Simulation, { id, tracking }: Item): Lot {
  if (tracking === 'none') return NO_LOT;
  const earlierLots = shop.listStockMoves(id).map(({ lot }) => lot);
  for (;;) {
    const lot = {
      lotNumber: tracking === 'lot' ? `L${random.nextInteger(100, 999)}` : '',
      expiryDate: addDays(shop.today, random.nextInteger(3, random.pickElement([60, 900]))),
    };
    if (!earlierLots.some((other) => getPackLabel(other) === getPackLabel(lot))) return lot;
  }
}

/** The cost of one base unit, in the shop's currency. */
export function pickUnitCost({ random }: Simulation, item: Item): number {
  return scaleAmount(item.retailPrice, random.nextInteger(50, 80), 100);
}

function pickLine(simulation: Simulation, currency: string): InvoiceLine {
  const { random, shop } = simulation;
  // The items with the fewest lots left are ordered most often.
  const item = random.pickElement(sortBy(shop.listGoods(), [({ id }) => shop.listLots(id, MAIN_WAREHOUSE).length]), 2);
  const unit = selectUnit(item, random.nextBoolean(0.4) ? 'pack' : 'base');
  const cost = pickUnitCost(simulation, item) * unit.unitSize;
  return {
    ...unit,
    quantityThousandths: (unit.unitId === 'pack' ? random.nextInteger(1, 2) : random.nextInteger(3, 12)) * 1000,
    bonusThousandths: random.nextBoolean(0.15) ? 1000 : 0,
    unitPrice: shop.convertAmount(cost, shop.settings.currency, currency),
    discount: pickDiscount(random, 0.15),
    lot: createLot(simulation, item),
  };
}

async function receiveDelivery(simulation: Simulation, device: Device): Promise<boolean> {
  const { random, shop } = simulation;
  const partyId = random.pickElement(SUPPLIERS).id;
  const currency = shop.getPartyCurrency(partyId);
  const lines = range(random.nextInteger(1, 3)).map(() => pickLine(simulation, currency));
  const purchase: Invoice = {
    type: 'purchase',
    date: shop.today,
    partyId,
    warehouseId: random.nextBoolean(0.25) ? STOREROOM : MAIN_WAREHOUSE,
    drawerId: device.drawerId,
    currency,
    pricesIncludeVat: random.nextBoolean(0.3),
    lines: uniqBy(lines, ({ itemId, lot }) => `${itemId} ${getPackLabel(lot)}`),
    discount: pickDiscount(random, 0.2),
    freight: random.nextBoolean(0.25) ? random.nextInteger(100, 900) : 0,
    payment: { deposit: 0, method: 'cash', currency, dollarNotes: 0 },
  };
  if (!isInvoiceValid(shop, purchase)) return false;
  purchase.payment = pickPayment(simulation, purchase);
  const effects = buildInvoiceEffects(shop, purchase);
  if (!shop.hasFunds(effects.moneyMoves)) return false;
  await submitPaper(simulation, device, purchaseForm, purchase, shop.recordTransaction(effects));
  return true;
}

export const PURCHASE_EVENTS: ShopEvents = { delivery: { weight: 14, run: receiveDelivery } };
