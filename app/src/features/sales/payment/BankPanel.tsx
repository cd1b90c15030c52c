import { createBankAccount } from '@retail/core/services/accounts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { EmptyState } from '../../../components/States';
import { usePermission } from '../../../hooks/useSession';
import { NewBankAccountForm } from '../../accounts';
import { CurrencyChoice } from './CurrencyChoice';
import type { PaymentDraft } from './usePaymentDraft';

export function BankPanel({ draft }: { draft: PaymentDraft }): ReactElement {
  const { t } = useTranslation('sales');
  const canCreate = usePermission(createBankAccount.permission);
  if (draft.bankAccounts.length === 0) {
    return canCreate ? (
      <NewBankAccountForm onCreated={({ id }) => draft.updateChoices({ bankAccountId: id })} />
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
              isSelected={id === draft.bankAccountId}
              icon={id === draft.bankAccountId ? 'radiobox-marked' : 'radiobox-blank'}
              onPress={() => draft.updateChoices({ bankAccountId: id })}
            />
          ))}
        </CardList>
      </Section>
    </>
  );
}
