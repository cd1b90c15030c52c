import type { InvoiceType } from '@retail/core/domain';
import { listInvoices, type InvoiceListRow } from '@retail/core/services/invoices';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionMenu } from '../../../components/ActionMenu';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Screen } from '../../../components/Screen';
import { EmptyState } from '../../../components/States';
import { PagedList } from '../../../components/VirtualList';
import { useFormat } from '../../../hooks/format/useFormat';
import { usePagedQuery } from '../../../hooks/useServiceQuery';
import { usePermission } from '../../../hooks/useSession';
import { useAppNavigation, type ScreenProps } from '../../../navigation/screenDefinition';
import { DocumentRow } from '../../documents';
import { InvoiceNumberInput } from '../InvoiceNumberInput';
import { InvoiceFilters, type InvoiceFilterValues } from './InvoiceFilters';

function InvoiceRow({ row }: { row: InvoiceListRow }): ReactElement {
  const { t } = useTranslation('invoices');
  const amount = useFormat().formatAmount(row.openAmount, row.currency);
  return (
    <DocumentRow row={row}>
      {row.openAmount > 0 && (
        <Badge
          tone={row.isOverdue ? 'error' : 'warning'}
          label={t(row.isOverdue ? 'overdueBadge' : 'unpaidBadge', { amount })}
        />
      )}
    </DocumentRow>
  );
}

/** The New purchase button if `type` is `purchase` or the user cannot sell, and otherwise the New sale button. */
function useCreateButton(type: InvoiceType | undefined): ReactElement | false {
  const { t } = useTranslation('invoices');
  const navigation = useAppNavigation();
  const canSell = usePermission('sales.create');
  const canPurchase = usePermission('purchases.manage');
  if (canPurchase && (type === 'purchase' || !canSell)) {
    return <Button icon="truck-outline" label={t('newPurchase')} onPress={() => navigation.navigate('Purchase')} />;
  }
  return canSell && <Button icon="cart-outline" label={t('newSale')} onPress={() => navigation.navigate('Sale')} />;
}

/** Held sales and purchase drafts are not posted, so the list does not contain them. */
function UnpostedInvoicesMenu(): ReactElement {
  const { t } = useTranslation('invoices');
  const navigation = useAppNavigation();
  const canSell = usePermission('sales.create');
  const canPurchase = usePermission('purchases.manage');
  return (
    <ActionMenu
      actions={[
        canSell && {
          label: t('heldSales'),
          icon: 'pause-circle-outline',
          onPress: () => navigation.navigate('Sale', { showsHeldSales: true }),
        },
        canPurchase && {
          label: t('purchaseDrafts'),
          icon: 'file-edit-outline',
          onPress: () => navigation.navigate('PurchaseDrafts'),
        },
      ]}
    />
  );
}

export function InvoicesScreen({ route }: ScreenProps<'Invoices'>): ReactElement {
  const { t } = useTranslation(['invoices', 'common']);
  const canViewAll = usePermission('documents.viewAll');
  const [searchText, setSearchText] = useState('');
  const [filters, setFilters] = useState<InvoiceFilterValues>(route.params ?? {});
  const hasFilters = Object.values(filters).some(Boolean);

  return (
    <Screen
      title={t('title')}
      scrolls={false}
      actions={<UnpostedInvoicesMenu />}
      footer={useCreateButton(filters.type)}
    >
      <InvoiceNumberInput value={searchText} onChangeText={setSearchText} />
      <InvoiceFilters values={filters} onChange={setFilters} />
      <PagedList
        query={usePagedQuery(listInvoices, { ...filters, searchText })}
        getKey={(row) => row.id}
        renderRow={(row) => <InvoiceRow row={row} />}
        emptyState={
          searchText !== '' || hasFilters ? (
            <EmptyState
              icon="magnify"
              title={t('common:noResults')}
              message={canViewAll ? undefined : t('ownShiftMessage')}
            >
              {hasFilters && <Button variant="tonal" label={t('filters.clear')} onPress={() => setFilters({})} />}
            </EmptyState>
          ) : (
            <EmptyState
              icon="receipt-text-outline"
              title={t('emptyTitle')}
              message={t(canViewAll ? 'emptyMessage' : 'ownShiftMessage')}
            />
          )
        }
      />
    </Screen>
  );
}
