import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Layout';
import { SearchInput } from '../../components/SearchInput';
import { HiddenScannerInput, ScannerSheet } from '../scanning';

interface InvoiceNumberInputProps {
  value: string;
  onChangeText: (text: string) => void;
}

/** An invoice number that is typed or scanned. */
export function InvoiceNumberInput(props: InvoiceNumberInputProps): ReactElement {
  const { t } = useTranslation(['invoices', 'scanning']);
  const [isScanning, setIsScanning] = useState(false);
  return (
    <Row>
      <Column grow>
        <SearchInput {...props} placeholder={t('searchPlaceholder')} selectTextOnFocus />
      </Column>
      <IconButton tonal icon="barcode-scan" label={t('scanning:scanBarcode')} onPress={() => setIsScanning(true)} />
      <HiddenScannerInput onScan={props.onChangeText} />
      {isScanning && <ScannerSheet onScan={props.onChangeText} onDismiss={() => setIsScanning(false)} />}
    </Row>
  );
}
