import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../../components/Sheet';
import { HiddenScannerInput } from './HiddenScannerInput';
import { ScannerPanel } from './ScannerPanel';

interface ScannerSheetProps {
  title?: string;
  /** Called after `onDismiss`. */
  onScan: (text: string) => void;
  onDismiss: () => void;
}

/** Scans one barcode, with the camera or a keyboard scanner. */
export function ScannerSheet({ title, onScan, onDismiss }: ScannerSheetProps): ReactElement {
  const { t } = useTranslation('scanning');
  // One frame can contain several barcodes.
  const hasScanned = useRef(false);

  function completeScan(text: string): void {
    if (hasScanned.current) return;
    hasScanned.current = true;
    onDismiss();
    onScan(text);
  }

  return (
    <Sheet title={title ?? t('scanBarcode')} onDismiss={onDismiss}>
      <ScannerPanel onScan={completeScan} height={260} />
      <HiddenScannerInput onScan={completeScan} />
    </Sheet>
  );
}
