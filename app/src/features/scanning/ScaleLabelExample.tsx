import { formatDecimal } from '@retail/core/domain';
import { buildExampleScaleLabel, parseScaleLabel, type ScaleLabelLayout } from '@retail/core/formats/barcodes';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Figure } from '../../components/Figure';
import { Row } from '../../components/Layout';
import { useFormat } from '../../hooks/format/useFormat';
import { useSessionState } from '../../hooks/useSession';
import { ScannerSheet } from './ScannerSheet';

/** Shows how `layout` reads an example, or a label that the user scans. `layout` is undefined while it is invalid. */
export function ScaleLabelExample({ layout }: { layout: ScaleLabelLayout | undefined }): ReactElement {
  const { t } = useTranslation('scanning');
  const { baseCurrency } = useSessionState();
  const { getCurrencySymbol } = useFormat();
  const [scannedText, setScannedText] = useState<string | null>(null);
  const [isScanning, setIsScanning] = useState(false);
  if (!layout) return <Banner tone="warning" message={t('scale.invalidLayout')} />;

  const barcode = scannedText ?? buildExampleScaleLabel(layout);
  const label = parseScaleLabel(barcode, layout);
  return (
    <Card>
      <Figure
        centered
        variant="headline"
        label={t(scannedText === null ? 'scale.example' : 'scale.scannedLabel')}
        value={barcode}
      />
      {label ? (
        <Row justify="space-around">
          <Figure centered variant="title" color="primary" label={t('scale.itemCode')} value={label.itemCode} />
          <Figure
            centered
            variant="title"
            color="primary"
            label={t(`scale.${layout.valueType}`)}
            value={formatDecimal(label.value)}
            unit={layout.valueType === 'weight' ? t('scale.weightUnit') : getCurrencySymbol(baseCurrency.id)}
          />
        </Row>
      ) : (
        <Banner tone="warning" message={t('scale.mismatch')} />
      )}
      <Button variant="text" icon="barcode-scan" label={t('scale.testLabel')} onPress={() => setIsScanning(true)} />
      {isScanning && <ScannerSheet onScan={setScannedText} onDismiss={() => setIsScanning(false)} />}
    </Card>
  );
}
