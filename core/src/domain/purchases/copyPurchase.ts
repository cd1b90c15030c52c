import { getEnteredDiscount, getVatRate, listEnteredPayments, type Invoice } from '../invoices';
import { toMajorUnits } from '../values';
import type { DraftPricing } from './draftTotals';
import { purchaseDraftSchema, type DraftPayment, type PurchaseDraft } from './purchaseDraft';

type CopyPricing = Pick<DraftPricing, 'getCurrency' | 'standardVatRate'>;

/** The last part has a blank amount, so that it settles the remainder if the user changes the total. */
function copyPayments(purchase: Invoice, { getCurrency }: CopyPricing): DraftPayment[] {
  const parts = listEnteredPayments(purchase).map(({ method, accountId, currency, amount }) => ({
    method,
    accountId,
    currency: currency === purchase.currency ? '' : currency,
    amount: toMajorUnits(amount, getCurrency(currency)),
  }));
  return parts.map((part, index) => (index === parts.length - 1 ? { ...part, amount: '' } : part));
}

/** A draft that posts the same amounts as `purchase`, on its date and at its exchange rate. */
export function copyPurchase(purchase: Invoice, id: string, pricing: CopyPricing): PurchaseDraft {
  const currency = pricing.getCurrency(purchase.currency);
  const lines = purchase.lines.map((line) => ({
    ...line,
    ...line.allocations[0],
    discount: getEnteredDiscount(line, currency),
    vatRate: line.vatRate === getVatRate(line.taxClass, pricing.standardVatRate) ? '' : line.vatRate,
  }));
  const isVatWaived =
    lines.some(({ vatRate }) => vatRate === '0') && purchase.lines.every(({ vatRate }) => vatRate === '0');

  return purchaseDraftSchema.parse({
    ...purchase,
    id,
    partyId: purchase.party?.id,
    exchangeRate: purchase.currency === purchase.baseCurrency ? null : purchase.exchangeRate,
    chargesVat: !isVatWaived,
    lines: isVatWaived ? lines.map((line) => ({ ...line, vatRate: '' })) : lines,
    discount: getEnteredDiscount(purchase, currency),
    freight: purchase.freight ? toMajorUnits(purchase.freight, currency) : '',
    payments: copyPayments(purchase, pricing),
  });
}
