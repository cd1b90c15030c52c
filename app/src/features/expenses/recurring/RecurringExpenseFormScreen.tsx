import { getToday, recurrencePeriodSchema } from '@retail/core/domain';
import { deleteRecurringExpense, saveRecurringExpense } from '@retail/core/services/expenses';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { AmountField, CurrencyField } from '../../../components/form/AmountField';
import { ChipField } from '../../../components/form/ChoiceFields';
import { CollapsibleFields } from '../../../components/form/CollapsibleFields';
import { DateField } from '../../../components/form/DateField';
import { MoneyAccountField } from '../../../components/form/MoneyAccountField';
import { TextField } from '../../../components/form/TextField';
import { useCommandForm } from '../../../components/form/useCommandForm';
import { IconButton } from '../../../components/IconButton';
import { Screen } from '../../../components/Screen';
import { useConfirmedDeletion } from '../../../hooks/useConfirmedDeletion';
import { useNewId } from '../../../hooks/useNewId';
import { usePlatform } from '../../../hooks/usePlatform';
import { useSessionState } from '../../../hooks/useSession';
import type { ScreenProps } from '../../../navigation/screenDefinition';
import { CategoryField } from '../categories/CategoryField';
import { VatField } from '../VatField';

export function RecurringExpenseFormScreen({ route, navigation }: ScreenProps<'RecurringExpenseForm'>): ReactElement {
  const { t } = useTranslation(['expenses', 'common']);
  const { device, baseCurrency, moneyAccounts } = useSessionState();
  const template = route.params;
  const { form, control, submitForm, isPending } = useCommandForm(saveRecurringExpense, {
    defaultValues: {
      id: useNewId(),
      amount: '',
      currency: baseCurrency.id,
      accountId: device.cashRegisterId,
      period: 'monthly',
      nextDate: getToday(usePlatform().clock),
      ...template,
    },
    onSuccess: () => navigation.goBack(),
  });
  const confirmDeletion = useConfirmedDeletion(deleteRecurringExpense, t('recurring.deleteMessage'), () =>
    navigation.goBack(),
  );
  const [currency, accountId] = useWatch({ control, name: ['currency', 'accountId'] });
  const paysCash = moneyAccounts.some(({ id, type }) => id === accountId && type === 'cashRegister');

  return (
    <Screen
      title={t(template ? 'recurring.edit' : 'recurring.new')}
      actions={
        template && (
          <IconButton
            icon="trash-can-outline"
            label={t('common:delete')}
            onPress={() => confirmDeletion({ id: template.id, name: form.getValues('note') || t('recurring.edit') })}
          />
        )
      }
      footer={<Button label={t('common:save')} onPress={submitForm} isPending={isPending} />}
    >
      <AmountField control={control} name="amount" label={t('common:amount')} currency={currency} />
      <CurrencyField control={control} name="currency" label={t('common:currency')} />
      <CategoryField control={control} name="categoryId" label={t('categories.label')} />
      <ChipField
        control={control}
        name="period"
        label={t('recurring.period')}
        options={recurrencePeriodSchema.options.map((value) => ({ value, label: t(`recurring.periods.${value}`) }))}
      />
      <DateField control={control} name="nextDate" label={t('recurring.nextDate')} hint={t('recurring.nextDateHint')} />
      <MoneyAccountField
        control={control}
        name="accountId"
        label={t('account.expense')}
        hint={paysCash ? t('recurring.cashHint') : undefined}
        includesOtherDevices
      />
      <VatField control={control} />
      <CollapsibleFields isInitiallyExpanded={!!template}>
        <TextField control={control} name="note" label={t('description')} />
        <DateField control={control} name="endDate" label={t('recurring.endDate')} hint={t('recurring.endDateHint')} />
      </CollapsibleFields>
    </Screen>
  );
}
