import { compact, range, uniqBy } from 'es-toolkit';
import { purchaseForm } from '../forms/purchaseForm';
import type { SaleEntry } from '../forms/saleCart';
import { saleForm } from '../forms/saleForms';
import { MAIN_WAREHOUSE, NO_LOT, PARTIES, STOREROOM, type Item, type Lot, type UnitId } from '../model/catalog';
import { buildInvoiceEffects, getListPrice, isInvoiceValid, selectUnit, type InvoiceLine } from '../model/invoices';
import type { LotQuantity } from '../model/RealShop';
import { listPapers } from '../staff/paperwork';
import type { Device, Simulation } from '../staff/simulation';
import { submitPaper } from '../staff/submitPaper';
import { pickDiscount, pickPayment } from './invoiceTerms';
import type { ShopEvents } from './shopEvent';

const CUSTOMERS = PARTIES.filter(({ role }) => role === 'customer');

/** Usually the lot that expires first. An expired lot is not sold. */
function pickLot({ random, shop }: Simulation, itemId: string, warehouseId: string): LotQuantity | null {
  if (shop.getItem(itemId).tracking === 'service') return { lot: NO_LOT, quantityThousandths: 2000 };
  const lots = shop.listLots(itemId, warehouseId).filter(({ lot }) => !shop.isExpired(lot));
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
  const unitIds: UnitId[] = item.unitScale === 1 ? ['base', 'base', 'pack'] : ['base', 'quarter', 'pack'];
  const unit = selectUnit(item, random.pickElement(unitIds));
  const maxThousandths = Math.min(stock.quantityThousandths / unit.unitSize, 8000);
  const step = item.isWeighed && unit.unitId === 'base' ? 1 : 1000;
  if (maxThousandths < step) return null;
  const listPrice = getListPrice(shop, unit, sale);
  return {
    ...unit,
    quantityThousandths: random.nextInteger(1, Math.floor(maxThousandths / step)) * step,
    bonusThousandths: 0,
    unitPrice: random.nextBoolean(0.1) ? listPrice - random.nextInteger(1, 9) : listPrice,
    discount: pickDiscount(random, 0.15),
    lot: stock.lot,
  };
}

function createSale({ shop }: Simulation, { drawerId }: Device, partyId: string | null): SaleEntry {
  const currency = shop.getPartyCurrency(partyId);
  return {
    type: 'sale',
    date: shop.today,
    partyId,
    warehouseId: MAIN_WAREHOUSE,
    drawerId,
    currency,
    pricesIncludeVat: shop.settings.pricesIncludeVat,
    isWholesale: partyId !== null && shop.getParty(partyId).paysWholesale,
    lines: [],
    discount: null,
    freight: 0,
    payment: { deposit: 0, method: 'cash', currency, dollarNotes: 0 },
    singleLotItemIds: [],
  };
}

/** One piece at its list price, to a walk-in customer. */
export function buildPlainSale(simulation: Simulation, device: Device, itemId: string, lot: Lot): SaleEntry {
  const sale = createSale(simulation, device, null);
  const unit = selectUnit(simulation.shop.getItem(itemId), 'base');
  const unitPrice = getListPrice(simulation.shop, unit, sale);
  return {
    ...sale,
    lines: [{ ...unit, quantityThousandths: 1000, bonusThousandths: 0, unitPrice, discount: null, lot }],
  };
}

export function pickSale(simulation: Simulation, device: Device, partyId: string | null): SaleEntry | null {
  const { random, shop } = simulation;
  const sale = createSale(simulation, device, partyId);
  if (random.nextBoolean(0.1)) sale.warehouseId = STOREROOM;
  if (random.nextBoolean(0.1)) sale.isWholesale = true;
  sale.discount = pickDiscount(random, 0.25);
  const lines = range(random.nextInteger(1, 3)).map(() => pickLine(simulation, sale));
  sale.lines = uniqBy(compact(lines), ({ itemId }) => itemId);
  return isInvoiceValid(shop, sale) ? sale : null;
}

/** Lets the customer choose how to pay for `order`, and sells it if the goods and the change are there. */
export async function sellGoods(simulation: Simulation, device: Device, order: SaleEntry | null): Promise<boolean> {
  const { shop } = simulation;
  if (!order || !isInvoiceValid(shop, order) || order.lines.some(({ lot }) => shop.isExpired(lot))) return false;
  const singleLotItemIds = order.lines
    .filter(({ itemId, lot }) => lot !== NO_LOT && shop.listLots(itemId, order.warehouseId).length === 1)
    .map(({ itemId }) => itemId);
  const sale = { ...order, singleLotItemIds, payment: pickPayment(simulation, order) };
  const effects = buildInvoiceEffects(shop, sale);
  if (!isInvoiceValid(shop, sale) || !shop.hasStock(effects.stockMoves) || !shop.hasFunds(effects.moneyMoves))
    return false;
  await submitPaper(simulation, device, saleForm, sale, shop.recordTransaction(effects));
  return true;
}

export const SALE_EVENTS: ShopEvents = {
  'sale to a walk-in customer': {
    weight: 14,
    run: (simulation, device) => sellGoods(simulation, device, pickSale(simulation, device, null)),
  },
  'sale to a known customer': {
    weight: 20,
    run: (simulation, device) =>
      sellGoods(simulation, device, pickSale(simulation, device, simulation.random.pickElement(CUSTOMERS).id)),
  },
};
