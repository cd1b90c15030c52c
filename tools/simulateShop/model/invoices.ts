import { sumBy } from 'es-toolkit';
import { addDays, calculateVat, roundToMultiple, scaleAmount, splitAmount } from './arithmetic';
import { DOLLAR, DOLLAR_BANK, LOCAL_BANK, type Item, type Lot, type UnitId } from './catalog';
import type { RealShop } from './RealShop';
import type { Effects, MoneyMove, StockMove } from './transaction';

export type Discount = { kind: 'percent' | 'amount'; value: number } | null;

export interface InvoiceLine {
  itemId: string;
  unitId: UnitId;
  /** The base units that `unitId` held at the time. */
  unitSize: number;
  /** In thousandths of `unitId`, as is `bonusThousandths`. */
  quantityThousandths: number;
  bonusThousandths: number;
  unitPrice: number;
  discount: Discount;
  lot: Lot;
}

export interface Payment {
  /** Cash in the invoice's currency. The other fields describe how the rest is paid. */
  deposit: number;
  method: 'cash' | 'bank' | 'credit';
  currency: string;
  /** Dollar notes whose change is given in the shop's currency. Zero for any other payment. */
  dollarNotes: number;
}

export interface Invoice {
  type: 'sale' | 'purchase';
  date: string;
  partyId: string | null;
  warehouseId: string;
  drawerId: string;
  currency: string;
  pricesIncludeVat: boolean;
  lines: InvoiceLine[];
  discount: Discount;
  freight: number;
  payment: Payment;
}

/** `net` and `vat` are in the invoice's currency, and the others in the shop's. */
export interface LineAmounts {
  line: InvoiceLine;
  net: number;
  vat: number;
  netValue: number;
  vatValue: number;
  /** `netValue` and the line's share of the freight. */
  cost: number;
}

export function getBankId(currency: string): string {
  return currency === DOLLAR ? DOLLAR_BANK : LOCAL_BANK;
}

export function selectUnit(item: Item, unitId: UnitId): Pick<InvoiceLine, 'itemId' | 'unitId' | 'unitSize'> {
  return { itemId: item.id, unitId, unitSize: { base: 1, pack: item.packSize, quarter: 0.25 }[unitId] };
}

/** The line's paid and bonus quantity, in thousandths of the base unit. */
export function getBaseThousandths(line: InvoiceLine): number {
  return (line.quantityThousandths + line.bonusThousandths) * line.unitSize;
}

function subtractDiscount(amount: number, discount: Discount): number {
  if (!discount) return amount;
  return amount - (discount.kind === 'percent' ? scaleAmount(amount, discount.value, 100) : discount.value);
}

/** Quantity × price, less the line's own discount. */
export function calculateLineAmount(line: InvoiceLine): number {
  return subtractDiscount(scaleAmount(line.unitPrice, line.quantityThousandths, 1000), line.discount);
}

/** Splits `total` over `lines` in proportion to their `weightKey`, and returns each line with its share. */
function splitOverLines(total: number, lines: LineAmounts[], weightKey: 'net' | 'vat'): [LineAmounts, number][] {
  const weights = lines.map((amounts) => amounts[weightKey]);
  const shares = splitAmount(total, weights);
  return lines.map((amounts, index) => [amounts, shares[index] ?? 0]);
}

export function calculateInvoice(shop: RealShop, invoice: Invoice): { lines: LineAmounts[]; total: number } {
  const { pricesIncludeVat, freight } = invoice;
  const blankAmounts = { vat: 0, netValue: 0, vatValue: 0, cost: 0 };
  const lines = invoice.lines.map((line) => ({ ...blankAmounts, line, net: calculateLineAmount(line) }));
  const subtotal = sumBy(lines, ({ net }) => net);
  const discount = subtotal - subtractDiscount(subtotal, invoice.discount);
  for (const [amounts, share] of splitOverLines(discount, lines, 'net')) amounts.net -= share;

  const taxedLines = lines.filter(({ line }) => shop.getItem(line.itemId).isTaxed);
  const taxedAmount = sumBy(taxedLines, ({ net }) => net);
  const vat = calculateVat(taxedAmount, shop.settings.vatPercent, pricesIncludeVat);
  for (const [amounts, share] of splitOverLines(vat, taxedLines, 'net')) {
    amounts.vat = share;
    if (pricesIncludeVat) amounts.net -= share;
  }

  const net = sumBy(lines, (amounts) => amounts.net);
  const total = net + vat + freight;
  const totalValue = shop.getValue(total, invoice.currency, invoice.date);
  const [netValue = 0, vatValue = 0, freightValue = 0] = splitAmount(totalValue, [net, vat, freight]);
  for (const [amounts, share] of splitOverLines(netValue, lines, 'net')) amounts.netValue = share;
  for (const [amounts, share] of splitOverLines(vatValue, lines, 'vat')) amounts.vatValue = share;
  for (const [amounts, share] of splitOverLines(freightValue, lines, 'net')) amounts.cost = amounts.netValue + share;
  return { lines, total };
}

/** False if a discount or the deposit leaves nothing to pay, or the dollar notes leave no change. */
export function isInvoiceValid(shop: RealShop, invoice: Invoice): boolean {
  const { lines, discount, payment, date } = invoice;
  if (lines.some((line) => calculateLineAmount(line) <= 0)) return false;
  if (subtractDiscount(sumBy(lines, calculateLineAmount), discount) <= 0) return false;
  const { total } = calculateInvoice(shop, invoice);
  const hasChange = shop.getValue(payment.dollarNotes, DOLLAR, date) > total + shop.settings.cashIncrement;
  return payment.deposit < total && (payment.dollarNotes === 0 || hasChange);
}

/** The money that the payer hands over. Change is negative. */
export function listPaidAmounts(shop: RealShop, invoice: Invoice): MoneyMove[] {
  const { drawerId, currency, date, payment } = invoice;
  const remainder = calculateInvoice(shop, invoice).total - payment.deposit;
  const deposit = { accountId: drawerId, currency, amount: payment.deposit };
  if (payment.method === 'credit') return [deposit];
  if (payment.method === 'bank') return [deposit, { accountId: getBankId(currency), currency, amount: remainder }];
  if (payment.dollarNotes > 0) {
    const exactChange = shop.getValue(payment.dollarNotes, DOLLAR, date) - remainder;
    return [
      { accountId: drawerId, currency: DOLLAR, amount: payment.dollarNotes },
      { accountId: drawerId, currency, amount: -roundToMultiple(exactChange, shop.getCashIncrement(currency)) },
    ];
  }
  const exactAmount = shop.convertAmount(remainder, currency, payment.currency, date);
  const amount = roundToMultiple(exactAmount, shop.getCashIncrement(payment.currency));
  return [deposit, { accountId: drawerId, currency: payment.currency, amount }];
}

export function buildInvoiceEffects(shop: RealShop, invoice: Invoice): Effects {
  const { type, partyId, currency, warehouseId, payment } = invoice;
  const { lines, total } = calculateInvoice(shop, invoice);
  const moneySign = type === 'sale' ? 1 : -1;
  const stockMoves = lines
    .filter(({ line }) => shop.getItem(line.itemId).tracking !== 'service')
    .map(({ line, cost }): StockMove => ({
      itemId: line.itemId,
      warehouseId,
      lot: line.lot,
      quantityThousandths: -moneySign * getBaseThousandths(line),
      cause: type === 'sale' ? { kind: type } : { kind: type, cost },
    }));
  const moneyMoves = listPaidAmounts(shop, invoice).map((move) => ({ ...move, amount: moneySign * move.amount }));
  const vat = sumBy(lines, ({ vatValue }) => vatValue);
  const amounts =
    type === 'sale' ? { sales: sumBy(lines, ({ netValue }) => netValue), outputVat: vat } : { inputVat: vat };
  if (payment.method !== 'credit' || partyId === null) return { stockMoves, moneyMoves, amounts };

  const dueDate = addDays(invoice.date, shop.getParty(partyId).paymentTermDays ?? 0);
  const debtChanges = [{ partyId, currency, amount: moneySign * (total - payment.deposit), dueDate }];
  return { stockMoves, moneyMoves, amounts, debtChanges };
}

/** Today's selling price of a line's unit, in `currency`. */
export function getListPrice(
  shop: RealShop,
  { itemId, unitSize }: Pick<InvoiceLine, 'itemId' | 'unitSize'>,
  { isWholesale, currency }: { isWholesale: boolean; currency: string },
): number {
  const item = shop.getItem(itemId);
  const price = Math.ceil((isWholesale ? item.wholesalePrice : item.retailPrice) * unitSize);
  return shop.convertAmount(price, shop.settings.currency, currency);
}
