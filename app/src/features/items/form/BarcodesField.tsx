import { convertArabicKeys } from '@retail/core/domain';
import { extractItemBarcode } from '@retail/core/formats/barcodes';
import type { ItemInput } from '@retail/core/services/items';
import { compact, union } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldFrame } from '../../../components/form/FieldFrame';
import { useFormField } from '../../../components/form/fieldRegistry';
import { IconButton } from '../../../components/IconButton';
import { TextInput } from '../../../components/TextInput';
import { ScannerSheet } from '../../scanning';

interface BarcodesFieldProps {
  control: Control<ItemInput>;
  name: 'barcodes' | `otherUnits.${number}.barcodes`;
}

/** One input for each barcode of a unit, and an empty one for the next. */
export function BarcodesField(props: BarcodesFieldProps): ReactElement {
  const { t } = useTranslation(['items', 'scanning']);
  const { value, setValue, error } = useFormField(props);
  const [isScanning, setIsScanning] = useState(false);
  const barcodes = (value as ItemInput['barcodes']) ?? [];
  const texts = barcodes.at(-1) === '' ? barcodes : [...barcodes, ''];

  function replaceText(index: number, newText: string): void {
    setValue(texts.map((oldText, textIndex) => (textIndex === index ? newText : oldText)));
  }

  return (
    <FieldFrame label={t('barcode')} error={error}>
      {texts.map((text, index) => (
        <TextInput
          key={index}
          aria-label={t(index === 0 ? 'barcode' : 'form.anotherBarcode')}
          placeholder={index === 0 ? undefined : t('form.anotherBarcode')}
          value={text}
          onChangeText={(newText) => replaceText(index, newText)}
          // A keyboard scanner ends with Enter.
          onSubmitEditing={({ nativeEvent }) =>
            replaceText(index, extractItemBarcode(convertArabicKeys(nativeEvent.text)))
          }
          hasError={!!error && text !== ''}
          autoCapitalize="none"
          autoCorrect={false}
          trailing={
            index === texts.length - 1 ? (
              <IconButton
                icon="barcode-scan"
                color="primary"
                label={t('scanning:scanBarcode')}
                onPress={() => setIsScanning(true)}
              />
            ) : (
              <IconButton
                icon="close"
                color="secondaryText"
                label={t('form.removeBarcode', { barcode: text })}
                onPress={() => setValue(texts.filter((_, textIndex) => textIndex !== index))}
              />
            )
          }
        />
      ))}
      {isScanning && (
        <ScannerSheet
          onScan={(text) => setValue(union(compact(barcodes), [extractItemBarcode(text)]))}
          onDismiss={() => setIsScanning(false)}
        />
      )}
    </FieldFrame>
  );
}
