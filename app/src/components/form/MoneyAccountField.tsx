import type { MoneyAccount, MoneyAccountType } from '@retail/core/domain';
import { createBankAccount } from '@retail/core/services/accounts';
import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/format/useFormat';
import { useNewId } from '../../hooks/useNewId';
import { usePermission, useSessionState } from '../../hooks/useSession';
import { Button } from '../Button';
import { OptionSheet } from '../OptionSheet';
import { Sheet } from '../Sheet';
import { CurrencyField } from './AmountField';
import { useFormField, type FieldProps } from './fieldRegistry';
import { PickerInput } from './PickerInput';
import { TextField } from './TextField';
import { useCommandForm } from './useCommandForm';

interface NewBankSheetProps {
  onCreated: (account: MoneyAccount) => void;
  onDismiss: () => void;
}

export function NewBankSheet({ onCreated, onDismiss }: NewBankSheetProps): ReactElement {
  const { t } = useTranslation(['debts', 'sales', 'common']);
  const { baseCurrency } = useSessionState();
  const { control, submitForm, isPending, confirmDiscard } = useCommandForm(createBankAccount, {
    defaultValues: { id: useNewId(), name: '', currency: baseCurrency.id },
    onSuccess(account) {
      onDismiss();
      onCreated(account);
    },
  });
  return (
    <Sheet
      title={t('moneyAccount.newBank')}
      onDismiss={() => confirmDiscard(onDismiss)}
      footer={<Button label={t('sales:bank.create')} onPress={submitForm} isPending={isPending} />}
    >
      <TextField control={control} name="name" label={t('sales:bank.name')} autoFocus />
      <CurrencyField control={control} name="currency" label={t('common:currency')} />
    </Sheet>
  );
}

interface MoneyAccountFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  /** In the order of the options. Defaults to this device's cash register and the banks. */
  types?: readonly MoneyAccountType[];
  includesOtherDevices?: boolean;
  onSelect?: (account: MoneyAccount) => void;
}

/** A form field whose value is the ID of a money account. A permitted user can create a missing bank account. */
export function MoneyAccountField<Values extends FieldValues>({
  types = ['cashRegister', 'bank'],
  includesOtherDevices,
  onSelect,
  ...props
}: MoneyAccountFieldProps<Values>): ReactElement {
  const { t } = useTranslation('debts', { keyPrefix: 'moneyAccount' });
  const { value, setValue, error } = useFormField(props);
  const { moneyAccounts, device } = useSessionState();
  const { getAccountName } = useFormat();
  const canCreateBank = usePermission(createBankAccount.permission) && types.includes('bank');
  const [openSheet, setOpenSheet] = useState<'options' | 'newBank' | null>(null);

  // A corrected document can be in another device's register.
  const [initialId] = useState(value);
  const accounts = types
    .flatMap((type) => moneyAccounts.filter((account) => account.type === type))
    .filter(
      ({ id, type }) =>
        type !== 'cashRegister' || includesOtherDevices || [device.cashRegisterId, initialId].includes(id),
    );
  const options = accounts.map((account) => ({ value: account.id, label: getAccountName(account) }));

  function selectAccount(account: MoneyAccount | undefined): void {
    if (!account) return;
    setValue(account.id);
    onSelect?.(account);
  }

  return (
    <>
      <PickerInput
        label={props.label}
        hint={accounts.length === 0 && !canCreateBank ? t('askManager') : props.hint}
        error={error}
        valueText={options.find((option) => option.value === value)?.label}
        onPress={() => setOpenSheet(accounts.length === 0 && canCreateBank ? 'newBank' : 'options')}
      />
      {openSheet === 'options' && (
        <OptionSheet
          title={props.label}
          options={options}
          value={String(value)}
          onSelect={(accountId) => selectAccount(accounts.find(({ id }) => id === accountId))}
          onDismiss={() => setOpenSheet(null)}
          footer={
            canCreateBank && (
              <Button variant="tonal" icon="plus" label={t('newBank')} onPress={() => setOpenSheet('newBank')} />
            )
          }
        />
      )}
      {openSheet === 'newBank' && <NewBankSheet onCreated={selectAccount} onDismiss={() => setOpenSheet(null)} />}
    </>
  );
}
