import type { MoneyAccount } from '@retail/core/domain';
import { createBankAccount } from '@retail/core/services/accounts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { TextField } from '../../../components/form/TextField';
import { useCommandForm } from '../../../components/form/useCommandForm';
import { Section } from '../../../components/Section';
import { useNewId } from '../../../hooks/useNewId';
import { useSessionState } from '../../../hooks/useSession';

/** Creates the shop's first bank account. Show it only to users with `createBankAccount.permission`. */
export function NewBankAccountForm({ onCreated }: { onCreated: (account: MoneyAccount) => void }): ReactElement {
  const { t } = useTranslation('sales');
  const { baseCurrency } = useSessionState();
  const { control, submitForm, isPending } = useCommandForm(createBankAccount, {
    defaultValues: { id: useNewId(), name: '', currency: baseCurrency.id },
    onSuccess: onCreated,
  });
  return (
    <Section title={t('bank.none')}>
      <TextField control={control} name="name" label={t('bank.name')} hint={t('bank.createHint')} />
      <Button variant="tonal" icon="plus" label={t('bank.create')} onPress={submitForm} isPending={isPending} />
    </Section>
  );
}
