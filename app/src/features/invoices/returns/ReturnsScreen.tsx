import { RETURN_TYPES } from '@retail/core/domain';
import { listDocuments } from '@retail/core/services/documents';
import { findInvoicesToReturn, RETURN_PERMISSIONS } from '@retail/core/services/invoices';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { EmptyState } from '../../../components/States';
import { PagedList, VirtualList } from '../../../components/VirtualList';
import { usePagedQuery, useServiceQuery } from '../../../hooks/useServiceQuery';
import { usePermission } from '../../../hooks/useSession';
import { useAppNavigation, type ScreenProps } from '../../../navigation/screenDefinition';
import { DocumentRow } from '../../documents';
import { InvoiceNumberInput } from '../InvoiceNumberInput';
import { UnfinishedReturns } from './UnfinishedReturns';

function MatchingInvoices({ numberText }: { numberText: string }): ReactElement {
  const { t } = useTranslation('invoices', { keyPrefix: 'returns' });
  const navigation = useAppNavigation();
  return (
    <QueryView query={useServiceQuery(findInvoicesToReturn, numberText, { keepsPreviousData: true })}>
      {(rows) => (
        <VirtualList
          rows={rows}
          getKey={(row) => row.id}
          renderRow={(row) => (
            <DocumentRow row={row} onPress={() => navigation.navigate('InvoiceReturn', { invoiceId: row.id })} />
          )}
          emptyState={<EmptyState icon="magnify" title={t('notFoundTitle')} message={t('notFoundMessage')} />}
        />
      )}
    </QueryView>
  );
}

function LatestReturns(): ReactElement {
  const { t } = useTranslation('invoices', { keyPrefix: 'returns' });
  const query = usePagedQuery(listDocuments, { types: RETURN_TYPES });
  return (
    <PagedList
      query={query}
      header={!!query.data?.length && <Section title={t('recent')} />}
      getKey={(row) => row.id}
      renderRow={(row) => <DocumentRow row={row} />}
      emptyState={<EmptyState icon="undo" title={t('findTitle')} message={t('findMessage')} />}
    />
  );
}

export function ReturnsScreen({ navigation }: ScreenProps<'Returns'>): ReactElement {
  const { t } = useTranslation('invoices', { keyPrefix: 'returns' });
  const canReturnSales = usePermission(RETURN_PERMISSIONS.saleReturn);
  const canReturnPurchases = usePermission(RETURN_PERMISSIONS.purchaseReturn);
  const [numberText, setNumberText] = useState('');

  return (
    <Screen
      title={t('title')}
      scrolls={false}
      footer={
        <>
          {canReturnSales && (
            <Button
              variant="tonal"
              label={t('withoutInvoice.saleReturn')}
              onPress={() => navigation.navigate('UnlinkedReturn', { type: 'saleReturn' })}
            />
          )}
          {canReturnPurchases && (
            <Button
              variant="text"
              label={t('withoutInvoice.purchaseReturn')}
              onPress={() => navigation.navigate('UnlinkedReturn', { type: 'purchaseReturn' })}
            />
          )}
        </>
      }
    >
      <InvoiceNumberInput value={numberText} onChangeText={setNumberText} />
      <UnfinishedReturns />
      {numberText.trim() === '' ? <LatestReturns /> : <MatchingInvoices numberText={numberText} />}
    </Screen>
  );
}
