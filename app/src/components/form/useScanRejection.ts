import { isProductBarcode } from '@retail/core/formats/barcodes';
import { use, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { DialogsContext } from '../../hooks/useDialogs';
import { usePlatform } from '../../platform/appPlatform';

/** Longer than the interval between two keys of a scanner, and shorter than a person's. */
export const TYPING_PAUSE_MS = 100;
/** A paste is one change, however long its text. */
const MIN_SCAN_CHANGE_COUNT = 6;

interface ScanRejection {
  recordChange: (newText: string) => void;
  /** Restores the field and returns true if a keyboard scanner has just typed a product's barcode into it. */
  rejectScan: () => boolean;
}

/** A keyboard scanner types into whichever field has the focus, and its Enter would then submit the form. */
export function useScanRejection(text: string, setText: (text: string) => void): ScanRejection {
  const { t } = useTranslation('scanning');
  const { clock } = usePlatform();
  // The first-run form has no dialogs.
  const dialogs = use(DialogsContext);
  const burst = useRef({ initialText: '', latestText: '', changeCount: 0, lastChangeAt: 0 });

  function hasPaused(): boolean {
    return clock.now() - burst.current.lastChangeAt > TYPING_PAUSE_MS;
  }

  function recordChange(newText: string): void {
    const { initialText, changeCount } = hasPaused() ? { initialText: text, changeCount: 0 } : burst.current;
    burst.current = { initialText, latestText: newText, changeCount: changeCount + 1, lastChangeAt: clock.now() };
  }

  function rejectScan(): boolean {
    const { initialText, latestText, changeCount } = burst.current;
    if (hasPaused() || changeCount < MIN_SCAN_CHANGE_COUNT) return false;
    // The scan replaced the text if it was selected, and otherwise follows it.
    if (![latestText, latestText.slice(initialText.length)].some(isProductBarcode)) return false;
    setText(initialText);
    dialogs?.showToast(t('scanRejected'));
    return true;
  }

  return { recordChange, rejectScan };
}
