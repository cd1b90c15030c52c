import type { Currency, PostedDocument } from '@retail/core/domain';
import { buildCheckoutTerms, calculateCartTotals, createCart, type Cart, type Tender } from '@retail/core/domain/sales';
import { listCurrenciesOnDate } from '@retail/core/services/invoices';
import {
  buildCartInput,
  buildCheckoutInput,
  getCorrectionCart,
  getQuoteCart,
  postQuote,
  postSale,
} from '@retail/core/services/sales';
import { isEqual } from 'es-toolkit';
import { DOLLAR, NO_LOT } from '../model/catalog';
import { getBankId } from '../model/invoices';
import { createDocumentId, getOfficeClerk, getSalesClerk, typeAmount } from '../staff/clerks';
import type { Form } from '../staff/form';
import type { Clerk } from '../staff/simulation';
import { submitForm } from './corrections';
import { checkInvoiceTotal, formatInvoice } from './invoiceFields';
import { fillCart, findCurrency, loadCartSettings, type SaleEntry } from './saleCart';
import { defineLineTypo, INVOICE_TYPOS, mistypeParty } from './typos';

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
async function checkOut(clerk: Clerk, cart: Cart, entry: SaleEntry, keepsTenders = false): Promise<PostedDocument> {
  const settings = await loadCartSettings(clerk);
  const datedCurrencies = await listCurrenciesOnDate(clerk.session, cart.businessDate);
  const { payable, currencies, originalTenders } = buildCheckoutTerms(cart, settings, datedCurrencies);
  checkInvoiceTotal(clerk.simulation, entry, payable.total);
  const tenders = keepsTenders ? originalTenders : buildTenders(clerk, entry, currencies);
  return submitForm(clerk, postSale, buildCheckoutInput(cart, settings, { payable, tenders }));
}

function createEmptyCart(clerk: Clerk): Cart {
  return createCart(createDocumentId(clerk), clerk.simulation.shop.settings.currency);
}

/** Converts the quote, if there is one. A second copy on the same device is typed from the start. */
async function buildCart(clerk: Clerk, entry: SaleEntry): Promise<Cart> {
  const { quote } = entry;
  const { paper, simulation, device } = clerk;
  if (!quote || (paper?.documentId && paper.deviceCode === device.code)) {
    const paysWholesale = entry.partyId !== null && simulation.shop.getParty(entry.partyId).paysWholesale;
    return fillCart(clerk, createEmptyCart(clerk), null, { ...entry, isWholesale: entry.isWholesale || paysWholesale });
  }
  // A quote has no lots, and its cart has today's date.
  const lines = quote.entry.lines.map((line) => ({ ...line, lot: NO_LOT }));
  const previous = { ...quote.entry, lines, date: clerk.simulation.shop.today };
  return fillCart(clerk, await getQuoteCart(clerk.session, quote.documentId), previous, entry);
}

async function saveQuote(clerk: Clerk, cart: Cart): Promise<PostedDocument> {
  const settings = await loadCartSettings(clerk);
  return submitForm(clerk, postQuote, buildCartInput(cart, settings, calculateCartTotals(cart, settings).total));
}

export async function correctSale(
  clerk: Clerk,
  documentId: string,
  posted: SaleEntry,
  actual: SaleEntry,
): Promise<PostedDocument> {
  const cart = await fillCart(clerk, await getCorrectionCart(clerk.session, documentId), posted, actual);
  return checkOut(clerk, cart, actual, isEqual(posted.payment, actual.payment));
}

export const saleForm: Form<SaleEntry> = {
  name: 'sale',
  getClerk(simulation, device, { quote }) {
    const clerk = getSalesClerk(simulation, device);
    // A cashier sees only their own quotes.
    return quote && quote.userId !== clerk.user.id ? getOfficeClerk(simulation, device) : clerk;
  },
  canBeLate: true,
  canBeRepeated: true,
  isRecognizable: ({ quote }) => quote !== undefined,
  formatEntry: (sale) => formatInvoice(sale) + (sale.quote ? `; from the quote ${sale.quote.label}` : ''),
  getPartyId: ({ partyId }) => partyId,
  typos: {
    ...INVOICE_TYPOS,
    party(entry, simulation) {
      const typed = mistypeParty(entry, simulation);
      // The cart then offers that customer's prices, which the clerk overtypes.
      return typed?.partyId && simulation.shop.getParty(typed.partyId).paysWholesale
        ? { ...typed, isWholesale: true }
        : typed;
    },
    lot: defineLineTypo(({ itemId, lot }, { shop }, { warehouseId }) => ({
      lot: shop.listLots(itemId, warehouseId).find((other) => other.lot !== lot)?.lot ?? lot,
    })),
  },
  async post(clerk, entry) {
    return checkOut(clerk, await buildCart(clerk, entry), entry);
  },
  correct: correctSale,
};

export const quoteForm: Form<SaleEntry> = {
  name: 'quote',
  getClerk: getSalesClerk,
  canBeLate: false,
  canBeRepeated: false,
  formatEntry: formatInvoice,
  typos: { quantity: INVOICE_TYPOS.quantity, price: INVOICE_TYPOS.price },
  post: async (clerk, entry) => saveQuote(clerk, await buildCart(clerk, entry)),
  async correct(clerk, documentId, posted, actual) {
    const cart = await getCorrectionCart(clerk.session, documentId);
    return saveQuote(clerk, await fillCart(clerk, cart, posted, actual));
  },
};
