import { createScanLine, type ScanLine, type ScanResponse } from '@retail/common/api';
import { readUblInvoice, UblError, type UblInvoice, type UblLine } from '@retail/common/ubl';
import { sumBy } from 'es-toolkit';
import { applyLineDiscount } from './linePrices';

/** Converts the first attachment that is a valid UBL document. */
export function readEmbeddedUbl(attachments: Iterable<Uint8Array>): ScanResponse | null {
  for (const attachment of attachments) {
    try {
      return convertInvoice(readUblInvoice(new TextDecoder().decode(attachment)));
    } catch (error) {
      if (!(error instanceof UblError)) throw error;
    }
  }
  return null;
}

function convertInvoice(invoice: UblInvoice): ScanResponse {
  // A scan becomes a purchase, so credited goods must not be returned as its lines.
  const purchasedLines = invoice.lines.filter(
    (line) => invoice.type === 'invoice' && Number(line.quantity) > 0 && Number(line.netAmount) >= 0,
  );
  return {
    invoiceNo: invoice.number,
    date: invoice.issueDate,
    supplierName: invoice.supplier.name,
    currency: invoice.currency,
    lines: purchasedLines.map(convertLine),
    discount: Math.abs(Number(invoice.totals.allowanceAmount)) || null,
    vat: Math.abs(Number(invoice.totals.taxAmount)),
    total: Math.abs(Number(invoice.totals.taxInclusiveAmount)),
  };
}

function convertLine(line: UblLine): ScanLine {
  const quantity = Number(line.quantity);
  const netAmount = Number(line.netAmount);
  const discount = sumBy(line.allowanceCharges, ({ isCharge, amount }) => (isCharge ? 0 : Math.abs(Number(amount))));
  // UBL gives no quantity for each of several lots.
  const lot = line.lots.length === 1 ? line.lots[0] : undefined;
  return createScanLine({
    name: line.name,
    ...applyLineDiscount(quantity, (netAmount + discount) / quantity, discount),
    unit: line.unitCode,
    lineTotal: netAmount,
    vatRate: line.vatRate === null ? null : Number(line.vatRate),
    barcode: line.barcode,
    lotNo: lot?.lotNumber ?? null,
    expiry: lot?.expiryDate ?? null,
  });
}
