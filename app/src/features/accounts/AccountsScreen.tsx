import { moneyAccountTypeSchema, type MoneyAccountType } from '@retail/core/domain';
import { listAccountBalances, type AccountBalances } from '@retail/core/services/accounts';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { CardList } from '../../components/Card';
import { NewBankSheet } from '../../components/form/MoneyAccountField';
import { ListRow } from '../../components/ListRow';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/format/useFormat';
import { useRateFormat } from '../../hooks/format/useRateFormat';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { usePermission, useSessionState } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/screenDefinition';
import type { IconName } from '../../theme/tokens';
import { useForeignCurrencies } from '../currencies';
import { OutdatedRevaluations } from './OutdatedRevaluations';

const ACCOUNT_ICONS: Record<MoneyAccountType, IconName> = {
  cashRegister: 'cash-register',
  bank: 'bank-outline',
  ownerBox: 'safe-square-outline',
};

function AccountRow({ account, balances }: AccountBalances): ReactElement {
  const { t } = useTranslation('accounts');
  const navigation = useAppNavigation();
  const { device } = useSessionState();
  const { formatMoney, getAccountName } = useFormat();
  return (
    <ListRow
      icon={ACCOUNT_ICONS[account.type]}
      title={getAccountName(account)}
      boldTitle
      subtitle={account.id === device.cashRegisterId ? t('thisDevice') : undefined}
      value={
        <>
          {balances.map(({ currency, amount }) => (
            <Text key={currency} bold align="end" color={amount < 0 ? 'error' : 'text'}>
              {formatMoney(amount, currency)}
            </Text>
          ))}
        </>
      }
      onPress={() => navigation.navigate('AccountBook', { accountId: account.id })}
    >
      {account.isDeleted && <Badge tone="warning" label={t('removed')} />}
    </ListRow>
  );
}

/** Repeats the rates of the Currencies screen, because they can change every day. */
function ExchangeRateSection(): ReactElement | null {
  const { t } = useTranslation('currencies');
  const navigation = useAppNavigation();
  const formatRate = useRateFormat();
  const currencies = useForeignCurrencies();
  if (!usePermission('currencies.manage') || currencies.length === 0) return null;
  return (
    <Section title={t('rate.title')}>
      <CardList>
        {currencies.map(({ id, exchangeRate }) => (
          <ListRow
            key={id}
            icon="currency-usd"
            title={formatRate(id, exchangeRate)}
            showsChevron
            onPress={() => navigation.navigate('Currency', { code: id })}
          />
        ))}
      </CardList>
    </Section>
  );
}

function PeriodEndSection(): ReactElement {
  const { t } = useTranslation('accounts');
  const navigation = useAppNavigation();
  const [foreignCurrency] = useForeignCurrencies();
  return (
    <Section title={t('sections.periodEnd')}>
      <CardList>
        <ListRow
          icon="percent-outline"
          title={t('vat.title')}
          subtitle={t('vat.subtitle')}
          showsChevron
          onPress={() => navigation.navigate('VatSettlement')}
        />
        {foreignCurrency && (
          <ListRow
            icon="scale-balance"
            title={t('revaluation.title')}
            subtitle={t('revaluation.subtitle')}
            showsChevron
            onPress={() => navigation.navigate('Revaluation', { currency: foreignCurrency.id })}
          />
        )}
      </CardList>
    </Section>
  );
}

export function AccountsScreen(): ReactElement {
  const { t } = useTranslation('accounts');
  const navigation = useAppNavigation();
  const [isAddingBank, setIsAddingBank] = useState(false);

  function renderSection(type: MoneyAccountType, allRows: AccountBalances[]): ReactNode {
    const rows = allRows.filter(({ account }) => account.type === type);
    if (rows.length === 0 && type !== 'bank') return null;
    return (
      <Section key={type} title={t(`sections.${type}`)}>
        <CardList>
          {rows.map((row) => (
            <AccountRow key={row.account.id} {...row} />
          ))}
          {type === 'bank' && <ListRow icon="plus" title={t('bank.new')} onPress={() => setIsAddingBank(true)} />}
        </CardList>
      </Section>
    );
  }

  return (
    <Screen
      title={t('title')}
      footer={
        <Button
          icon="swap-horizontal"
          label={t('transfer.title')}
          onPress={() => navigation.navigate('MoneyTransfer')}
        />
      }
    >
      <QueryView query={useServiceQuery(listAccountBalances, undefined)}>
        {(rows) => (
          <>
            <OutdatedRevaluations />
            {moneyAccountTypeSchema.options.map((type) => renderSection(type, rows))}
            <ExchangeRateSection />
            <PeriodEndSection />
          </>
        )}
      </QueryView>
      {isAddingBank && (
        <NewBankSheet
          onCreated={({ id }) => navigation.navigate('AccountBook', { accountId: id })}
          onDismiss={() => setIsAddingBank(false)}
        />
      )}
    </Screen>
  );
}
