import { normalizeDigits, removeDirectionMarks } from '@retail/common/text';
import { hasValidCheckDigit } from './checkDigit';
import { convertArabicKeys } from './keyboardLayout';

export function isGtin(barcode: string): boolean {
  return /^(\d{8}|\d{12,14})$/.test(barcode);
}

export function normalizeBarcode(text: string): string {
  return normalizeDigits(removeDirectionMarks(text)).trim();
}

/** Restores the zeros that a UPC-E omits. The last of its six `digits` says where they belong. */
function expandUpcDigits(digits: string): string {
  const lastDigit = digits.slice(5);
  if (lastDigit <= '2') return `${digits.slice(0, 2)}${lastDigit}0000${digits.slice(2, 5)}`;
  if (lastDigit === '3') return `${digits.slice(0, 3)}00000${digits.slice(3, 5)}`;
  if (lastDigit === '4') return `${digits.slice(0, 4)}00000${digits.slice(4, 5)}`;
  return `${digits.slice(0, 5)}0000${lastDigit}`;
}

/** The UPC-A that `barcode` abbreviates, or null unless it is a UPC-E. Both forms have the same check digit. */
export function expandUpcE(barcode: string): string | null {
  if (!/^0\d{7}$/.test(barcode)) return null;
  const upcA = `0${expandUpcDigits(barcode.slice(1, 7))}${barcode.slice(7)}`;
  return hasValidCheckDigit(upcA) ? upcA : null;
}

/**
 * The form in which barcodes are compared, whichever scanner and keyboard layout sent them. A UPC-E is expanded, and
 * GTINs are padded to 14 digits, since iOS reports UPC-A as EAN-13.
 */
export function getBarcodeKey(text: string): string {
  const barcode = normalizeBarcode(convertArabicKeys(text));
  return isGtin(barcode) ? (expandUpcE(barcode) ?? barcode).padStart(14, '0') : barcode.toUpperCase();
}
