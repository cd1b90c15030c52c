import { matchPrintedTotal, type ScanLine, type ScanResponse } from '@retail/common/api';
import Big from 'big.js';
import { supplierInvoiceSchema, type SupplierInvoice, type SupplierInvoiceInput } from './supplierInvoice';

/** Removes floating-point noise, and keeps the digits of a price that was derived from a line total. */
const MAX_DECIMAL_COUNT = 8;

function toDecimal(value: number): string {
  return new Big(value).round(MAX_DECIMAL_COUNT).toFixed();
}

function toOptionalDecimal(value: number | null): string | null {
  return value === null ? null : toDecimal(value);
}

function convertLine(line: ScanLine): SupplierInvoiceInput['lines'][number] {
  const listPrice = line.discount === null ? null : line.listPrice;
  return {
    name: line.name,
    barcode: line.barcode,
    unitName: line.unit,
    quantity: toDecimal(line.qty),
    bonusQuantity: toOptionalDecimal(line.bonusQty),
    unitPrice: toDecimal(listPrice ?? line.unitPrice),
    discount: listPrice === null ? null : toOptionalDecimal(line.discount),
    amount: toOptionalDecimal(line.lineTotal),
    vatRate: toOptionalDecimal(line.vatRate),
    lotNumber: line.lotNo,
    expiryDate: line.expiry,
  };
}

export function convertScan(scan: ScanResponse): SupplierInvoice {
  return supplierInvoiceSchema.parse({
    number: scan.invoiceNo,
    date: scan.date,
    currency: scan.currency,
    supplier: { name: scan.supplierName },
    pricesIncludeVat: matchPrintedTotal(scan) === 'pricesIncludeVat',
    lines: scan.lines.map(convertLine),
    adjustments: scan.discount ? [{ isCharge: false, amount: toDecimal(scan.discount) }] : [],
    vat: toOptionalDecimal(scan.vat),
    total: toOptionalDecimal(scan.total),
  } satisfies SupplierInvoiceInput);
}
