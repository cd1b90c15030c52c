import { identifyScan, type ItemSelection } from '@retail/core/services/scanning';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { useDialogs } from '../../hooks/useDialogs';
import { useSession } from '../../hooks/useSession';
import { HiddenScannerInput } from './HiddenScannerInput';
import { ScannerSheet } from './ScannerSheet';

interface ItemScannerProps {
  /** Receives the items of each scan, inactive ones included: none for an unknown barcode. */
  onScan: (selections: ItemSelection[]) => void;
}

function useScanHandler({ onScan }: ItemScannerProps): (text: string) => void {
  const session = useSession();
  const { showError } = useDialogs();
  return (text) =>
    void identifyScan(session, text)
      .then(({ selections }) => onScan(selections))
      .catch(showError);
}

/** Receives the scans of a keyboard scanner. */
export function HiddenItemScanner(props: ItemScannerProps): ReactElement {
  return <HiddenScannerInput onScan={useScanHandler(props)} />;
}

/** A button that opens the camera. It also receives the scans of a keyboard scanner. */
export function ItemScanButton(props: ItemScannerProps): ReactElement {
  const { t } = useTranslation('scanning');
  const handleScan = useScanHandler(props);
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  return (
    <>
      <IconButton tonal icon="barcode-scan" label={t('scanBarcode')} onPress={() => setIsCameraOpen(true)} />
      {isCameraOpen ? (
        <ScannerSheet onScan={handleScan} onDismiss={() => setIsCameraOpen(false)} />
      ) : (
        <HiddenScannerInput onScan={handleScan} />
      )}
    </>
  );
}
