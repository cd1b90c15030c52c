import { formatDecimal, MAX_INVOICE_LINE_COUNT } from '@retail/core/domain';
import { createReorderDraft, listReorderLines, type ReorderSuggestion } from '@retail/core/services/stock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { EmptyState } from '../../../components/States';
import { PagedList } from '../../../components/VirtualList';
import { useFormat } from '../../../hooks/format/useFormat';
import { useStockFormat } from '../../../hooks/format/useStockFormat';
import { useCommand } from '../../../hooks/useCommand';
import { useNewId } from '../../../hooks/useNewId';
import { usePagedQuery } from '../../../hooks/useServiceQuery';
import { usePermission } from '../../../hooks/useSession';
import { useAppNavigation } from '../../../navigation/screenDefinition';
import { OrderPdfButton } from './OrderPdfButton';

interface ReorderSheetProps {
  suggestion: ReorderSuggestion;
  coverageDays: number;
  onDismiss: () => void;
}

/** The suggested order from one supplier. */
export function ReorderSheet({ suggestion, coverageDays, onDismiss }: ReorderSheetProps): ReactElement {
  const { t } = useTranslation('stock', { keyPrefix: 'reorder' });
  const navigation = useAppNavigation();
  const { formatQuantity } = useFormat();
  const { formatStock } = useStockFormat();
  const canPurchase = usePermission(createReorderDraft.permission);
  const draftId = useNewId();
  const { runCommand, isPending } = useCommand(createReorderDraft, {
    onSuccess() {
      onDismiss();
      navigation.navigate('Purchase', { draftId });
    },
  });
  const order = { supplierId: suggestion.supplierId, coverageDays };

  return (
    <Sheet
      title={suggestion.supplierName ?? t('noSupplier')}
      scrolls={false}
      onDismiss={onDismiss}
      footer={
        <>
          <OrderPdfButton order={order} supplierName={suggestion.supplierName} />
          {canPurchase && (
            <Button
              label={t('createDraft')}
              onPress={() => runCommand({ id: draftId, ...order })}
              isPending={isPending}
            />
          )}
        </>
      }
    >
      <PagedList
        query={usePagedQuery(listReorderLines, order)}
        header={canPurchase && suggestion.itemCount > MAX_INVOICE_LINE_COUNT && <Banner message={t('lineLimit')} />}
        getKey={(line) => line.itemId}
        renderRow={(line) => (
          <ListRow
            title={line.itemName}
            boldTitle
            subtitle={t('line', {
              stock: formatStock(line.quantityThousandths, line.unitName),
              sold: formatQuantity(line.soldThousandths),
            })}
            value={formatDecimal(line.order.quantity)}
            valueColor="primary"
            valueCaption={line.order.unitName}
          />
        )}
        emptyState={<EmptyState icon="check-circle-outline" title={t('emptyTitle')} />}
      />
    </Sheet>
  );
}
