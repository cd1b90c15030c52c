import { sumBy } from 'es-toolkit';
import { sumQuantities } from '../batches';
import {
  buildEventKey,
  buildBaseCurrencyLine,
  getRulesVersion,
  reverseJournalLine,
  type DocumentSummary,
  type EffectsByType,
  type ItemSale,
  type JournalLine,
  type StockMove,
  type TaxLine,
} from '../ledger';
import { negate, parseQuantity, parseStoredCost, type UnitCost } from '../values';
import type { Invoice, InvoiceLine } from './invoice';

const SELLING = { partyAccount: 'receivable', vatAccount: 'outputVat', taxDirection: 'output' } as const;
const BUYING = { partyAccount: 'payable', vatAccount: 'inputVat', taxDirection: 'input' } as const;

/** `stockSign` is -1 if goods leave the warehouse. `reportSign` is -1 if the amounts are subtracted in reports. */
const POSTING_RULES = {
  sale: { ...SELLING, goodsAccount: 'sales', stockSign: -1, reportSign: 1 },
  saleReturn: { ...SELLING, goodsAccount: 'salesReturns', stockSign: 1, reportSign: -1 },
  purchase: { ...BUYING, goodsAccount: 'costOfGoodsSold', stockSign: 1, reportSign: 1 },
  purchaseReturn: { ...BUYING, goodsAccount: 'costOfGoodsSold', stockSign: -1, reportSign: -1 },
} as const;

type TradeInvoice = Extract<Invoice, { type: keyof typeof POSTING_RULES }>;

/**
 * A supplier's invoice with both purchased and returned lines posts a purchase, and a return that offsets it. Any other
 * return reduces only the debt of its `source`.
 */
function listOffsetPurchaseIds({ type, credits, source }: Invoice): string[] {
  if (type !== 'purchaseReturn') return [];
  return credits.flatMap(({ openItemId }) => (openItemId && openItemId !== source?.id ? [openItemId] : []));
}

function buildSummary(invoice: Invoice): DocumentSummary {
  const { party, source, externalNumber, dueDate, currency, total, baseTotal } = invoice;
  return {
    title: party?.name,
    partyId: party?.id,
    referenceId: source?.id,
    companionIds: listOffsetPurchaseIds(invoice),
    externalNumber,
    dueDate,
    currency,
    total,
    baseTotal,
  };
}

function buildJournalLines(invoice: TradeInvoice): JournalLine[] {
  const rules = POSTING_RULES[invoice.type];
  const baseVat = sumBy(invoice.lines, (line) => line.baseVat);
  const exchangeDifference = sumBy(
    invoice.payments,
    ({ baseAmount, carryingValue = baseAmount }) => baseAmount - carryingValue,
  );
  // The lines of an invoice whose goods leave the warehouse. Inbound goods reverse each line.
  const outboundGoodsLines: JournalLine[] = [
    ...invoice.payments.map(({ accountType, accountId, currency, amount, baseAmount, carryingValue }) => ({
      account: accountType,
      subledgerId: accountId,
      currency,
      amount,
      baseAmount: carryingValue ?? baseAmount,
    })),
    ...invoice.credits.map((credit) => ({
      ...credit,
      account: rules.partyAccount,
      subledgerId: invoice.party?.id ?? '',
      currency: invoice.currency,
    })),
    buildBaseCurrencyLine(invoice, 'exchangeDifferences', exchangeDifference),
    buildBaseCurrencyLine(invoice, 'rounding', invoice.baseRounding),
    buildBaseCurrencyLine(invoice, rules.goodsAccount, baseVat - invoice.baseTotal),
    buildBaseCurrencyLine(invoice, rules.vatAccount, negate(baseVat)),
  ];
  return rules.stockSign < 0 ? outboundGoodsLines : outboundGoodsLines.map(reverseJournalLine);
}

function getLineUnitCost(line: InvoiceLine): UnitCost {
  return line.baseCost === undefined
    ? parseStoredCost(line.fallbackCost ?? '0')
    : { value: line.baseCost, quantityThousandths: sumQuantities(line.allocations) };
}

function buildStockMoves(invoice: TradeInvoice): StockMove[] {
  const source = invoice.type === 'saleReturn' ? invoice.source : undefined;
  // Returns of schema version 2 keep the values with which they were released.
  const repricesOversold = source && getRulesVersion(invoice) > 2;
  return invoice.lines.flatMap((line) =>
    line.allocations.map(({ lotNumber, expiryDate, quantityThousandths }) => ({
      kind: invoice.type,
      itemId: line.itemId,
      warehouseId: invoice.warehouseId,
      lotNumber,
      expiryDate,
      quantityThousandths: POSTING_RULES[invoice.type].stockSign * quantityThousandths,
      unitCost: getLineUnitCost(line),
      unitScale: line.unitScale,
      source,
      repricesOversold,
    })),
  );
}

function buildTaxLines(invoice: TradeInvoice): TaxLine[] {
  const { taxDirection, reportSign } = POSTING_RULES[invoice.type];
  return invoice.lines.map(({ taxClass, vatRate, baseNet, baseVat }) => ({
    direction: taxDirection,
    taxClass,
    vatRate,
    net: reportSign * baseNet,
    vat: reportSign * baseVat,
  }));
}

function buildItemSales(invoice: TradeInvoice): ItemSale[] {
  const { reportSign } = POSTING_RULES[invoice.type];
  return invoice.lines.map((line) => ({
    itemId: line.itemId,
    quantityThousandths: line.allocations.length > 0 ? 0 : reportSign * parseQuantity(line.quantity, line.unitFactor),
    revenue: reportSign * line.baseNet,
  }));
}

function buildQuoteKeys({ source, firstQuoteId }: Extract<Invoice, { type: 'sale' }>): string[] {
  return source ? [buildEventKey('quote', firstQuoteId ?? source.id)] : [];
}

/** A supplier's invoice is known by its number or, since entering that is optional, by its day and total. */
function buildSupplierInvoiceKeys(invoice: Invoice): string[] {
  const { type, party, externalNumber, warehouseId, businessDate, currency, total } = invoice;
  if (!party) return [];
  const numberKeys = externalNumber ? [buildEventKey(type, party.name, externalNumber)] : [];
  if (type !== 'purchase') return numberKeys;
  return [...numberKeys, buildEventKey('purchaseTotal', party.name, warehouseId, businessDate, currency, total)];
}

const tradeEffects = { buildSummary, buildJournalLines, buildStockMoves, buildTaxLines };

export const invoiceEffects: EffectsByType<Invoice> = {
  sale: { ...tradeEffects, buildItemSales, buildEventKeys: buildQuoteKeys },
  saleReturn: { ...tradeEffects, buildItemSales },
  purchase: { ...tradeEffects, buildEventKeys: buildSupplierInvoiceKeys },
  purchaseReturn: { ...tradeEffects, buildEventKeys: buildSupplierInvoiceKeys },
  quote: { buildSummary },
};
