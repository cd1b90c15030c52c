import { listRateChanges } from '@retail/core/services/currencies';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/States';
import { PagedList } from '../../components/VirtualList';
import { useFormat } from '../../hooks/format/useFormat';
import { useRateFormat } from '../../hooks/format/useRateFormat';
import { usePagedQuery } from '../../hooks/useServiceQuery';
import type { ScreenProps } from '../../navigation/screenDefinition';

export function RateHistoryScreen({ route }: ScreenProps<'RateHistory'>): ReactElement {
  const { t } = useTranslation('currencies');
  const { formatInstant } = useFormat();
  const formatRate = useRateFormat();
  return (
    <Screen title={t('rate.history')} scrolls={false}>
      <PagedList
        query={usePagedQuery(listRateChanges, { currency: route.params.code })}
        getKey={({ id }) => id}
        renderRow={({ currency, exchangeRate, changedAt, userName }) => (
          <ListRow
            title={formatRate(currency, exchangeRate)}
            boldTitle
            subtitle={`${formatInstant(changedAt)} · ${userName}`}
          />
        )}
        emptyState={<EmptyState icon="history" title={t('rate.noHistory')} />}
      />
    </Screen>
  );
}
