import { isEqual, pick, sumBy } from 'es-toolkit';
import { BusinessRuleError } from '../errors';
import type { Currency } from '../masterData';
import { convertAmount, formatAmount, negate, roundToIncrement } from '../values';
import type { Invoice, InvoicePayment } from './invoice';
import { applyOriginalRate } from './originalInvoice';
import { listEnteredPayments, type EnteredPayment, type PaymentMethod } from './originalPayments';

export interface PaymentPart {
  method: PaymentMethod;
  /** The cash register or bank account. Empty for credit. */
  accountId: string;
  /** The invoice's currency for credit. */
  currency: Currency;
  /** Minor units of `currency`; for cash, the amount tendered. Null means the remainder of the total. */
  amount: number | null;
  /** The currency in which change is given. Defaults to `currency`. */
  changeCurrency?: Currency;
}

export interface SettlementInput {
  total: number;
  currency: Currency;
  baseCurrency: Currency;
  parts: readonly PaymentPart[];
  /** The invoice that is being corrected. */
  original?: Invoice | null;
}

export type Settlement = Pick<Invoice, 'payments' | 'credits' | 'baseRounding'>;

export interface AmountDue extends Pick<InvoicePayment, 'rounding'> {
  due: number;
}

type SettledPart = PaymentPart & Pick<InvoicePayment, 'amount' | 'change' | 'rounding' | 'settledAmount'>;

function createMismatchError(unpaidAmount: number, currency: Currency): BusinessRuleError {
  const difference = formatAmount(Math.abs(unpaidAmount), currency);
  return new BusinessRuleError(
    unpaidAmount > 0 ? 'paymentsBelowTotal' : 'paymentsAboveTotal',
    { difference, currency: currency.id },
    'payments',
  );
}

/** `remainder` in the currency of `part`. Cash is rounded to `cashIncrement`, unless the exact amount is tendered. */
export function calculateAmountDue(part: PaymentPart, remainder: number, invoiceCurrency: Currency): AmountDue {
  const exactDue = convertAmount(remainder, invoiceCurrency, part.currency);
  const isRounded = part.method === 'cash' && part.amount !== exactDue;
  const due = isRounded ? roundToIncrement(exactDue, part.currency.cashIncrement) : exactDue;
  return { due, rounding: due - exactDue };
}

/** Only the part that settles the remainder can be rounded or produce change, and only in cash. */
function settleRemainder(part: PaymentPart, remainder: number, invoiceCurrency: Currency): SettledPart {
  const { due, rounding } = calculateAmountDue(part, remainder, invoiceCurrency);
  const change = (part.amount ?? due) - due;
  if (change < 0 || (change > 0 && part.method !== 'cash')) throw createMismatchError(-change, part.currency);
  return { ...part, amount: due, change, rounding, settledAmount: remainder };
}

/** With change in another currency, returns two parts: the whole tendered amount, and the change as a negative one. */
function settleFinalPart(part: PaymentPart, remainder: number, invoiceCurrency: Currency): SettledPart[] {
  const settled = settleRemainder(part, remainder, invoiceCurrency);
  const { changeCurrency = part.currency } = part;
  const tendered = settled.amount + settled.change;
  const tenderedValue = convertAmount(tendered, part.currency, invoiceCurrency);
  if (changeCurrency.id === part.currency.id || settled.change === 0 || tenderedValue <= remainder) return [settled];

  const exactChange =
    convertAmount(tendered, part.currency, changeCurrency) - convertAmount(remainder, invoiceCurrency, changeCurrency);
  const change = roundToIncrement(exactChange, changeCurrency.cashIncrement);
  return [
    { ...part, amount: tendered, change: 0, rounding: 0, settledAmount: tenderedValue },
    {
      ...part,
      currency: changeCurrency,
      amount: negate(change),
      change,
      rounding: exactChange - change,
      settledAmount: remainder - tenderedValue,
    },
  ];
}

/** The part that settles the remainder: the one without an amount, else the last cash part, else the last part. */
function findFinalPart(parts: readonly PaymentPart[]): PaymentPart | undefined {
  const cashParts = parts.filter((part) => part.method === 'cash');
  return parts.find((part) => part.amount === null) ?? cashParts.at(-1) ?? parts.at(-1);
}

function settleParts({ total, currency, parts }: SettlementInput): SettledPart[] {
  const finalPart = findFinalPart(parts);
  const fixedParts = parts
    .filter((part) => part !== finalPart)
    .map((part) => {
      const amount = part.amount ?? 0;
      return { ...part, amount, change: 0, rounding: 0, settledAmount: convertAmount(amount, part.currency, currency) };
    });
  const remainder = total - sumBy(fixedParts, (part) => part.settledAmount);
  if (remainder < 0 || (!finalPart && remainder > 0)) throw createMismatchError(remainder, currency);
  return finalPart ? [...fixedParts, ...settleFinalPart(finalPart, remainder, currency)] : [];
}

function repeatsPayment(part: PaymentPart, entered: EnteredPayment): boolean {
  const { method, accountId, currency, amount, changeCurrency = currency } = part;
  const isSameAccount = method === entered.method && (method !== 'bank' || accountId === entered.accountId);
  if (!isSameAccount || currency.id !== entered.currency) return false;
  if (amount === null) return (entered.changeCurrency ?? currency.id) === currency.id;
  return amount === entered.amount && (entered.changeCurrency ?? changeCurrency.id) === changeCurrency.id;
}

/** True if the same total is paid in the same way and at the same rates as in `original`. Its rounding then holds. */
function repeatsSettlement({ total, currency, baseCurrency, parts }: SettlementInput, original: Invoice): boolean {
  const hasOriginalRate = (other: Currency): boolean =>
    isEqual(other, applyOriginalRate(other, original, baseCurrency));
  const enteredPayments = listEnteredPayments(original);
  return (
    total === original.total &&
    currency.id === original.currency &&
    isEqual(currency.exchangeRate, original.exchangeRate) &&
    parts.every((part) => hasOriginalRate(part.currency)) &&
    parts.length === enteredPayments.length &&
    enteredPayments.every((entered) => parts.some((part) => repeatsPayment(part, entered)))
  );
}

/** Converts the entered payment parts to the payments and credit that an invoice stores. */
export function settleInvoice(input: SettlementInput): Settlement {
  const { currency, baseCurrency, original } = input;
  if (original && repeatsSettlement(input, original)) return pick(original, ['payments', 'credits', 'baseRounding']);
  const settlement: Settlement = { payments: [], credits: [], baseRounding: 0 };
  let settledTotal = 0;
  let baseSettledTotal = 0;

  for (const part of settleParts(input)) {
    const { method, accountId, amount, change, rounding, settledAmount } = part;
    if (amount === 0 && settledAmount === 0) continue;
    // Converting the running total makes the parts' base values sum to the converted total.
    settledTotal += settledAmount;
    const baseSettled = convertAmount(settledTotal, currency, baseCurrency) - baseSettledTotal;
    baseSettledTotal += baseSettled;

    if (method === 'credit') {
      settlement.credits.push({ amount, baseAmount: baseSettled });
      continue;
    }
    const isExact = part.currency.id === currency.id && rounding === 0;
    const baseAmount = isExact ? baseSettled : convertAmount(amount, part.currency, baseCurrency);
    const accountType = method === 'cash' ? 'cashRegister' : 'bank';
    settlement.payments.push({
      accountType,
      accountId,
      currency: part.currency.id,
      amount,
      change,
      rounding,
      baseAmount,
      settledAmount,
    });
    settlement.baseRounding += baseSettled - baseAmount;
  }
  return settlement;
}
