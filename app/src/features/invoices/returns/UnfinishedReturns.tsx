import { listUnfinishedReturns } from '@retail/core/services/invoices';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { useServiceQuery } from '../../../hooks/useServiceQuery';
import { useAppNavigation } from '../../../navigation/screenDefinition';

/** The autosaved returns, each of which opens its form. Renders nothing if there are none. */
export function UnfinishedReturns(): ReactElement | null {
  const { t } = useTranslation('invoices', { keyPrefix: 'returns' });
  const navigation = useAppNavigation();
  const { data: unfinishedReturns = [] } = useServiceQuery(listUnfinishedReturns, undefined);
  if (unfinishedReturns.length === 0) return null;
  return (
    <CardList>
      {unfinishedReturns.map(({ type, sourceId, sourceNumber }) => (
        <ListRow
          key={sourceId ?? type}
          icon="file-edit-outline"
          iconColor="warning"
          title={t('unfinished')}
          subtitle={sourceNumber ? t('sourceNumber', { number: sourceNumber }) : t(`withoutInvoice.${type}`)}
          showsChevron
          onPress={() =>
            sourceId
              ? navigation.navigate('InvoiceReturn', { invoiceId: sourceId })
              : navigation.navigate('UnlinkedReturn', { type })
          }
        />
      ))}
    </CardList>
  );
}
