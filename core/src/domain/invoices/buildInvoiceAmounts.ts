import type { Currency, Item, ItemUnit } from '../masterData';
import { checkAmountLimit, convertAmount, distributeAmount } from '../values';
import {
  calculateInvoiceTotals,
  distributeOverLines,
  type InvoicePricing,
  type PricedLine,
} from './calculateInvoiceTotals';
import type { Invoice, InvoiceLine } from './invoice';

/** A line whose item, unit, price and batch allocations are resolved. */
export interface ResolvedLine extends PricedLine, Pick<InvoiceLine, 'allocations' | 'bonusQuantity' | 'fallbackCost'> {
  item: Item;
  unit: ItemUnit;
}

export interface InvoiceAmountsInput extends InvoicePricing<ResolvedLine> {
  currency: Currency;
  baseCurrency: Currency;
  /** Defined for a purchase, even when 0, and undefined otherwise. If it is defined, each line gets a `baseCost`. */
  freight?: number;
}

export type InvoiceAmounts = Pick<
  Invoice,
  | 'currency'
  | 'exchangeRate'
  | 'pricesIncludeVat'
  | 'lines'
  | 'discount'
  | 'discountPercent'
  | 'freight'
  | 'net'
  | 'vat'
  | 'total'
  | 'baseTotal'
>;

function findDiscountPercent(discount: PricedLine['discount']): string | undefined {
  return discount?.kind === 'percent' && discount.value !== '0' ? discount.value : undefined;
}

/** Builds an invoice's stored lines and totals. The total is converted once and distributed over its parts. */
export function buildInvoiceAmounts(input: InvoiceAmountsInput): InvoiceAmounts {
  const { currency, baseCurrency, freight, pricesIncludeVat } = input;
  const totals = calculateInvoiceTotals(input);
  const total = checkAmountLimit(totals.total + (freight ?? 0));
  const baseTotal = checkAmountLimit(convertAmount(total, currency, baseCurrency));

  const [baseNet = 0, baseVat = 0, baseFreight = 0] = distributeAmount(baseTotal, [
    totals.net,
    totals.vat,
    freight ?? 0,
  ]);
  const baseNets = distributeOverLines(baseNet, totals.lines);
  const baseVats = distributeAmount(
    baseVat,
    totals.lines.map((line) => line.vat),
  );
  const baseFreights = distributeOverLines(baseFreight, totals.lines);

  const lines = totals.lines.map(({ line, discount, net, vat }, index): InvoiceLine => {
    const lineBaseNet = baseNets[index] ?? 0;
    return {
      itemId: line.item.id,
      itemName: line.item.name,
      unitId: line.unit.id,
      unitName: line.unit.name,
      unitFactor: line.unit.factor,
      unitScale: line.item.unitScale,
      quantity: line.quantity,
      bonusQuantity: line.bonusQuantity,
      unitPrice: line.unitPrice,
      discount,
      discountPercent: findDiscountPercent(line.discount),
      taxClass: line.item.taxClass,
      vatRate: line.vatRate,
      net,
      vat,
      baseNet: lineBaseNet,
      baseVat: baseVats[index] ?? 0,
      allocations: line.allocations,
      fallbackCost: line.fallbackCost,
      baseCost: freight === undefined ? undefined : lineBaseNet + (baseFreights[index] ?? 0),
    };
  });

  const { discount, net, vat } = totals;
  return {
    currency: currency.id,
    exchangeRate: currency.exchangeRate,
    pricesIncludeVat,
    lines,
    discount,
    discountPercent: findDiscountPercent(input.discount),
    freight,
    net,
    vat,
    total,
    baseTotal,
  };
}
