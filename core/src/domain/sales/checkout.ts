import { BusinessRuleError } from '../errors';
import { applyOriginalRate, findRateSource, listEnteredPayments } from '../invoices';
import type { Currency } from '../masterData';
import { toMajorUnits } from '../values';
import type { Cart, CartSettings } from './cart';
import { calculateCartTotals } from './priceCart';
import { previewSettlement, type AmountPayable, type Tender } from './tenders';

/** What the payment screen starts from. */
export interface CheckoutTerms {
  payable: AmountPayable;
  /** The currencies in which the customer can pay, at the rates that the sale will use. */
  currencies: Currency[];
  /** The tenders of the sale that the cart corrects. The last one is blank if it pays exactly what remains. */
  originalTenders: Tender[];
}

function listOriginalTenders(payable: AmountPayable, currencies: readonly Currency[]): Tender[] {
  if (!payable.original) return [];
  const getCurrency = (code: string): Currency => currencies.find(({ id }) => id === code) ?? payable.currency;
  const payments = listEnteredPayments(payable.original);
  const tenders = payments.map(({ method, accountId, amount, ...payment }): Tender => {
    const currency = method === 'credit' ? payable.currency : getCurrency(payment.currency);
    const changeCurrency = getCurrency(payment.changeCurrency ?? currency.id);
    return { method, accountId, currency, amountText: toMajorUnits(amount, currency), changeCurrency };
  });
  const hasChange = !!payments.at(-1)?.changeCurrency;
  if (hasChange && !(previewSettlement(payable, tenders) instanceof BusinessRuleError)) return tenders;
  return tenders.map((tender, index) => (index === tenders.length - 1 ? { ...tender, amountText: '' } : tender));
}

/** `datedCurrencies` have the rates of the cart's date. */
export function buildCheckoutTerms(
  cart: Cart,
  settings: CartSettings,
  datedCurrencies: readonly Currency[],
): CheckoutTerms {
  const { original } = cart;
  const baseCurrency = settings.getCurrency(settings.baseCurrency);
  const currencies = datedCurrencies
    .filter(({ isDeleted }) => !isDeleted)
    .map((currency) => applyOriginalRate(currency, findRateSource(original, cart.businessDate), baseCurrency));
  const currency = currencies.find(({ id }) => id === cart.currency) ?? settings.getCurrency(cart.currency);
  const payable = { total: calculateCartTotals(cart, settings).total, currency, baseCurrency, original };
  return { payable, currencies, originalTenders: listOriginalTenders(payable, currencies) };
}
