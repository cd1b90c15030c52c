import { ALL_DATES, parseDateText, toMajorUnits } from '@retail/core/domain';
import { getVatPosition, postVatSettlement, type VatPosition } from '@retail/core/services/accounts';
import { useEffect, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../../components/Card';
import { AmountField } from '../../../components/form/AmountField';
import { BusinessDateField } from '../../../components/form/BusinessDateField';
import { DateField } from '../../../components/form/DateField';
import { MoneyAccountField } from '../../../components/form/MoneyAccountField';
import { ListRow } from '../../../components/ListRow';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { useFormat } from '../../../hooks/format/useFormat';
import { useBankAccounts } from '../../../hooks/useBankAccounts';
import { useCorrectionQuery } from '../../../hooks/useCorrectionQuery';
import { usePresetRanges } from '../../../hooks/usePresetRanges';
import { useServiceQuery } from '../../../hooks/useServiceQuery';
import { useSessionState } from '../../../hooks/useSession';
import { useAppNavigation, type ScreenProps } from '../../../navigation/screenDefinition';
import { usePostingForm } from '../../documents';

function VatBreakdown({ position, periodEnd }: { position: VatPosition; periodEnd: string }): ReactElement {
  const { t } = useTranslation('accounts', { keyPrefix: 'vat' });
  const navigation = useAppNavigation();
  const { formatAmount } = useFormat();
  const range = { from: ALL_DATES.from, to: periodEnd };
  const { openingVat, settledVat, vatDue } = position;

  function openOpeningVat(): void {
    if (openingVat === 0) navigation.navigate('OpeningVat');
    else navigation.push('DocumentList', { title: t('opening'), types: ['openingVat'] });
  }

  return (
    <Section title={t('breakdown')}>
      <CardList>
        <ListRow title={t('opening')} value={formatAmount(openingVat)} showsChevron onPress={openOpeningVat} />
        {(['outputVat', 'inputVat'] as const).map((account) => (
          <ListRow
            key={account}
            title={t(account)}
            value={formatAmount(account === 'inputVat' ? -position.inputVat : position.outputVat)}
            showsChevron
            onPress={() => navigation.push('DocumentList', { title: t(account), account, subledgerId: '', range })}
          />
        ))}
        <ListRow
          title={t('settled')}
          value={formatAmount(-settledVat)}
          showsChevron
          onPress={() => navigation.push('DocumentList', { title: t('settled'), types: ['vatSettlement'] })}
        />
        <ListRow
          title={t(vatDue < 0 ? 'directions.reclaimable' : 'directions.payable')}
          boldTitle
          value={formatAmount(Math.abs(vatDue))}
          valueColor="primary"
        />
      </CardList>
    </Section>
  );
}

export function VatSettlementScreen({ route }: ScreenProps<'VatSettlement'>): ReactElement {
  const { t } = useTranslation('accounts');
  const { device, baseCurrency } = useSessionState();
  const [firstBank] = useBankAccounts();
  const { form, control, saveButton } = usePostingForm(postVatSettlement, {
    periodEnd: usePresetRanges().lastMonth.to,
    accountId: firstBank?.id ?? device.cashRegisterId,
    amount: '',
    ...route.params,
  });
  const periodEnd = parseDateText(useWatch({ control, name: 'periodEnd' }));
  const query = useServiceQuery(useCorrectionQuery(getVatPosition), periodEnd ?? '', { enabled: periodEnd !== null });
  const vatDue = query.data?.vatDue;
  const isRefund = vatDue !== undefined && vatDue < 0;
  const isCorrection = !!route.params?.corrects;

  useEffect(() => {
    if (vatDue !== undefined && !isCorrection)
      form.resetField('amount', { defaultValue: toMajorUnits(Math.abs(vatDue), baseCurrency) });
  }, [form, vatDue, isCorrection, baseCurrency]);

  return (
    <Screen title={t('vat.title')} footer={saveButton}>
      <DateField control={control} name="periodEnd" label={t('vat.periodEnd')} />
      {periodEnd !== null && (
        <QueryView query={query}>{(position) => <VatBreakdown position={position} periodEnd={periodEnd} />}</QueryView>
      )}
      <AmountField
        control={control}
        name="amount"
        label={t(isRefund ? 'vat.amounts.reclaimable' : 'vat.amounts.payable')}
        hint={isRefund ? t('vat.carryForwardHint') : undefined}
      />
      <MoneyAccountField control={control} name="accountId" label={t('account')} />
      <BusinessDateField control={control} />
    </Screen>
  );
}
