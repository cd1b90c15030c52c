import { type RecurringExpense } from '@retail/core/domain';
import {
  listExpenseCategories,
  listRecurringExpenses,
  POSTABLE_STATUSES,
  postRecurringExpense,
  type RecurringExpenseState,
} from '@retail/core/services/expenses';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ListRow } from '../../../components/ListRow';
import { Screen } from '../../../components/Screen';
import { SearchableList } from '../../../components/SearchableList';
import { EmptyState } from '../../../components/States';
import { Text } from '../../../components/Text';
import { useFormat } from '../../../hooks/format/useFormat';
import { useCommand } from '../../../hooks/useCommand';
import { useServiceQuery } from '../../../hooks/useServiceQuery';
import { useSessionState } from '../../../hooks/useSession';
import { useAppNavigation, type ScreenProps } from '../../../navigation/screenDefinition';

function TemplateRow({
  title,
  template,
  nextDate,
  nextCycleDate,
  status,
}: RecurringExpenseState & { title: string }): ReactElement {
  const { t } = useTranslation('expenses', { keyPrefix: 'recurring' });
  const navigation = useAppNavigation();
  const { formatPrice, getAccountName, getCurrencySymbol } = useFormat();
  const account = useSessionState().moneyAccounts.find(({ id }) => id === template.accountId);
  const { runCommand, isPending } = useCommand(postRecurringExpense);
  const isPostable = POSTABLE_STATUSES.includes(status);
  return (
    <>
      <ListRow
        title={title}
        boldTitle
        subtitle={account && getAccountName(account)}
        value={`${formatPrice(template.amount, template.currency)} ${getCurrencySymbol(template.currency)}`}
        valueCaption={t(`periods.${template.period}`)}
        onPress={() => navigation.navigate('RecurringExpenseForm', { ...template, nextDate: nextCycleDate })}
      >
        <Text variant="caption" color={isPostable ? 'warning' : 'secondaryText'}>
          {t(`statuses.${status}`, { date: nextDate })}
        </Text>
      </ListRow>
      {isPostable && (
        <Button
          variant="text"
          label={t('postNow')}
          onPress={() => runCommand({ id: template.id })}
          isPending={isPending}
        />
      )}
    </>
  );
}

export function RecurringExpensesScreen({ navigation }: ScreenProps<'RecurringExpenses'>): ReactElement {
  const { t } = useTranslation('expenses', { keyPrefix: 'recurring' });
  const { data: categories } = useServiceQuery(listExpenseCategories, undefined);

  function getTitle({ categoryId, note }: RecurringExpense): string {
    return compact([categories?.find(({ id }) => id === categoryId)?.name, note]).join(' · ') || t('edit');
  }

  return (
    <Screen
      title={t('title')}
      scrolls={false}
      footer={<Button icon="plus" label={t('new')} onPress={() => navigation.navigate('RecurringExpenseForm')} />}
    >
      <SearchableList
        query={useServiceQuery(listRecurringExpenses, undefined)}
        getKey={({ template }) => template.id}
        getSearchText={({ template }) => getTitle(template)}
        renderRow={(state) => <TemplateRow {...state} title={getTitle(state.template)} />}
        emptyState={<EmptyState icon="calendar-sync-outline" title={t('emptyTitle')} message={t('emptyMessage')} />}
      />
    </Screen>
  );
}
