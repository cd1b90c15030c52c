import { isOpeningCash, listFloatReasons, previewCashDifference, toMajorUnits } from '@retail/core/domain';
import { openShift, type CashRegisterState, type OpenShiftInput } from '@retail/core/services/shifts';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Badge';
import { Button } from '../../components/Button';
import { CardList } from '../../components/Card';
import { AmountField } from '../../components/form/AmountField';
import { ChipField } from '../../components/form/ChoiceFields';
import { useCommandForm } from '../../components/form/useCommandForm';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/format/useFormat';
import { useDialogs } from '../../hooks/useDialogs';
import { useNewId } from '../../hooks/useNewId';
import { useSessionState } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/screenDefinition';
import { useCurrencyLabel } from './useCurrencyLabel';

type FloatState = Omit<CashRegisterState, 'openShift'>;

function FloatFields({
  control,
  index,
  balances,
  isFirstFloat,
}: FloatState & { control: Control<OpenShiftInput>; index: number }): ReactElement {
  const { t } = useTranslation('shifts');
  const { formatAmount, formatMoney, getCurrency } = useFormat();
  const getLabel = useCurrencyLabel();
  const { currency, counted, reason } = useWatch({ control, name: `counts.${index}` });
  const balance = balances.find((candidate) => candidate.currency === currency)?.amount ?? 0;
  const difference = previewCashDifference(counted, balance, getCurrency(currency)) ?? 0;
  const needsReason = difference !== 0 && !isOpeningCash(difference, isFirstFloat);
  const reasons = listFloatReasons(difference);
  const hasOtherRegisters = useSessionState().moneyAccounts.filter(({ type }) => type === 'cashRegister').length > 1;

  return (
    <>
      {balance < 0 && (
        <Banner
          tone="warning"
          message={t(isFirstFloat ? 'paidBeforeFirstFloat' : 'negativeBalance', {
            amount: formatMoney(Math.abs(balance), currency),
          })}
        />
      )}
      <AmountField
        control={control}
        name={`counts.${index}.counted`}
        label={getLabel(t('float'), currency)}
        currency={currency}
      />
      {(balance !== 0 || difference !== 0) && (
        <CardList>
          <ListRow title={t('bookBalance')} value={formatAmount(balance, currency)} />
          {difference !== 0 && !needsReason && (
            <ListRow
              title={t('openingCash')}
              subtitle={t('openingCashHint')}
              value={formatAmount(difference, currency)}
            />
          )}
          {needsReason && (
            <ListRow
              title={t('difference')}
              boldTitle
              value={formatAmount(difference, currency)}
              valueColor="warning"
            />
          )}
        </CardList>
      )}
      {difference > 0 && isFirstFloat && hasOtherRegisters && (
        <Banner tone="warning" message={t('cashFromAnotherRegister')} />
      )}
      {needsReason && (
        <ChipField
          control={control}
          name={`counts.${index}.reason`}
          label={t('reason')}
          hint={t(`reasonHints.${reasons.find((candidate) => candidate === reason) ?? 'none'}`)}
          options={reasons.map((value) => ({ value, label: t(`reasons.${value}`) }))}
        />
      )}
    </>
  );
}

export function OpenShiftForm({ actions, ...state }: FloatState & { actions: ReactNode }): ReactElement {
  const { t } = useTranslation('shifts');
  const { getCurrency } = useFormat();
  const { showToast } = useDialogs();
  const navigation = useAppNavigation();
  const [counts] = useState(() =>
    state.balances.map(({ currency, amount }) => ({
      currency,
      // A negative book balance is not a possible count, so the field starts blank.
      counted: amount < 0 ? '' : toMajorUnits(amount, getCurrency(currency)),
      reason: null,
    })),
  );
  const { control, submitForm, isPending } = useCommandForm(openShift, {
    defaultValues: { id: useNewId(), counts },
    onSuccess() {
      showToast(t('opened'));
      navigation.goBack();
    },
  });

  return (
    <Screen
      title={t('title')}
      actions={actions}
      footer={<Button label={t('open')} onPress={submitForm} isPending={isPending} />}
    >
      <Text color="secondaryText">{t(state.isFirstFloat ? 'firstFloatMessage' : 'floatMessage')}</Text>
      {counts.map(({ currency }, index) => (
        <FloatFields key={currency} {...state} control={control} index={index} />
      ))}
    </Screen>
  );
}
