import { createScanLine, type ScanLine, type ScanResponse } from '@retail/common/api';
import { decodeXml, readUblInvoice, UblError, type UblInvoice, type UblLine } from '@retail/common/ubl';
import { partition, sumBy } from 'es-toolkit';
import { applyLineDiscount } from './linePrices';

/** Converts the first attachment that is a valid UBL document. */
export function readEmbeddedUbl(attachments: Iterable<Uint8Array>): ScanResponse | null {
  for (const attachment of attachments) {
    try {
      return convertInvoice(readUblInvoice(decodeXml(attachment)));
    } catch (error) {
      if (!(error instanceof UblError)) throw error;
    }
  }
  return null;
}

/** True if returned goods have positive amounts. */
function hasInvertedSigns({ type, totals }: UblInvoice): boolean {
  return type === 'creditNote' && !totals.taxInclusiveAmount.startsWith('-');
}

function convertInvoice(invoice: UblInvoice): ScanResponse {
  // The final invoice repeats the amounts of an advance invoice.
  const itemLines = invoice.type === 'advanceInvoice' ? [] : invoice.lines.filter(({ quantity }) => quantity !== '0');
  const [returnedLines, purchasedLines] = partition(
    itemLines,
    ({ netAmount, quantity }) =>
      (netAmount === '0' ? quantity : netAmount).startsWith('-') !== hasInvertedSigns(invoice),
  );
  return {
    invoiceNo: invoice.number,
    date: invoice.issueDate,
    supplierName: invoice.supplier.name,
    currency: invoice.currency,
    lines: purchasedLines.map(convertLine),
    returnedLines: returnedLines.map(convertLine),
    discount: Math.abs(Number(invoice.totals.allowanceAmount)) || null,
    freight: Math.abs(Number(invoice.totals.chargeAmount)) || null,
    vat: Math.abs(Number(invoice.totals.taxAmount)),
    withheldTax: null,
    total: Math.abs(Number(invoice.totals.taxInclusiveAmount)),
  };
}

function convertLine(line: UblLine): ScanLine {
  const quantity = Math.abs(Number(line.quantity));
  const netAmount = Math.abs(Number(line.netAmount));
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
