import type { VoucherInput, VoucherPreview } from '@retail/core/services/debts';
import { xor } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { PickerInput } from '../../../components/form/PickerInput';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { DocumentLines } from '../../documents/DocumentLines';
import { OpenItemRow } from './OpenItemRow';

/** Chooses the open items that a voucher settles before the oldest ones. */
export function OpenItemsField({
  control,
  preview,
}: {
  control: Control<VoucherInput>;
  preview: VoucherPreview;
}): ReactElement {
  const { t } = useTranslation(['debts', 'common']);
  const { field } = useController({ control, name: 'chosenItemIds' });
  const [isOpen, setIsOpen] = useState(false);
  const { openItems, currency } = preview;
  const chosenIds = field.value ?? [];
  const chosenNumbers = chosenIds.flatMap(
    (id) => openItems.find((item) => item.documentId === id)?.documentNumber ?? [],
  );
  return (
    <>
      <PickerInput
        label={t('voucher.chooseItems')}
        valueText={chosenNumbers.join(' · ') || t('voucher.oldestFirst')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          title={t('voucher.chooseItems')}
          onDismiss={() => setIsOpen(false)}
          footer={<Button label={t('common:done')} onPress={() => setIsOpen(false)} />}
        >
          <Text variant="label" color="secondaryText">
            {t('voucher.chooseItemsHint')}
          </Text>
          <DocumentLines
            lines={openItems}
            renderLine={(item) => (
              <OpenItemRow
                item={item}
                currency={currency}
                icon={chosenIds.includes(item.documentId) ? 'checkbox-marked' : 'checkbox-blank-outline'}
                onPress={() => field.onChange(xor(chosenIds, [item.documentId]))}
              />
            )}
          />
        </Sheet>
      )}
    </>
  );
}
