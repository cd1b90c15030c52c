import { normalizeSearchText } from '@retail/common/text';
import { getOldestBucket, type MoneyDirection } from '@retail/core/domain/debts';
import { listDebts, type DebtList as Debts, type PartyAging } from '@retail/core/services/debts';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Figure } from '../../components/Figure';
import { Column } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { QueryView } from '../../components/QueryView';
import { SearchInput } from '../../components/SearchInput';
import { EmptyState } from '../../components/States';
import { Text } from '../../components/Text';
import { VirtualList } from '../../components/VirtualList';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { useFormat } from '../../i18n/useFormat';

const BUCKET_TONES = {
  notDue: 'primary',
  days0To30: 'warning',
  days31To60: 'warning',
  days61To90: 'error',
  over90Days: 'error',
} as const;

function DebtTotals({ label, totals }: { label: string; totals: Debts['totals'] }): ReactElement {
  const { t } = useTranslation('debts');
  const { formatAmount, formatMoney, getCurrencySymbol } = useFormat();
  return (
    <Card>
      {totals.map(({ currency, balance, overdue }, index) => (
        <Column key={currency}>
          <Figure
            label={index === 0 ? label : undefined}
            value={formatAmount(Math.abs(balance), currency)}
            unit={getCurrencySymbol(currency)}
            variant={totals.length === 1 ? 'display' : 'headline'}
          />
          {overdue !== 0 && (
            <Text variant="caption" color="warning">
              {t('overdue', { amount: formatMoney(Math.abs(overdue), currency) })}
            </Text>
          )}
        </Column>
      ))}
    </Card>
  );
}

function DebtRow({ aging, onPress }: { aging: PartyAging; onPress: () => void }): ReactElement {
  const { t } = useTranslation('debts');
  const { formatAmount, formatMoney } = useFormat();
  const { balance, overdue, currency } = aging;
  const bucket = getOldestBucket(aging);
  const isPartlyOverdue = overdue !== 0 && overdue !== balance;
  return (
    <ListRow
      title={aging.partyName}
      boldTitle
      value={formatMoney(Math.abs(balance), currency)}
      valueCaption={isPartlyOverdue ? t('overdue', { amount: formatAmount(Math.abs(overdue), currency) }) : undefined}
      onPress={onPress}
    >
      {(overdue !== 0 || bucket === 'notDue') && (
        <Badge label={t(`aging.buckets.${bucket}`)} tone={BUCKET_TONES[bucket]} />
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

/** The searchable debtors or creditors, overdue first. */
export function DebtList({ direction, onSelect, showsTotals, emptyAction }: DebtListProps): ReactElement {
  const { t } = useTranslation(['debts', 'parties', 'common']);
  const [searchText, setSearchText] = useState('');
  const query = useServiceQuery(listDebts, { direction });
  const searchWords = normalizeSearchText(searchText).split(' ');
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
      <QueryView query={query}>
        {({ rows, totals }) => (
          <VirtualList
            rows={rows.filter((row) => searchWords.every((word) => row.searchText.includes(word)))}
            header={
              showsTotals &&
              searchText === '' &&
              rows.length > 0 && <DebtTotals label={t(`totals.${direction}`)} totals={totals} />
            }
            getKey={({ partyId, currency }) => `${partyId} ${currency}`}
            renderRow={(aging) => <DebtRow aging={aging} onPress={() => onSelect(aging.partyId, aging.currency)} />}
            emptyState={emptyState}
          />
        )}
      </QueryView>
    </>
  );
}
