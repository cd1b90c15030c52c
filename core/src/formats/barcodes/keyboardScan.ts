import { maxBy } from 'es-toolkit';
import { getBarcodeKey, hasValidCheckDigit, isGtin } from '../../domain';
import { extractItemBarcode } from './gs1';

/** Longer than the interval between two keys of a scanner, and shorter than a person's. */
export const TYPING_PAUSE_MS = 100;
/** The minimum time between a person's last key and a scan. It is assumed before the first change. */
const MIN_PAUSE_BEFORE_SCAN_MS = 400;
/** A scan causes one change for each character. This minimum excludes a paste, which is a single change. */
const MIN_SCAN_CHANGE_COUNT = 6;
/** A longer barcode counts as scanned even if `isFast` is false, since a slow phone renders between two keys. */
const MAX_TYPED_LENGTH = 12;

export interface TextChange {
  previousText: string;
  text: string;
  changedAt: number;
}

function isScannedBarcode(text: string, isFast: boolean): boolean {
  const barcode = extractItemBarcode(text);
  return (isFast || text.length > MAX_TYPED_LENGTH) && isGtin(barcode) && hasValidCheckDigit(getBarcodeKey(barcode));
}

/** The text that an input had before a keyboard scanner typed a product's barcode into it, or null if none did. */
export function findTextBeforeScan(changes: readonly TextChange[], submittedAt: number): string | null {
  const text = changes.at(-1)?.text ?? '';
  const candidates = changes.flatMap(({ previousText, text: changedText, changedAt }, index) => {
    const changeCount = changes.length - index;
    if (changeCount < MIN_SCAN_CHANGE_COUNT || !text.startsWith(changedText)) return [];
    const previousChange = changes[index - 1];
    return {
      previousText,
      precedingPauseMs: previousChange ? changedAt - previousChange.changedAt : MIN_PAUSE_BEFORE_SCAN_MS,
      isFast: submittedAt - changedAt < changeCount * TYPING_PAUSE_MS,
    };
  });

  const replacingScan = candidates.find(({ isFast }) => isScannedBarcode(text, isFast));
  const appendedScans = candidates.filter(({ previousText, isFast }) =>
    isScannedBarcode(text.slice(previousText.length), isFast),
  );
  // A GTIN with a leading zero is also valid, so the scan in `10<GTIN>` could start after `1` or after `10`. The
  // candidate with the longest `precedingPauseMs` is taken as its start.
  return (replacingScan ?? maxBy(appendedScans, ({ precedingPauseMs }) => precedingPauseMs))?.previousText ?? null;
}
