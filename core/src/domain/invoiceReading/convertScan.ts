import {
  calculateScanSubtotal,
  matchPrintedTotal,
  type Language,
  type ScanLine,
  type ScanResponse,
} from '@retail/common/api';
import Big from 'big.js';
import { compact } from 'es-toolkit';
import { findStandardUnit } from '../units';
import {
  CHARGE_NAMES,
  supplierInvoiceSchema,
  type SupplierInvoice,
  type SupplierInvoiceInput,
} from './supplierInvoice';

/** Removes floating-point noise, and keeps the digits of a price that was derived from a line total. */
const MAX_DECIMAL_COUNT = 8;
const VAT_TOLERANCE = 0.05;

function toDecimal(value: number): string {
  return new Big(value).round(MAX_DECIMAL_COUNT).toFixed();
}

function toOptionalDecimal(value: number | null): string | null {
  return value === null ? null : toDecimal(value);
}

/** Translates a unit's standard code, such as `C62`, and keeps any other text as printed. */
function getUnitName(unit: string | null, language: Language): string | null {
  const standardUnit = findStandardUnit(unit ?? '');
  return standardUnit && /^[A-Z\d]+$/.test(unit ?? '') ? standardUnit[language] : unit;
}

function convertLine(line: ScanLine, language: Language, isReversed: boolean): SupplierInvoiceInput['lines'][number] {
  const listPrice = line.discount === null ? null : line.listPrice;
  return {
    name: line.name,
    barcode: line.barcode,
    unitName: getUnitName(line.unit, language),
    quantity: toDecimal(line.qty),
    bonusQuantity: toOptionalDecimal(line.bonusQty),
    unitPrice: toDecimal(listPrice ?? line.unitPrice),
    discount: listPrice === null ? null : toOptionalDecimal(line.discount),
    amount: toOptionalDecimal(line.lineTotal),
    vatRate: toOptionalDecimal(line.vatRate),
    lotNumber: line.lotNo,
    expiryDate: line.expiry,
    isReversed,
  };
}

/** Assumes that freight is taxed if `vat` is a whole percentage of `total - vat`, and returns that percentage. */
function inferFreightVatRate({ vat, total }: ScanResponse): string | null {
  if (!vat || !total || total <= vat) return null;
  const rate = Math.round((100 * vat) / (total - vat));
  return Math.abs(((total - vat) * rate) / 100 - vat) <= VAT_TOLERANCE ? String(rate) : null;
}

export function convertScan(scan: ScanResponse, language: Language): SupplierInvoice {
  const isCreditNote = scan.lines.length === 0 || calculateScanSubtotal(scan).lt(0);
  const { discount, freight } = scan;
  return supplierInvoiceSchema.parse({
    isCreditNote,
    number: scan.invoiceNo,
    date: scan.date,
    currency: scan.currency,
    supplier: { name: scan.supplierName },
    pricesIncludeVat: matchPrintedTotal(scan) === 'pricesIncludeVat',
    lines: [
      ...scan.lines.map((line) => convertLine(line, language, isCreditNote)),
      ...scan.returnedLines.map((line) => convertLine(line, language, !isCreditNote)),
    ],
    adjustments: compact([
      discount && { isCharge: false, amount: toDecimal(discount) },
      freight && {
        isCharge: true,
        amount: toDecimal(freight),
        vatRate: inferFreightVatRate(scan),
        reason: CHARGE_NAMES[language],
      },
    ]),
    vat: toOptionalDecimal(scan.vat),
    total: toOptionalDecimal(scan.total),
    withheldTax: toOptionalDecimal(scan.withheldTax),
  } satisfies SupplierInvoiceInput);
}
