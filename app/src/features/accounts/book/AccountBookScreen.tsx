import { getAccountBalances, listBookEntries, type AccountBalances } from '@retail/core/services/accounts';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ChipGroup } from '../../../components/Chip';
import { Figure } from '../../../components/Figure';
import { Column } from '../../../components/Layout';
import { PeriodPicker } from '../../../components/PeriodPicker';
import { QueryScreen } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { SearchInput } from '../../../components/SearchInput';
import { EmptyState } from '../../../components/States';
import { useCurrencyOptions } from '../../../components/useOptions';
import { PagedList } from '../../../components/VirtualList';
import { useFormat } from '../../../hooks/format/useFormat';
import { useInitialRange } from '../../../hooks/useInitialRange';
import { usePagedQuery, useServiceQuery } from '../../../hooks/useServiceQuery';
import { useSessionState } from '../../../hooks/useSession';
import { useAppNavigation, type ScreenProps } from '../../../navigation/screenDefinition';
import { AccountFooter, AccountMenu } from './AccountActions';
import { EntryRow } from './EntryRow';

function AccountBook({ account, balances }: AccountBalances): ReactElement {
  const { t } = useTranslation(['accounts', 'common']);
  const navigation = useAppNavigation();
  const { device } = useSessionState();
  const { formatAmount, getAccountName, getCurrencySymbol } = useFormat();
  const [currency, setCurrency] = useState(account.defaultCurrency);
  const [range, setRange] = useState(useInitialRange('thisMonth'));
  const [searchText, setSearchText] = useState('');
  const book = { accountId: account.id, currency };
  const amount = balances.find((balance) => balance.currency === currency)?.amount ?? 0;
  const currencyOptions = useCurrencyOptions();

  return (
    <Screen
      title={getAccountName(account)}
      scrolls={false}
      actions={!account.isDeleted && <AccountMenu account={account} currency={currency} range={range} />}
      footer={<AccountFooter account={account} currency={currency} />}
    >
      <SearchInput placeholder={t('searchPlaceholder')} value={searchText} onChangeText={setSearchText} />
      <PagedList
        query={usePagedQuery(listBookEntries, { ...book, range, searchText })}
        header={
          <Column gap="sm">
            {currencyOptions.length > 1 && (
              <ChipGroup options={currencyOptions} value={currency} onChange={setCurrency} />
            )}
            <Card>
              <Figure
                label={t('common:balance')}
                value={formatAmount(amount, currency)}
                unit={getCurrencySymbol(currency)}
                color={amount < 0 ? 'error' : 'text'}
              />
            </Card>
            <PeriodPicker value={range} onChange={setRange} allowsAllDates />
          </Column>
        }
        getKey={(entry) => entry.documentId}
        renderRow={(entry) => (
          <EntryRow
            entry={entry}
            currency={currency}
            valueCaption={t('balanceAmount', { amount: formatAmount(entry.balance, currency) })}
            onPress={
              entry.isVisible ? () => navigation.push('DocumentDetail', { documentId: entry.documentId }) : undefined
            }
          />
        )}
        emptyState={
          searchText ? (
            <EmptyState icon="magnify" title={t('common:noResults')} />
          ) : (
            <EmptyState icon="book-open-outline" title={t('book.emptyTitle')} message={t('book.emptyMessage')}>
              {(account.type === 'bank' || account.id === device.cashRegisterId) && amount === 0 && (
                <Button
                  variant="tonal"
                  label={t('opening.title')}
                  onPress={() => navigation.navigate('AccountOpening', book)}
                />
              )}
            </EmptyState>
          )
        }
      />
    </Screen>
  );
}

export function AccountBookScreen({ route }: ScreenProps<'AccountBook'>): ReactElement {
  return (
    <QueryScreen title="" query={useServiceQuery(getAccountBalances, route.params.accountId)}>
      {(data) => <AccountBook {...data} />}
    </QueryScreen>
  );
}
