import { findTextBeforeScan, type TextChange } from '@retail/core/formats/barcodes';
import { use, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { DialogsContext } from '../../hooks/useDialogs';
import { usePlatform } from '../../hooks/usePlatform';

interface ScanRejection {
  recordChange: (newText: string) => void;
  /** Restores the field and returns true if a keyboard scanner has just typed a product's barcode into it. */
  rejectScan: () => boolean;
}

/** A keyboard scanner types into whichever field has the focus, and its Enter would then submit the form. */
export function useScanRejection(text: string, setText: (text: string) => void): ScanRejection {
  const { t } = useTranslation('scanning');
  const { clock } = usePlatform();
  // Not `useDialogs`: the setup form renders outside `DialogsProvider`.
  const dialogs = use(DialogsContext);
  const changes = useRef<TextChange[]>([]);

  function recordChange(newText: string): void {
    changes.current.push({ previousText: text, text: newText, changedAt: clock.now() });
  }

  function rejectScan(): boolean {
    const previousText = findTextBeforeScan(changes.current, clock.now());
    changes.current = [];
    if (previousText === null) return false;
    setText(previousText);
    dialogs?.showToast(t('scanRejected'));
    return true;
  }

  return { recordChange, rejectScan };
}
