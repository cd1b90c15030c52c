import { maxBy } from 'es-toolkit';
import { isGtin } from '../../domain';
import { hasValidCheckDigit } from './checkDigit';
import { extractItemBarcode } from './gs1';

/** Longer than the interval between two keys of a scanner, and shorter than a person's. */
export const TYPING_PAUSE_MS = 100;
/** The least time that a person takes to go from typing to scanning. */
const MIN_PAUSE_BEFORE_SCAN_MS = 400;
/** A paste is one change, however long its text. */
const MIN_SCAN_CHANGE_COUNT = 6;
/** A longer barcode is a scan at any speed, since a slow phone delays each key by a render. */
const MAX_TYPED_LENGTH = 12;

export interface TextChange {
  previousText: string;
  text: string;
  changedAt: number;
}

function isScannedBarcode(text: string, isFast: boolean): boolean {
  const barcode = extractItemBarcode(text);
  return (isFast || text.length > MAX_TYPED_LENGTH) && isGtin(barcode) && hasValidCheckDigit(barcode);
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

  const replacement = candidates.find(({ isFast }) => isScannedBarcode(text, isFast));
  const additions = candidates.filter(({ previousText, isFast }) =>
    isScannedBarcode(text.slice(previousText.length), isFast),
  );
  // A barcode stays valid after a zero, so only the pause tells `10` and a scan from `1` and a scan.
  return (replacement ?? maxBy(additions, ({ precedingPauseMs }) => precedingPauseMs))?.previousText ?? null;
}
