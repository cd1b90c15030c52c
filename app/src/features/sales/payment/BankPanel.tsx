import { createBankAccount } from '@retail/core/services/sales';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { CardList } from '../../../components/Card';
import { TextField } from '../../../components/form/TextField';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { EmptyState } from '../../../components/States';
import { useCommandForm } from '../../../hooks/useCommandForm';
import { useNewId } from '../../../hooks/useNewId';
import { usePermission } from '../../../hooks/useSession';
import { CurrencyChoice } from './CurrencyChoice';
import type { PaymentDraft } from './usePaymentDraft';

function NewBankAccountForm({ draft }: { draft: PaymentDraft }): ReactElement {
  const { t } = useTranslation('sales');
  const { control, submitForm, isPending } = useCommandForm(createBankAccount, {
    defaultValues: { id: useNewId(), name: '', currency: draft.payable.baseCurrency.id },
    onSuccess: (account) => draft.updateChoices({ bankAccountId: account.id }),
  });
  return (
    <Section title={t('bank.none')}>
      <TextField control={control} name="name" label={t('bank.name')} hint={t('bank.createHint')} />
      <Button variant="tonal" icon="plus" label={t('bank.create')} onPress={submitForm} isPending={isPending} />
    </Section>
  );
}

export function BankPanel({ draft }: { draft: PaymentDraft }): ReactElement {
  const { t } = useTranslation('sales');
  const canCreate = usePermission(createBankAccount.permission);
  if (draft.bankAccounts.length === 0) {
    return canCreate ? (
      <NewBankAccountForm draft={draft} />
    ) : (
      <EmptyState icon="bank-outline" title={t('bank.none')} message={t('bank.askManager')} />
    );
  }
  return (
    <>
      <CurrencyChoice draft={draft} name="currency" />
      <Section title={t('bank.account')}>
        <CardList>
          {draft.bankAccounts.map(({ id, name }) => (
            <ListRow
              key={id}
              title={name}
              icon={id === draft.bankAccountId ? 'radiobox-marked' : 'radiobox-blank'}
              onPress={() => draft.updateChoices({ bankAccountId: id })}
            />
          ))}
        </CardList>
      </Section>
    </>
  );
}
