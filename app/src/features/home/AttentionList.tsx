import { getStockAlertCounts } from '@retail/core/services/stock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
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

export function AttentionList(): ReactElement {
  const { t } = useTranslation('home');
  const navigation = useAppNavigation();
  const stockAlertQuery = useServiceQuery(getStockAlertCounts, undefined);
  const taskRows = useTaskRows();
  return (
    <Section title={t('attention.title')}>
      <QueryView query={stockAlertQuery}>
        {(counts) => (
          <CardList>
            {STOCK_ALERTS.map(({ list, icon, color }) => (
              <ListRow
                key={list}
                title={t(`attention.${list}`)}
                icon={icon}
                iconColor={counts[list] > 0 ? color : 'secondaryText'}
                value={String(counts[list])}
                showsChevron
                onPress={() => navigation.navigate('StockAlerts', { list })}
              />
            ))}
            {taskRows.map((row) => (
              <ListRow key={row.title} showsChevron {...row} />
            ))}
          </CardList>
        )}
      </QueryView>
    </Section>
  );
}
