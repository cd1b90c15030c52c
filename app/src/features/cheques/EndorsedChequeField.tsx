import type { Cheque } from '@retail/core/domain/cheques';
import { getChequeState } from '@retail/core/services/cheques';
import type { VoucherInput } from '@retail/core/services/debts';
import { useState, type ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormField } from '../../components/form/fieldRegistry';
import { PickerInput } from '../../components/form/PickerInput';
import { SearchInput } from '../../components/SearchInput';
import { Sheet } from '../../components/Sheet';
import { useFormat } from '../../hooks/format/useFormat';
import { useAmountInput } from '../../hooks/useAmountInput';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { ChequeList } from './ChequeList';

function HeldCheques({ onSelect }: { onSelect: (cheque: Cheque) => void }): ReactElement {
  const { t } = useTranslation('cheques');
  const [searchText, setSearchText] = useState('');
  return (
    <>
      <SearchInput placeholder={t('searchPlaceholder')} value={searchText} onChangeText={setSearchText} />
      <ChequeList search={{ direction: 'in', list: 'held', searchText }} onSelect={onSelect} />
    </>
  );
}

/** Selects `endorsedChequeId`, and copies the cheque's `amount` and `currency` to the voucher. */
export function EndorsedChequeField({ form }: { form: UseFormReturn<VoucherInput> }): ReactElement {
  const { t } = useTranslation('cheques');
  const { formatMoney } = useFormat();
  const toAmountInput = useAmountInput();
  const label = t('endorsement.cheque');
  const { value, setValue, error } = useFormField({ control: form.control, name: 'endorsedChequeId' });
  const [isOpen, setIsOpen] = useState(false);
  const chequeId = typeof value === 'string' ? value : '';
  const cheque = useServiceQuery(getChequeState, chequeId, { enabled: chequeId !== '' }).data?.cheque;

  function selectCheque(selected: Cheque): void {
    const { amount, currency } = toAmountInput(selected);
    setIsOpen(false);
    form.setValue('amount', amount, { shouldValidate: true });
    form.setValue('currency', currency);
    form.setValue('settledAmount', '');
    setValue(selected.id);
  }

  return (
    <>
      <PickerInput
        label={label}
        valueText={cheque && `${t('name', { number: cheque.number })} · ${formatMoney(cheque.amount, cheque.currency)}`}
        hint={cheque && `${cheque.party.name} · ${t('due', { date: cheque.dueDate })}`}
        error={error}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={label} scrolls={false} onDismiss={() => setIsOpen(false)}>
          <HeldCheques onSelect={selectCheque} />
        </Sheet>
      )}
    </>
  );
}
