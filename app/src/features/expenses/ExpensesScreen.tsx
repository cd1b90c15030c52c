import type { ExpenseEntryType } from '@retail/core/domain/expenses';
import { getExpenseTotals, listExpenseEntries } from '@retail/core/services/expenses';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionMenu } from '../../components/ActionMenu';
import { Button } from '../../components/Button';
import { CardList } from '../../components/Card';
import { ChipGroup } from '../../components/Chip';
import { Column } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { PeriodPicker } from '../../components/PeriodPicker';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { SearchInput } from '../../components/SearchInput';
import { EmptyState } from '../../components/States';
import { PagedList } from '../../components/VirtualList';
import { useInitialRange } from '../../hooks/useInitialRange';
import { usePagedQuery, useServiceQuery } from '../../hooks/useServiceQuery';
import { usePermission } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/screenDefinition';
import { DocumentRow } from '../documents';
import { ExpenseSummary } from './ExpenseSummary';
import { useDueRecurringCount } from './recurring/useDueRecurringCount';

export function ExpensesScreen({ navigation }: ScreenProps<'Expenses'>): ReactElement {
  const { t } = useTranslation(['expenses', 'common']);
  const [{ type, categoryId }, setFilter] = useState<{ type: ExpenseEntryType; categoryId?: string }>({
    type: 'expense',
  });
  const [range, setRange] = useState(useInitialRange('thisMonth'));
  const [searchText, setSearchText] = useState('');
  const totalsQuery = useServiceQuery(getExpenseTotals, { type, range }, { keepsPreviousData: true });
  const canViewReports = usePermission('reports.view');
  const dueCount = useDueRecurringCount();

  const header = (
    <Column gap="sm">
      <PeriodPicker value={range} onChange={setRange} />
      {dueCount > 0 && (
        <CardList>
          <ListRow
            icon="calendar-alert"
            iconColor="warning"
            title={t('recurring.dueTitle')}
            value={String(dueCount)}
            showsChevron
            onPress={() => navigation.navigate('RecurringExpenses')}
          />
        </CardList>
      )}
      {(searchText === '' || categoryId !== undefined) && (
        <QueryView query={totalsQuery}>
          {(totals) => (
            <ExpenseSummary
              type={type}
              totals={totals}
              categoryId={categoryId}
              onCategoryChange={(selectedId) => setFilter({ type, categoryId: selectedId })}
            />
          )}
        </QueryView>
      )}
    </Column>
  );

  return (
    <Screen
      title={t('title')}
      scrolls={false}
      actions={
        <ActionMenu
          actions={[
            {
              label: t('recurring.title'),
              icon: 'calendar-sync-outline',
              onPress: () => navigation.navigate('RecurringExpenses'),
            },
            {
              label: t('categories.title'),
              icon: 'shape-outline',
              onPress: () => navigation.navigate('ExpenseCategories'),
            },
            canViewReports && {
              label: t('report'),
              icon: 'chart-box-outline',
              onPress: () => navigation.navigate('Report', { name: 'expenses', range }),
            },
          ]}
        />
      }
      footer={
        <Button icon="plus" label={t(`add.${type}`)} onPress={() => navigation.navigate('ExpenseForm', { type })} />
      }
    >
      <Column gap="xs">
        <ChipGroup
          options={[
            { value: 'expense', label: t('tabs.expense') },
            { value: 'otherIncome', label: t('tabs.otherIncome') },
          ]}
          value={type}
          onChange={(selectedType) => setFilter({ type: selectedType })}
        />
        <SearchInput placeholder={t('searchPlaceholder')} value={searchText} onChangeText={setSearchText} />
      </Column>
      <PagedList
        query={usePagedQuery(listExpenseEntries, { type, range, categoryId, searchText })}
        header={header}
        getKey={(row) => row.id}
        renderRow={(row) => <DocumentRow row={row} />}
        emptyState={
          searchText === '' ? (
            <EmptyState icon="notebook-outline" title={t(`emptyTitle.${type}`)} message={t(`emptyMessage.${type}`)} />
          ) : (
            <EmptyState icon="magnify" title={t('common:noResults')} />
          )
        }
      />
    </Screen>
  );
}
