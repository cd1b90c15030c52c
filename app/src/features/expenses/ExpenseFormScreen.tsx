import { OWNER_BOX_ID, type ExchangeRate, type PostedDocument } from '@retail/core/domain';
import type { ExpenseEntryType } from '@retail/core/domain/expenses';
import { postOwnerBoxEntry } from '@retail/core/services/accounts';
import { getExpenseCopy, postExpense, postOtherIncome, type ExpenseInput } from '@retail/core/services/expenses';
import type { Command } from '@retail/core/services/framework';
import { pick } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Badge';
import { AmountField, CurrencyField } from '../../components/form/AmountField';
import { BusinessDateField } from '../../components/form/BusinessDateField';
import { CollapsibleFields } from '../../components/form/CollapsibleFields';
import { MoneyAccountField } from '../../components/form/MoneyAccountField';
import { suggestCurrency } from '../../components/form/suggestCurrency';
import { TextField } from '../../components/form/TextField';
import { QueryScreen } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import type { CommandFunction } from '../../hooks/useCommand';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { useSessionState } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/screenDefinition';
import { PrivateSpendingNotice } from '../accounts';
import { ExchangeRateFields, useHistoricalRate } from '../currencies';
import { usePostingForm } from '../documents';
import { CategoryField } from './categories/CategoryField';
import { VatField } from './VatField';

type ExpenseValues = ExpenseInput & { exchangeRate: ExchangeRate | null };

const ENTRY_COMMANDS = {
  expense: { postShopEntry: postExpense, ownerBoxKind: 'spending' },
  otherIncome: { postShopEntry: postOtherIncome, ownerBoxKind: 'income' },
} as const;

/** With the owner box as `accountId`, the command posts a private `ownerBoxEntry` instead of an expense or income. */
function createEntryCommand(type: ExpenseEntryType): Command<ExpenseValues, PostedDocument> {
  const { postShopEntry, ownerBoxKind } = ENTRY_COMMANDS[type];
  const postEntry: CommandFunction<ExpenseValues, PostedDocument> = (session, input, approvals) =>
    input.accountId === OWNER_BOX_ID
      ? postOwnerBoxEntry(session, { ...input, kind: ownerBoxKind }, approvals)
      : postShopEntry(session, input, approvals);
  // A correction runs `postShopEntry`: other users must not see a link to a private entry.
  return Object.assign(postEntry, pick(postShopEntry, ['permission', 'runInContext']));
}

function ExpenseForm({ type, values }: { type: ExpenseEntryType; values?: Partial<ExpenseInput> }): ReactElement {
  const { t } = useTranslation(['expenses', 'common', 'accounts']);
  const { device, baseCurrency } = useSessionState();
  const { form, control, saveButton } = usePostingForm(createEntryCommand(type), {
    amount: '',
    currency: baseCurrency.id,
    accountId: device.cashRegisterId,
    exchangeRate: baseCurrency.exchangeRate,
    ...values,
  });
  const [amount, currency, accountId] = useWatch({ control, name: ['amount', 'currency', 'accountId'] });
  const isPrivate = accountId === OWNER_BOX_ID;
  useHistoricalRate(form);

  return (
    <Screen title={t(`add.${type}`)} footer={saveButton}>
      <AmountField control={control} name="amount" label={t('common:amount')} currency={currency} autoFocus={!values} />
      <CurrencyField control={control} name="currency" label={t('common:currency')} />
      {type === 'expense' && !isPrivate && (
        <CategoryField control={control} name="categoryId" label={t('categories.label')} />
      )}
      <MoneyAccountField
        control={control}
        name="accountId"
        label={t(`account.${type}`)}
        types={values ? ['cashRegister', 'bank'] : ['cashRegister', 'bank', 'ownerBox']}
        onSelect={(account) => account.type === 'bank' && suggestCurrency(form, account.defaultCurrency)}
      />
      {isPrivate && type === 'expense' && (
        <PrivateSpendingNotice
          amount={amount}
          currency={currency}
          onTransfer={(destinationId) => form.setValue('accountId', destinationId)}
        />
      )}
      {isPrivate && type === 'otherIncome' && <Banner message={t('accounts:ownerBox.notice')} />}
      <TextField control={control} name="note" label={t('description')} />
      {!isPrivate && <VatField control={control} />}
      <CollapsibleFields isInitiallyExpanded={!!values}>
        <BusinessDateField control={control} />
        {!isPrivate && currency !== baseCurrency.id && <ExchangeRateFields form={form} currency={currency} />}
        {!isPrivate && (
          <TextField control={control} name="externalNumber" label={t('externalNumber')} autoCorrect={false} />
        )}
      </CollapsibleFields>
    </Screen>
  );
}

function ExpenseCopyForm({ documentId }: { documentId: string }): ReactElement {
  return (
    <QueryScreen title="" query={useServiceQuery(getExpenseCopy, documentId)}>
      {(copy) => <ExpenseForm {...copy} />}
    </QueryScreen>
  );
}

export function ExpenseFormScreen({ route }: ScreenProps<'ExpenseForm'>): ReactElement {
  const { corrects, type = 'expense' } = route.params ?? {};
  return corrects ? <ExpenseCopyForm documentId={corrects.id} /> : <ExpenseForm type={type} />;
}
