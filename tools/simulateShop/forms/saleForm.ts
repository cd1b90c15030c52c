import { type Currency } from '@retail/core/domain';
import {
  addCartLine,
  allocateItemLines,
  buildCheckoutTerms,
  calculateCartTotals,
  createCart,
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
  type Tender,
} from '@retail/core/domain/sales';
import { correctDocument } from '@retail/core/services/corrections';
import { getShopSettings } from '@retail/core/services/framework';
import { listCurrenciesOnDate } from '@retail/core/services/invoices';
import { getItems, listItemBatches } from '@retail/core/services/items';
import { getParty } from '@retail/core/services/parties';
import {
  buildCartInput,
  buildCheckoutInput,
  getCorrectionCart,
  postQuote,
  postSale,
} from '@retail/core/services/sales';
import { isEqual } from 'es-toolkit';
import { DOLLAR, formatLot, MAIN_WAREHOUSE, NO_LOT } from '../model/catalog';
import { getBankId, getBaseThousandths, getListPrice, type Invoice, type InvoiceLine } from '../model/invoices';
import { createDocumentId, runCommand, typeAmount, typeQuantity } from '../staff/clerks';
import type { Form, PostedDocument } from '../staff/paperwork';
import type { Clerk } from '../staff/simulation';
import { checkInvoiceTotal, typeDiscount } from './invoiceFields';
import { voidOriginal } from './legacy';
import { defineLineTypo, INVOICE_TYPOS } from './typos';

export interface SaleEntry extends Invoice {
  isWholesale: boolean;
  /** The items of which the warehouse held only one lot, so that nobody had a reason to look at the pack. */
  singleLotItemIds: string[];
  /** The quote that the customer accepted. */
  quote?: { documentId: string; entry: SaleEntry };
}

function findCurrency(currencies: readonly Currency[], code: string): Currency {
  const currency = currencies.find(({ id }) => id === code);
  if (!currency) throw new Error(`Unknown currency: code=${code}`);
  return currency;
}

async function loadCartSettings({ session }: Clerk): Promise<CartSettings> {
  const currencies = await listCurrenciesOnDate(session, null);
  return { ...(await getShopSettings(session.database.reader)), getCurrency: (code) => findCurrency(currencies, code) };
}

/**
 * With several lots on the shelf, the clerk chooses one unless the cart already shows it. With one lot, the clerk
 * ignores a missing or mistyped lot in the cart, and objects only to another real one.
 */
async function needsChosenLot(clerk: Clerk, entry: SaleEntry, line: InvoiceLine): Promise<boolean> {
  if (line.lot === NO_LOT) return false;
  const { shop } = clerk.simulation;
  const batches = await listItemBatches(clerk.session, { itemId: line.itemId, warehouseId: entry.warehouseId });
  const request = { quantityThousandths: getBaseThousandths(shop, line) };
  const allocations = allocateItemLines(batches, [request], { saleDate: entry.date })[0]?.allocations ?? [];
  const otherLots = allocations.map(formatLot).filter((lot) => lot !== formatLot(line.lot));
  if (!entry.singleLotItemIds.includes(line.itemId)) return otherLots.length > 0;
  const realLots = shop.listStockMoves(line.itemId).map(({ lot }) => formatLot(lot));
  return otherLots.some((lot) => realLots.includes(lot));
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
  const values = lineEditSchema.parse({
    quantity: typeQuantity(line.quantityThousandths),
    unitId: line.unitId,
    unitPrice: keepsPrice
      ? getCartUnitPrice(cart, cartLine, settings)
      : typeAmount(simulation, line.unitPrice, entry.currency),
    discount: isEqual(line.discount, previous.discount)
      ? (cartLine.discount ?? typeDiscount(simulation, null, entry.currency))
      : typeDiscount(simulation, line.discount, entry.currency),
    chosenBatch: (await needsChosenLot(clerk, entry, line)) ? line.lot : null,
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
      if (item) cart = addCartLine(cart, { item, unitId: line.unitId });
      previous = { ...line, discount: null, unitPrice: getListPrice(clerk.simulation.shop, line, entry) };
    }
    cart = await editLine(clerk, cart, { entry, index, previous }, settings);
  }
  return cart;
}

/** Edits what differs between `previous`, which `initialCart` holds, and `entry`. */
async function fillCart(clerk: Clerk, initialCart: Cart, previous: SaleEntry | null, entry: SaleEntry): Promise<Cart> {
  const { simulation, session } = clerk;
  const { today } = simulation.shop;
  const settings = await loadCartSettings(clerk);
  let cart = initialCart;
  if (entry.partyId !== (previous?.partyId ?? null)) {
    const party = entry.partyId === null ? null : (await getParty(session, entry.partyId)).party;
    cart = setCartCustomer(cart, party, settings);
  }
  if (!previous && entry.isWholesale) cart = setCartPriceTier(cart, 'wholesale', settings);
  if (entry.warehouseId !== (previous?.warehouseId ?? MAIN_WAREHOUSE))
    cart = { ...cart, warehouseId: entry.warehouseId };
  cart = await fillLines(clerk, cart, { entry, previousLines: previous?.lines ?? [] }, settings);
  if (!isEqual(entry.discount, previous?.discount ?? null)) {
    const discount = typeDiscount(simulation, entry.discount, entry.currency);
    cart = editCartDiscount(cart, discountEditSchema.parse({ discount }), settings);
  }
  if (entry.date !== (previous?.date ?? today))
    cart = editCartDetails(cart, detailsEditSchema.parse({ businessDate: entry.date, note: cart.note }), today);
  return cart;
}

function buildTenders({ simulation }: Clerk, { payment, currency }: SaleEntry, currencies: Currency[]): Tender[] {
  const invoiceCurrency = findCurrency(currencies, currency);
  const cash = { method: 'cash', accountId: '', currency: invoiceCurrency, changeCurrency: invoiceCurrency } as const;
  const deposit = { ...cash, amountText: typeAmount(simulation, payment.deposit, currency) };
  const remainder: Tender = {
    ...cash,
    method: payment.method,
    accountId: payment.method === 'bank' ? getBankId(currency) : '',
    currency: findCurrency(currencies, payment.currency),
    amountText: payment.dollarNotes > 0 ? typeAmount(simulation, payment.dollarNotes, DOLLAR) : '',
  };
  return payment.deposit > 0 ? [deposit, remainder] : [remainder];
}

/** Takes the payment as `useCheckout` does. */
async function checkOut(clerk: Clerk, cart: Cart, entry: SaleEntry): Promise<PostedDocument> {
  const settings = await loadCartSettings(clerk);
  const datedCurrencies = await listCurrenciesOnDate(clerk.session, cart.businessDate);
  const { payable, currencies } = buildCheckoutTerms(cart, settings, datedCurrencies);
  checkInvoiceTotal(clerk.simulation, entry, payable.total);
  const tenders = buildTenders(clerk, entry, currencies);
  const input = buildCheckoutInput(cart, settings, { payable, tenders });
  if (!cart.original) return runCommand(clerk, postSale, input);
  return runCommand(clerk, correctDocument, { documentId: cart.original.id, command: postSale, input });
}

function createEmptyCart(clerk: Clerk): Cart {
  return createCart(createDocumentId(clerk), clerk.simulation.shop.settings.currency);
}

export async function enterQuote(clerk: Clerk, entry: SaleEntry): Promise<PostedDocument> {
  const cart = await fillCart(clerk, createEmptyCart(clerk), null, entry);
  const settings = await loadCartSettings(clerk);
  return runCommand(clerk, postQuote, buildCartInput(cart, settings, calculateCartTotals(cart, settings).total));
}

export const saleForm: Form<SaleEntry> = {
  name: 'sale',
  isAtCounter: true,
  hasDate: true,
  canBeRepeated: true,
  getPartyId: ({ partyId }) => partyId,
  typos: {
    ...INVOICE_TYPOS,
    lot: defineLineTypo(({ itemId, lot }, { shop }, { warehouseId }) => ({
      lot: shop.listLots(itemId, warehouseId).find((other) => other.lot !== lot)?.lot ?? lot,
    })),
  },
  async post(clerk, entry) {
    return checkOut(clerk, await fillCart(clerk, createEmptyCart(clerk), null, entry), entry);
  },
  async correct(clerk, documentId, posted, actual) {
    await voidOriginal(clerk, documentId);
    const cart = await getCorrectionCart(clerk.session, documentId);
    return checkOut(clerk, await fillCart(clerk, cart, posted, actual), actual);
  },
};
