import type { BranchSelection } from '@retail/core/domain';
import { getStockAlertCounts } from '@retail/core/services/stock';
import { sortBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../components/Card';
import { ListRow, type ListRowProps } from '../../components/ListRow';
import { QueryView } from '../../components/QueryView';
import { Section } from '../../components/Section';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { useAppNavigation } from '../../navigation/screenDefinition';
import { useTaskRows } from './useTaskRows';

const STOCK_ALERTS = [
  { list: 'shortages', icon: 'package-variant', color: 'error' },
  { list: 'nearExpiry', icon: 'calendar-alert-outline', color: 'warning' },
  { list: 'expired', icon: 'calendar-remove-outline', color: 'error' },
] as const;

export function AttentionList({ branchId }: BranchSelection): ReactElement {
  const { t } = useTranslation('home');
  const navigation = useAppNavigation();
  const stockAlertQuery = useServiceQuery(getStockAlertCounts, { branchId }, { keepsPreviousData: true });
  const taskRows = useTaskRows();

  /** Rows with a count of 0 come last. */
  function listRows(counts: Record<(typeof STOCK_ALERTS)[number]['list'], number>): ListRowProps[] {
    const stockRows = STOCK_ALERTS.map(({ list, icon, color }): ListRowProps => ({
      title: t(`attention.${list}`),
      icon,
      iconColor: counts[list] > 0 ? color : 'secondaryText',
      value: String(counts[list]),
      onPress: () => navigation.navigate('StockAlerts', { list, branchId }),
    }));
    return sortBy([...stockRows, ...taskRows], [({ value }) => value === '0']);
  }

  return (
    <Section title={t('attention.title')}>
      <QueryView query={stockAlertQuery}>
        {(counts) => (
          <CardList>
            {listRows(counts).map((row) => (
              <ListRow key={row.title} showsChevron {...row} />
            ))}
          </CardList>
        )}
      </QueryView>
    </Section>
  );
}
