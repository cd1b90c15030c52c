import { normalizeDigits, removeDirectionMarks } from '@retail/common/text';

export function isGtin(barcode: string): boolean {
  return /^(\d{8}|\d{12,14})$/.test(barcode);
}

export function normalizeBarcode(text: string): string {
  return normalizeDigits(removeDirectionMarks(text)).trim();
}

/** The form in which barcodes are compared. GTINs are padded to 14 digits, since iOS reports UPC-A as EAN-13. */
export function getBarcodeKey(text: string): string {
  const barcode = normalizeBarcode(text);
  return isGtin(barcode) ? barcode.padStart(14, '0') : barcode.toUpperCase();
}
