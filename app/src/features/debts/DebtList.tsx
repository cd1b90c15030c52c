import { getToday } from '@retail/core/domain';
import { buildAgingCalendar, getAgingBucket, type MoneyDirection } from '@retail/core/domain/debts';
import { getDebtTotals, listDebts, type DebtRow } from '@retail/core/services/debts';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Figure } from '../../components/Figure';
import { Column } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { SearchInput } from '../../components/SearchInput';
import { EmptyState } from '../../components/States';
import { Text } from '../../components/Text';
import { PagedList } from '../../components/VirtualList';
import { useFormat } from '../../hooks/format/useFormat';
import { usePlatform } from '../../hooks/usePlatform';
import { usePagedQuery, useServiceQuery } from '../../hooks/useServiceQuery';

const BUCKET_TONES = {
  notDue: 'primary',
  days0To30: 'warning',
  days31To60: 'warning',
  days61To90: 'error',
  over90Days: 'error',
} as const;

function DebtTotals({ direction }: { direction: MoneyDirection }): ReactElement | null {
  const { t } = useTranslation('debts');
  const { formatAmount, formatMoney, getCurrencySymbol } = useFormat();
  const { data: totals = [] } = useServiceQuery(getDebtTotals, direction);
  if (totals.length === 0) return null;
  return (
    <Card>
      {totals.map(({ currency, amount, overdue }, index) => (
        <Column key={currency}>
          <Figure
            label={index === 0 ? t(`totals.${direction}`) : undefined}
            value={formatAmount(amount, currency)}
            unit={getCurrencySymbol(currency)}
            variant={totals.length === 1 ? 'display' : 'headline'}
          />
          {overdue !== 0 && (
            <Text variant="caption" color="warning">
              {t('overdue', { amount: formatMoney(overdue, currency) })}
            </Text>
          )}
        </Column>
      ))}
    </Card>
  );
}

function DebtListRow({ debt, onPress }: { debt: DebtRow; onPress: () => void }): ReactElement {
  const { t } = useTranslation('debts');
  const { formatAmount, formatMoney } = useFormat();
  const calendar = buildAgingCalendar(getToday(usePlatform().clock));
  const { amount, overdue, undatedAmount, currency, dueDate } = debt;
  const bucket = getAgingBucket(dueDate, calendar);
  const isPartlyOverdue = overdue !== 0 && overdue !== amount;
  return (
    <ListRow
      title={debt.partyName}
      boldTitle
      value={formatMoney(amount, currency)}
      valueCaption={isPartlyOverdue ? t('overdue', { amount: formatAmount(overdue, currency) }) : undefined}
      onPress={onPress}
    >
      {(overdue !== 0 || undatedAmount !== 0 || bucket === 'notDue') && (
        <Badge label={t(`aging.buckets.${bucket}`)} tone={overdue === 0 ? 'primary' : BUCKET_TONES[bucket]} />
      )}
    </ListRow>
  );
}

interface DebtListProps {
  direction: MoneyDirection;
  onSelect: (partyId: string, currency: string) => void;
  showsTotals?: boolean;
  /** A button for the empty list. */
  emptyAction?: ReactNode;
}

/** The searchable debtors or creditors, oldest debt first. */
export function DebtList({ direction, onSelect, showsTotals, emptyAction }: DebtListProps): ReactElement {
  const { t } = useTranslation(['debts', 'parties', 'common']);
  const [searchText, setSearchText] = useState('');
  const emptyState = searchText ? (
    <EmptyState icon="magnify" title={t('common:noResults')} />
  ) : (
    <EmptyState icon="notebook-check-outline" title={t(`emptyTitles.${direction}`)} message={t('emptyMessage')}>
      {emptyAction}
    </EmptyState>
  );
  return (
    <>
      <SearchInput placeholder={t('parties:searchPlaceholder')} value={searchText} onChangeText={setSearchText} />
      <PagedList
        query={usePagedQuery(listDebts, { direction, searchText })}
        header={showsTotals && searchText === '' && <DebtTotals direction={direction} />}
        getKey={({ partyId, currency }) => `${partyId} ${currency}`}
        renderRow={(debt) => <DebtListRow debt={debt} onPress={() => onSelect(debt.partyId, debt.currency)} />}
        emptyState={emptyState}
      />
    </>
  );
}
