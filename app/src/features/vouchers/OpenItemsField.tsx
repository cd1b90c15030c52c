import type { OpenItem } from '@retail/core/domain/debts';
import { listSettleableItems, type SettleableItemFilter, type VoucherInput } from '@retail/core/services/debts';
import { xor } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { PickerInput } from '../../components/form/PickerInput';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { PagedList } from '../../components/VirtualList';
import { useCorrectionQuery } from '../../hooks/useCorrectionQuery';
import { usePagedQuery } from '../../hooks/useServiceQuery';
import { OpenItemRow } from '../debts';

interface OpenItemsFieldProps {
  control: Control<VoucherInput>;
  filter: SettleableItemFilter;
  chosenItems: OpenItem[];
}

/** Selects `chosenItemIds`: the open items that a voucher settles first. The rest are settled oldest first. */
export function OpenItemsField({ control, filter, chosenItems }: OpenItemsFieldProps): ReactElement {
  const { t } = useTranslation(['debts', 'common']);
  const { field } = useController({ control, name: 'chosenItemIds' });
  const [isOpen, setIsOpen] = useState(false);
  const listItems = useCorrectionQuery(listSettleableItems);
  const query = usePagedQuery(listItems, filter, { enabled: isOpen });
  const chosenIds = field.value ?? [];
  const chosenNumbers = chosenIds.flatMap(
    (id) => chosenItems.find((item) => item.documentId === id)?.documentNumber ?? [],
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
          scrolls={false}
          onDismiss={() => setIsOpen(false)}
          footer={<Button label={t('common:done')} onPress={() => setIsOpen(false)} />}
        >
          <Text variant="label" color="secondaryText">
            {t('voucher.chooseItemsHint')}
          </Text>
          <PagedList
            query={query}
            getKey={({ documentId, account }) => `${documentId} ${account}`}
            renderRow={(item) => (
              <OpenItemRow
                item={item}
                currency={filter.currency}
                icon={chosenIds.includes(item.documentId) ? 'checkbox-marked' : 'checkbox-blank-outline'}
                isSelected={chosenIds.includes(item.documentId)}
                onPress={() => field.onChange(xor(chosenIds, [item.documentId]))}
              />
            )}
            emptyState={null}
          />
        </Sheet>
      )}
    </>
  );
}
