import { clamp, sumBy, uniq } from 'es-toolkit';
import { type BusinessRuleError, catchBusinessRuleError } from '../errors';
import {
  calculateAmountDue,
  settleInvoice,
  type AmountDue,
  type PaymentMethod,
  type PaymentPart,
  type Settlement,
  type SettlementInput,
} from '../invoices';
import type { Currency } from '../masterData';
import { convertAmount, MAX_AMOUNT, toMajorUnits, toMinorUnits, type CurrencyScale } from '../values';

/** The total of a sale that awaits payment. */
export type AmountPayable = Omit<SettlementInput, 'parts'>;

/** A payment method and its amount, as entered on the payment screen. */
export interface Tender {
  method: PaymentMethod;
  /** The bank account. Empty for cash and credit. */
  accountId: string;
  currency: Currency;
  /** Keypad text. Empty means the remainder of the total. */
  amountText: string;
  changeCurrency?: Currency;
}

const QUICK_AMOUNT_COUNT = 3;
/** Banknote values, as multiples of the highest power of ten in the amount due. */
const BANKNOTE_MULTIPLES = [0.5, 1, 5, 10, 20, 50];
/** The largest banknotes of a currency, ascending, in minor units. */
const LARGE_BANKNOTES: Partial<Record<string, number[]>> = {
  IQD: [5000, 10_000, 25_000, 50_000],
  USD: [2000, 5000, 10_000],
};

/** Ignores a key that would make the text an invalid amount of `currency`. */
export function appendAmountKey(text: string, key: string, currency: CurrencyScale): string {
  const newText = `0${text}${key}`.replace(/^0+(?=\d)/, '');
  const pattern = currency.decimals === 0 ? /^\d+$/ : new RegExp(`^\\d+(\\.\\d{0,${currency.decimals}})?$`);
  return pattern.test(newText) && toMinorUnits(newText, currency) <= MAX_AMOUNT ? newText : text;
}

/** The keypad text of a calculated value, rounded to `currency` and kept within the valid amounts. */
export function toAmountText(decimal: string, currency: CurrencyScale): string {
  return toMajorUnits(clamp(toMinorUnits(decimal, currency), 0, MAX_AMOUNT), currency);
}

/** The round amounts above `due` that a customer is most likely to tender. */
export function listQuickAmounts(due: number, currency: string): number[] {
  const magnitude = 10 ** (String(due).length - 1);
  const largeBanknotes = LARGE_BANKNOTES[currency] ?? [];
  const banknotes = BANKNOTE_MULTIPLES.map((multiple) =>
    Math.min(Math.ceil(multiple * magnitude), largeBanknotes.at(-1) ?? Infinity),
  );
  const amounts = [...banknotes, ...largeBanknotes]
    .map((banknote) => Math.ceil(due / banknote) * banknote)
    .sort((first, second) => first - second);
  return uniq(amounts.filter((amount) => amount > due && amount <= MAX_AMOUNT)).slice(0, QUICK_AMOUNT_COUNT);
}

function findTenderedAmount({ amountText, currency }: Tender): number | null {
  return amountText === '' ? null : toMinorUnits(amountText, currency);
}

function toPaymentPart(tender: Tender): PaymentPart {
  return { ...tender, amount: findTenderedAmount(tender) };
}

/** The sale's total in the currency of `tender`, rounded if it is cash. */
export function getAmountDue({ total, currency }: AmountPayable, tender: Tender): AmountDue {
  return calculateAmountDue(toPaymentPart(tender), total, currency);
}

function getUnpaidAmount({ total, currency }: AmountPayable, tenders: readonly Tender[]): number {
  return total - sumBy(tenders, (tender) => convertAmount(findTenderedAmount(tender) ?? 0, tender.currency, currency));
}

/**
 * The blank tender that settles the remainder of a split payment. It is `selectedTender` if that is blank and another
 * tender has an amount. Otherwise it is the first blank, unselected one: credit, cash, then card if `hasCustomer`, and
 * cash, card, then credit if not.
 */
export function findRemainderTender(
  tenders: readonly Tender[],
  selectedTender: Tender | undefined,
  hasCustomer: boolean,
): Tender | undefined {
  const blankTenders = tenders.filter((tender) => tender.amountText === '');
  if (selectedTender?.amountText === '' && blankTenders.length < tenders.length) return selectedTender;
  const methods = hasCustomer ? ['credit', 'cash', 'bank'] : ['cash', 'bank', 'credit'];
  return methods
    .map((method) => tenders.find((tender) => tender.method === method))
    .find((tender) => tender?.amountText === '' && tender !== selectedTender);
}

/** The tenders of a split payment: those with an amount, and `remainderTender` if they sum to less than the total. */
export function selectSplitTenders(
  payable: AmountPayable,
  tenders: readonly Tender[],
  remainderTender: Tender | undefined,
): Tender[] {
  const enteredTenders = tenders.filter((tender) => (findTenderedAmount(tender) ?? 0) > 0);
  const hasRemainder = remainderTender && getUnpaidAmount(payable, tenders) > 0;
  return hasRemainder ? [...enteredTenders, remainderTender] : enteredTenders;
}

/** The settlement that posting would store, or the reason why `tenders` do not settle the sale. */
export function previewSettlement(payable: AmountPayable, tenders: readonly Tender[]): Settlement | BusinessRuleError {
  return catchBusinessRuleError(() => settleInvoice({ ...payable, parts: tenders.map(toPaymentPart) }));
}

/** The part of the total that `tenders` leave unpaid, in the currency of `remainderTender`. */
export function getRemainderDue(payable: AmountPayable, tenders: readonly Tender[], remainderTender: Tender): number {
  return getAmountDue({ ...payable, total: Math.max(0, getUnpaidAmount(payable, tenders)) }, remainderTender).due;
}
