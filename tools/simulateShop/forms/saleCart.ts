import type { Currency, Item } from '@retail/core/domain';
import {
  addCartLine,
  allocateItemLines,
  detailsEditSchema,
  discountEditSchema,
  editCartDetails,
  editCartDiscount,
  editCartLine,
  getCartUnitPrice,
  lineEditSchema,
  removeCartLine,
  setCartCustomer,
  setCartPriceTier,
  type Cart,
  type CartSettings,
} from '@retail/core/domain/sales';
import { getShopSettings } from '@retail/core/services/framework';
import { listCurrenciesOnDate } from '@retail/core/services/invoices';
import { getItems, listItemBatches } from '@retail/core/services/items';
import { getParty } from '@retail/core/services/parties';
import { isEqual } from 'es-toolkit';
import { formatLot, NO_LOT } from '../model/catalog';
import { getBaseThousandths, getListPrice, type Invoice, type InvoiceLine } from '../model/invoices';
import { typeAmount, typeQuantity } from '../staff/clerks';
import type { Clerk, Paper } from '../staff/simulation';
import { queryForm } from './corrections';
import { typeDiscount } from './invoiceFields';
import { mistypeExpiry, mistypeLotNumber } from './typos';

export interface SaleEntry extends Invoice {
  isWholesale: boolean;
  /** The items of which the warehouse held only one lot, so that nobody had a reason to look at the pack. */
  singleLotItemIds: string[];
  /** The quote that the customer accepted. */
  quote?: Paper<SaleEntry>;
}

export function findCurrency(currencies: readonly Currency[], code: string): Currency {
  const currency = currencies.find(({ id }) => id === code);
  if (!currency) throw new Error(`Unknown currency: code=${code}`);
  return currency;
}

export async function loadCartSettings({ session }: Clerk): Promise<CartSettings> {
  const currencies = await listCurrenciesOnDate(session, null);
  return { ...(await getShopSettings(session.database.reader)), getCurrency: (code) => findCurrency(currencies, code) };
}

/** The app generated the ID of the smaller unit. */
function getUnitId(item: Item, { unitId }: InvoiceLine): string {
  return unitId === 'quarter' ? item.units[0].id : unitId;
}

/**
 * With several lots on the shelf, the clerk chooses one unless the cart already shows it. With one lot, the clerk
 * accepts a line that has no lot at all, or a mistyped version of that one.
 */
async function needsChosenLot(clerk: Clerk, entry: SaleEntry, line: InvoiceLine): Promise<boolean> {
  if (line.lot === NO_LOT) return false;
  const { shop } = clerk.simulation;
  const batches = await queryForm(clerk, listItemBatches, { itemId: line.itemId, warehouseId: entry.warehouseId });
  const request = { quantityThousandths: getBaseThousandths(line) * shop.getItem(line.itemId).unitScale };
  const allocations = allocateItemLines(batches, [request], { saleDate: entry.date })[0]?.allocations ?? [];
  const otherLots = allocations.map(formatLot).filter((lot) => lot !== formatLot(line.lot));
  if (allocations.length > 1 || !entry.singleLotItemIds.includes(line.itemId)) return otherLots.length > 0;
  const ignoredLots = [NO_LOT, mistypeLotNumber(line.lot), mistypeExpiry(line.lot)].map(formatLot);
  return otherLots.some((lot) => !ignoredLots.includes(lot));
}

/** Edits a line in its sheet. A field that equals that of `previous` keeps the sheet's initial value. */
async function editLine(
  clerk: Clerk,
  cart: Cart,
  { entry, index, previous }: { entry: SaleEntry; index: number; previous: InvoiceLine },
  settings: CartSettings,
): Promise<Cart> {
  const [line, cartLine] = [entry.lines[index], cart.lines[index]];
  if (!line || !cartLine) throw new Error(`The cart lacks a line: index=${index}`);
  const { simulation } = clerk;
  const keepsPrice = line.unitPrice === previous.unitPrice && line.unitId === previous.unitId;
  const isCorrectedLot = clerk.correctedId !== undefined && (previous.lot !== NO_LOT || line.lot !== NO_LOT);
  const values = lineEditSchema.parse({
    quantity: typeQuantity(line.quantityThousandths),
    unitId: getUnitId(cartLine.item, line),
    unitPrice: keepsPrice
      ? getCartUnitPrice(cart, cartLine, settings)
      : typeAmount(simulation, line.unitPrice, entry.currency),
    discount: isEqual(line.discount, previous.discount)
      ? (cartLine.discount ?? typeDiscount(simulation, null, entry.currency))
      : typeDiscount(simulation, line.discount, entry.currency),
    chosenBatch: isCorrectedLot || (await needsChosenLot(clerk, entry, line)) ? line.lot : cartLine.chosenBatch,
  });
  return editCartLine(cart, cartLine, values, settings);
}

async function fillLines(
  clerk: Clerk,
  initialCart: Cart,
  { entry, previousLines }: { entry: SaleEntry; previousLines: InvoiceLine[] },
  settings: CartSettings,
): Promise<Cart> {
  let cart = initialCart;
  for (const [index, line] of entry.lines.entries()) {
    let previous = previousLines[index];
    if (isEqual(previous, line)) continue;
    if (previous?.itemId !== line.itemId) {
      const wrongLine = cart.lines[index];
      if (wrongLine) cart = removeCartLine(cart, wrongLine.key);
      const [item] = await getItems(clerk.session, [line.itemId]);
      if (item) cart = addCartLine(cart, { item, unitId: getUnitId(item, line) });
      previous = { ...line, discount: null, unitPrice: getListPrice(clerk.simulation.shop, line, entry) };
    }
    cart = await editLine(clerk, cart, { entry, index, previous }, settings);
  }
  return cart;
}

/** Edits what differs between `previous`, which `initialCart` holds, and `entry`. */
export async function fillCart(
  clerk: Clerk,
  initialCart: Cart,
  previous: SaleEntry | null,
  entry: SaleEntry,
): Promise<Cart> {
  const { simulation, session } = clerk;
  const { today } = simulation.shop;
  const settings = await loadCartSettings(clerk);
  let cart = initialCart;
  const isWholesaleCustomer = entry.partyId !== null && simulation.shop.getParty(entry.partyId).paysWholesale;
  if (!previous && entry.isWholesale && !isWholesaleCustomer) cart = setCartPriceTier(cart, 'wholesale', settings);
  if (entry.partyId !== (previous?.partyId ?? null)) {
    const party = entry.partyId === null ? null : (await getParty(session, entry.partyId)).party;
    cart = setCartCustomer(cart, party, settings);
  }
  if (entry.warehouseId !== previous?.warehouseId) cart = { ...cart, warehouseId: entry.warehouseId };
  cart = await fillLines(clerk, cart, { entry, previousLines: previous?.lines ?? [] }, settings);
  if (!isEqual(entry.discount, previous?.discount ?? null)) {
    const discount = typeDiscount(simulation, entry.discount, entry.currency);
    cart = editCartDiscount(cart, discountEditSchema.parse({ discount }), settings);
  }
  if (entry.date !== (previous?.date ?? today))
    cart = editCartDetails(cart, detailsEditSchema.parse({ businessDate: entry.date, note: cart.note }), today);
  return cart;
}
