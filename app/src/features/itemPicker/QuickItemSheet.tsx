import type { Item } from '@retail/core/domain';
import { saveItem } from '@retail/core/services/items';
import type { ScanResult } from '@retail/core/services/scanning';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { AmountField } from '../../components/form/AmountField';
import { FieldRow } from '../../components/form/FieldRow';
import { TaxClassField } from '../../components/form/TaxClassField';
import { NumberField, TextField } from '../../components/form/TextField';
import { useCommandForm } from '../../components/form/useCommandForm';
import { Column } from '../../components/Layout';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useNewId } from '../../hooks/useNewId';
import { LinkBarcodeSheet } from './LinkBarcodeSheet';

interface QuickItemSheetProps {
  name?: string;
  /** Supplies `barcodes`, `openingLotNumber` and `openingExpiryDate`. */
  scan?: ScanResult;
  asksOpeningQuantity: boolean;
  onSave: (item: Item) => void;
  onCancel: () => void;
}

/** Creates an item from its few essential fields, without leaving the invoice. */
export function QuickItemSheet(props: QuickItemSheetProps): ReactElement {
  const { name = '', scan, asksOpeningQuantity, onSave, onCancel } = props;
  const { t } = useTranslation(['items', 'scanning', 'common']);
  const [isLinking, setIsLinking] = useState(false);
  const { control, submitForm, isPending, confirmDiscard } = useCommandForm(saveItem, {
    defaultValues: {
      id: useNewId(),
      name,
      baseUnitName: t(scan?.isScaleLabel ? 'scanning:scale.weightUnit' : 'defaultUnitName'),
      taxClass: 'standard',
      barcodes: scan ? [scan.barcode] : [],
      openingLotNumber: scan?.batch?.lotNumber,
      openingExpiryDate: scan?.batch?.expiryDate,
    },
    onSuccess: onSave,
  });

  if (scan && isLinking)
    return <LinkBarcodeSheet barcode={scan.barcode} onSave={onSave} onDismiss={() => setIsLinking(false)} />;
  return (
    <Sheet
      title={t('newItem')}
      onDismiss={() => confirmDiscard(onCancel)}
      footer={<Button label={t('common:save')} onPress={submitForm} isPending={isPending} />}
    >
      {scan && (
        <Column align="flex-start">
          <Text color="secondaryText">{t('unknownBarcode', { barcode: scan.barcode })}</Text>
          <Button
            variant="text"
            icon="link-variant"
            label={t('linkBarcode.action')}
            onPress={() => setIsLinking(true)}
          />
        </Column>
      )}
      <TextField control={control} name="name" label={t('common:name')} autoFocus={name === ''} rejectsScans />
      <FieldRow>
        <AmountField control={control} name="retailPrice" label={t('retailPrice')} autoFocus={name !== ''} />
        <AmountField control={control} name="cost" label={t('cost')} />
      </FieldRow>
      <FieldRow>
        {asksOpeningQuantity && <NumberField control={control} name="openingQuantity" label={t('quantityOnHand')} />}
        <TextField control={control} name="baseUnitName" label={t('common:unit')} selectTextOnFocus />
      </FieldRow>
      <TaxClassField control={control} />
    </Sheet>
  );
}
