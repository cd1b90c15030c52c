import Big from 'big.js';
import { partition, sumBy } from 'es-toolkit';
import { deriveUnitPrice } from '../invoices';
import { BASE_UNIT_ID, type Currency } from '../masterData';
import type { DraftLine, PurchaseDraft } from '../purchases';
import { calculatePercentage, distributeAmount, toMajorUnits, toMinorUnits } from '../values';
import { supplierLineSchema, type InvoiceAdjustment, type SupplierInvoice, type SupplierLine } from './supplierInvoice';

export interface ReviewLines {
  sourceLines: SupplierLine[];
  draftFields: Pick<PurchaseDraft, 'lines' | 'discount' | 'freight' | 'chargesVat' | 'pricesIncludeVat'>;
}

function isPositive(decimal: string | null): decimal is string {
  return decimal !== null && new Big(decimal).gt(0);
}

function calculateGross({ quantity, unitPrice }: SupplierLine, currency: Currency): number {
  return toMinorUnits(new Big(quantity).times(unitPrice), currency);
}

function calculateAmount(line: SupplierLine, currency: Currency): number {
  return Math.max(0, calculateGross(line, currency) - toMinorUnits(line.discount ?? 0, currency));
}

/** Sets the line's discount so that its amount equals `amount`, or raises its price if `amount` exceeds the gross. */
function fitLineToAmount(line: SupplierLine, amount: number, currency: Currency): SupplierLine {
  const gross = calculateGross(line, currency);
  if (amount <= gross) return { ...line, discount: toMajorUnits(gross - amount, currency) };
  if (!isPositive(line.quantity)) return line;
  return { ...line, unitPrice: deriveUnitPrice(amount, line.quantity, currency), discount: null };
}

/** Distributes the signed `change` over the lines in proportion to `weights`, and adjusts each stated `amount` too. */
function distributeChange(
  lines: SupplierLine[],
  change: number,
  weights: number[],
  currency: Currency,
): SupplierLine[] {
  const amounts = lines.map((line) => calculateAmount(line, currency));
  const shares = distributeAmount(Math.abs(change), weights, amounts.some(Boolean) ? amounts : undefined);
  return lines.map((line, index) => {
    const share = Math.sign(change) * (shares[index] ?? 0);
    const amount = line.amount && toMajorUnits(Math.max(0, toMinorUnits(line.amount, currency) + share), currency);
    return fitLineToAmount({ ...line, amount }, calculateAmount(line, currency) + share, currency);
  });
}

function applyAllowance(lines: SupplierLine[], allowance: InvoiceAdjustment, currency: Currency): SupplierLine[] {
  const weights = lines.map((line) => (line.vatRate === allowance.vatRate ? calculateAmount(line, currency) : 0));
  return distributeChange(lines, -toMinorUnits(allowance.amount, currency), weights, currency);
}

function addVatToCost(lines: SupplierLine[], vat: string, currency: Currency): SupplierLine[] {
  const [reversedLines, mainLines] = partition(lines, ({ isReversed }) => isReversed);
  const calculateVat = (line: SupplierLine): number =>
    calculatePercentage(calculateAmount(line, currency), line.vatRate ?? '0');
  const reversedVat = sumBy(reversedLines, calculateVat);
  return [
    ...distributeChange(mainLines, toMinorUnits(vat, currency) + reversedVat, mainLines.map(calculateVat), currency),
    ...distributeChange(reversedLines, reversedVat, reversedLines.map(calculateVat), currency),
  ];
}

function buildChargeLine({ reason, amount, vatRate }: InvoiceAdjustment): SupplierLine {
  return supplierLineSchema.parse({ name: reason, quantity: '1', unitPrice: amount, amount, vatRate, isService: true });
}

function toAmountText(amount: number, currency: Currency): string {
  return amount === 0 ? '' : toMajorUnits(amount, currency);
}

function buildUnlinkedLine(line: SupplierLine, chargesVat: boolean, currency: Currency): DraftLine {
  return {
    itemId: '',
    unitId: BASE_UNIT_ID,
    quantity: line.quantity,
    unitPrice: line.unitPrice,
    bonusQuantity: line.bonusQuantity ?? '',
    discount: { kind: 'amount', value: toAmountText(toMinorUnits(line.discount ?? 0, currency), currency) },
    vatRate: (chargesVat && line.vatRate) || '',
    lotNumber: line.lotNumber ?? '',
    expiryDate: line.expiryDate ?? '',
    sellingPrices: [],
  };
}

/** A shop that charges no VAT cannot reclaim any, so the supplier's VAT is part of the cost of the goods. */
export function isVatAddedToCost(
  { vat, pricesIncludeVat }: Pick<SupplierInvoice, 'vat' | 'pricesIncludeVat'>,
  shopVatRate: string,
): boolean {
  return !isPositive(shopVatRate) && !new Big(vat ?? 0).eq(0) && !pricesIncludeVat;
}

/**
 * Converts a supplier's invoice to the fields of a purchase draft. `freight` has no VAT, so a charge with VAT becomes a
 * line. `discount` applies to all lines, so an allowance on one of several VAT rates discounts that rate's lines.
 */
export function buildReviewLines(invoice: SupplierInvoice, currency: Currency, shopVatRate: string): ReviewLines {
  const [charges, allowances] = partition(invoice.adjustments, ({ isCharge }) => isCharge);
  const [taxedCharges, freightCharges] = partition(charges, ({ vatRate }) => isPositive(vatRate));
  let lines = [...invoice.lines, ...taxedCharges.map(buildChargeLine)].map((line) =>
    invoice.hasExactAmounts && line.amount !== null
      ? fitLineToAmount(line, toMinorUnits(line.amount, currency), currency)
      : line,
  );

  const vatRates = new Set(lines.map(({ vatRate }) => vatRate));
  const [rateAllowances, invoiceAllowances] = partition(
    allowances,
    ({ vatRate }) => vatRate !== null && vatRates.size > 1 && vatRates.has(vatRate),
  );
  for (const allowance of rateAllowances) lines = applyAllowance(lines, allowance, currency);
  if (isVatAddedToCost(invoice, shopVatRate)) lines = addVatToCost(lines, invoice.vat ?? '0', currency);

  const hasVat =
    isPositive(invoice.vat) ||
    lines.some((line) => isPositive(line.vatRate) && (invoice.vat === null || line.isReversed));
  const chargesVat = hasVat && isPositive(shopVatRate);
  const sumAmounts = (adjustments: InvoiceAdjustment[]): string =>
    toAmountText(
      sumBy(adjustments, ({ amount }) => toMinorUnits(amount, currency)),
      currency,
    );
  return {
    sourceLines: lines,
    draftFields: {
      lines: lines.map((line) => buildUnlinkedLine(line, chargesVat, currency)),
      discount: { kind: 'amount', value: sumAmounts(invoiceAllowances) },
      freight: sumAmounts(freightCharges),
      chargesVat,
      pricesIncludeVat: chargesVat && invoice.pricesIncludeVat,
    },
  };
}
