import { normalizeBarcode } from '../values';

/** True if the search text has no spaces and at least five consecutive digits. */
export function isLikelyBarcode(text: string): boolean {
  const barcode = normalizeBarcode(text);
  return !barcode.includes(' ') && /\d{5}/.test(barcode);
}
