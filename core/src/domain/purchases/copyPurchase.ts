import { getVatRate, type Invoice } from '../invoices';
import { toMajorUnits } from '../values';
import type { DraftPricing } from './draftTotals';
import { purchaseDraftSchema, type DraftPayment, type PurchaseDraft } from './purchaseDraft';

type CopyPricing = Pick<DraftPricing, 'getCurrency' | 'standardVatRate'>;

/** The last part has a blank amount, so that it settles the remainder if the user changes the total. */
function copyPayments(purchase: Invoice, { getCurrency }: CopyPricing): DraftPayment[] {
  const paidParts = purchase.payments.map(({ accountType, accountId, currency, amount }): DraftPayment => ({
    method: accountType === 'bank' ? 'bank' : 'cash',
    accountId: accountType === 'bank' ? accountId : '',
    currency: currency === purchase.currency ? '' : currency,
    amount: toMajorUnits(amount, getCurrency(currency)),
  }));
  const creditParts = purchase.credits.map(({ amount }): DraftPayment => ({
    method: 'credit',
    accountId: '',
    currency: '',
    amount: toMajorUnits(amount, getCurrency(purchase.currency)),
  }));
  // Only the last part can be rounded, so a rounded cash payment must come after the credit.
  const isRounded = purchase.payments.some(({ rounding }) => rounding !== 0);
  const parts = isRounded ? [...creditParts, ...paidParts] : [...paidParts, ...creditParts];
  return parts.map((part, index) => (index === parts.length - 1 ? { ...part, amount: '' } : part));
}

/** A draft that posts the same amounts as `purchase`, on its date and at its exchange rate. */
export function copyPurchase(purchase: Invoice, id: string, pricing: CopyPricing): PurchaseDraft {
  const currency = pricing.getCurrency(purchase.currency);
  const toAmountText = (amount = 0): string => (amount === 0 ? '' : toMajorUnits(amount, currency));
  const lines = purchase.lines.map((line) => ({
    ...line,
    ...line.allocations[0],
    discount: { kind: 'amount', value: toAmountText(line.discount) },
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
    discount: { kind: 'amount', value: toAmountText(purchase.discount) },
    freight: toAmountText(purchase.freight),
    payments: copyPayments(purchase, pricing),
  });
}
