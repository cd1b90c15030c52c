import { previewCashDifference } from '@retail/core/domain';
import {
  closeShift,
  getExpectedCash,
  recordBlindCount,
  type CloseShiftInput,
  type ExpectedCash,
} from '@retail/core/services/shifts';
import { useState, type ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button } from '../../components/Button';
import { CardList } from '../../components/Card';
import { AmountField } from '../../components/form/AmountField';
import { TextField } from '../../components/form/TextField';
import { useCommandForm } from '../../components/form/useCommandForm';
import { ListRow } from '../../components/ListRow';
import { QueryScreen } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/format/useFormat';
import { useDialogs } from '../../hooks/useDialogs';
import { useNewId } from '../../hooks/useNewId';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { useAppNavigation, type ScreenProps } from '../../navigation/screenDefinition';
import { usePostingPrint } from '../printing';
import { CashDifferenceRow } from './CashDifferenceRow';
import { useCountResults } from './useCountResults';
import { useCurrencyLabel } from './useCurrencyLabel';

interface CountFieldsProps extends Pick<ExpectedCash, 'balances'> {
  control: Control<CloseShiftInput>;
  index: number;
}

function CountFields({ control, index, balances }: CountFieldsProps): ReactElement {
  const { t } = useTranslation('shifts');
  const { formatAmount, getCurrency } = useFormat();
  const getLabel = useCurrencyLabel();
  const { currency, counted } = useWatch({ control, name: `counts.${index}` });
  const expected = balances?.find((balance) => balance.currency === currency)?.amount ?? 0;
  const difference = previewCashDifference(counted, expected, getCurrency(currency));
  return (
    <>
      <AmountField
        control={control}
        name={`counts.${index}.counted`}
        label={getLabel(t('counted'), currency)}
        currency={currency}
      />
      {balances && (
        <CardList>
          <ListRow title={getLabel(t('expected'), currency)} value={formatAmount(expected, currency)} />
          {difference !== null && <CashDifferenceRow difference={difference} currency={currency} />}
        </CardList>
      )}
    </>
  );
}

function CloseShiftForm(props: ExpectedCash & { shiftId: string }): ReactElement {
  const { shiftId, number, userName, currencies, balances, canViewReport } = props;
  const { t } = useTranslation(['shifts', 'common']);
  const { showToast } = useDialogs();
  const navigation = useAppNavigation();
  const printPostedDocument = usePostingPrint();
  const listResults = useCountResults();
  const [counts] = useState(() =>
    currencies.map((currency, index) => ({ currency, counted: balances?.[index]?.amount === 0 ? '0' : '' })),
  );
  // `balances` are withheld from a user who must count before seeing the expected cash.
  const isBlindCount = !balances;
  const { control, submitForm, isPending } = useCommandForm(isBlindCount ? recordBlindCount : closeShift, {
    defaultValues: { id: useNewId(), shiftId, counts, note: '' },
    onSuccess(closingCounts) {
      if (isBlindCount) return Keyboard.dismiss();
      const labels = listResults(closingCounts).map(({ label }) => label);
      showToast(t('closed', { result: labels.join(' · ') }));
      if (!canViewReport) return navigation.goBack();
      navigation.popTo('ShiftReport', { shiftId, isJustClosed: true });
      printPostedDocument({ type: 'shiftReport', id: shiftId });
    },
  });

  return (
    <Screen
      title={t('close')}
      footer={
        <Button label={t(isBlindCount ? 'blindCount.submit' : 'close')} onPress={submitForm} isPending={isPending} />
      }
    >
      <Text bold>{`${t('shiftName', { number })} · ${userName}`}</Text>
      <Text color="secondaryText">{t(isBlindCount ? 'blindCount.message' : 'closeMessage')}</Text>
      {counts.map(({ currency }, index) => (
        <CountFields key={currency} control={control} index={index} balances={balances} />
      ))}
      {!isBlindCount && <TextField control={control} name="note" label={t('common:note')} />}
    </Screen>
  );
}

export function CloseShiftScreen({ route }: ScreenProps<'CloseShift'>): ReactElement {
  const { t } = useTranslation('shifts');
  const { shiftId } = route.params;
  return (
    <QueryScreen title={t('close')} query={useServiceQuery(getExpectedCash, shiftId)}>
      {(expectedCash) => <CloseShiftForm {...expectedCash} shiftId={shiftId} />}
    </QueryScreen>
  );
}
