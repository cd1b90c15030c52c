import { compact, range, uniqBy } from 'es-toolkit';
import { purchaseForm } from '../forms/purchaseForm';
import { saleForm, type SaleEntry } from '../forms/saleForm';
import { getUnitSize, MAIN_WAREHOUSE, NO_LOT, PARTIES, STOREROOM, type Item } from '../model/catalog';
import { buildInvoiceEffects, getListPrice, isInvoiceValid, type InvoiceLine } from '../model/invoices';
import type { LotQuantity } from '../model/RealShop';
import { getSalesClerk } from '../staff/clerks';
import { listPapers, submitPaper } from '../staff/paperwork';
import type { Device, Simulation } from '../staff/simulation';
import { pickDiscount, pickPayment } from './invoiceTerms';
import type { ShopEvents } from './shopEvent';

const CUSTOMERS = PARTIES.filter(({ role }) => role === 'customer');

/** Usually the lot that expires first. An expired lot is not sold. */
function pickLot({ random, shop }: Simulation, itemId: string, warehouseId: string): LotQuantity | null {
  if (shop.getItem(itemId).tracking === 'service') return { lot: NO_LOT, quantityThousandths: 2000 };
  const lots = shop.listLots(itemId, warehouseId).filter(({ lot }) => (lot.expiryDate ?? shop.today) >= shop.today);
  return lots.length > 0 ? random.pickElement(lots, 3) : null;
}

/** Often an item of the last delivery, whose invoice may not be entered yet. */
function pickItem(simulation: Simulation): Item {
  const { random, shop } = simulation;
  const deliveredLines = listPapers(simulation, purchaseForm).at(-1)?.entry.lines;
  return deliveredLines && random.nextBoolean(0.4)
    ? shop.getItem(random.pickElement(deliveredLines).itemId)
    : random.pickElement(shop.items);
}

function pickLine(simulation: Simulation, sale: SaleEntry): InvoiceLine | null {
  const { random, shop } = simulation;
  const item = pickItem(simulation);
  const stock = pickLot(simulation, item.id, sale.warehouseId);
  if (!stock) return null;
  const unitId = stock.quantityThousandths >= item.packSize * 1000 && random.nextBoolean(0.25) ? 'pack' : 'base';
  const maxThousandths = Math.min(stock.quantityThousandths / getUnitSize(item, unitId), 8000);
  const step = item.isWeighed && unitId === 'base' ? 1 : 1000;
  const listPrice = getListPrice(shop, { itemId: item.id, unitId }, sale);
  return {
    itemId: item.id,
    unitId,
    quantityThousandths: random.nextInteger(1, Math.floor(maxThousandths / step)) * step,
    bonusThousandths: 0,
    unitPrice: random.nextBoolean(0.1) ? listPrice - random.nextInteger(1, 9) : listPrice,
    discount: pickDiscount(random, 0.15),
    lot: stock.lot,
  };
}

function pickSale(simulation: Simulation, { drawerId }: Device, partyId: string | null): SaleEntry | null {
  const { random, shop } = simulation;
  const currency = shop.getPartyCurrency(partyId);
  const sale: SaleEntry = {
    type: 'sale',
    date: shop.today,
    partyId,
    warehouseId: random.nextBoolean(0.1) ? STOREROOM : MAIN_WAREHOUSE,
    drawerId,
    currency,
    pricesIncludeVat: shop.settings.pricesIncludeVat,
    isWholesale: (partyId !== null && shop.getParty(partyId).paysWholesale) || random.nextBoolean(0.1),
    lines: [],
    discount: pickDiscount(random, 0.25),
    freight: 0,
    payment: { deposit: 0, method: 'cash', currency, dollarNotes: 0 },
    singleLotItemIds: [],
  };
  const lines = range(random.nextInteger(1, 3)).map(() => pickLine(simulation, sale));
  sale.lines = uniqBy(compact(lines), ({ itemId }) => itemId);
  if (!isInvoiceValid(shop, sale)) return null;
  sale.payment = pickPayment(simulation, sale);
  sale.singleLotItemIds = sale.lines
    .filter(({ itemId, lot }) => lot !== NO_LOT && shop.listLots(itemId, sale.warehouseId).length === 1)
    .map(({ itemId }) => itemId);
  return isInvoiceValid(shop, sale) ? sale : null;
}

async function sellGoods(simulation: Simulation, device: Device, partyId: string | null): Promise<boolean> {
  const { shop } = simulation;
  const sale = pickSale(simulation, device, partyId);
  if (!sale) return false;
  const effects = buildInvoiceEffects(shop, sale);
  if (!shop.hasFunds(effects.moneyMoves)) return false;
  await submitPaper(getSalesClerk(simulation, device), saleForm, sale, shop.recordTransaction(effects));
  return true;
}

export const SALE_EVENTS: ShopEvents = {
  'sale to a walk-in customer': { weight: 14, run: (simulation, device) => sellGoods(simulation, device, null) },
  'sale to a known customer': {
    weight: 18,
    run: (simulation, device) => sellGoods(simulation, device, simulation.random.pickElement(CUSTOMERS).id),
  },
};
