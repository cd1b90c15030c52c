import { formatDecimal } from '@retail/core/domain';
import { savePurchaseDraft } from '@retail/core/services/purchases';
import type { ReorderGroup } from '@retail/core/services/stock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { VirtualList } from '../../../components/VirtualList';
import { useCommand } from '../../../hooks/useCommand';
import { useNewId } from '../../../hooks/useNewId';
import { usePermission } from '../../../hooks/useSession';
import { useFormat } from '../../../i18n/useFormat';
import { useAppNavigation } from '../../../navigation/screenDefinition';
import { useStockFormat } from '../useStockFormat';

/** The suggested order from one supplier. */
export function ReorderSheet({ group, onDismiss }: { group: ReorderGroup; onDismiss: () => void }): ReactElement {
  const { t } = useTranslation('stock', { keyPrefix: 'reorder' });
  const navigation = useAppNavigation();
  const { formatQuantity } = useFormat();
  const { formatStock } = useStockFormat();
  const canPurchase = usePermission(savePurchaseDraft.permission);
  const draftId = useNewId();
  const { runCommand, isPending } = useCommand(savePurchaseDraft, {
    onSuccess() {
      onDismiss();
      navigation.navigate('Purchase', { draftId });
    },
  });

  function createDraft(): void {
    const lines = group.lines.map(({ itemId, unitId, quantity }) => ({ itemId, unitId, quantity }));
    runCommand({ id: draftId, partyId: group.supplier?.id, lines });
  }

  return (
    <Sheet
      title={group.supplier?.name ?? t('noSupplier')}
      scrolls={false}
      onDismiss={onDismiss}
      footer={canPurchase && <Button label={t('createDraft')} onPress={createDraft} isPending={isPending} />}
    >
      <VirtualList
        rows={group.lines}
        getKey={(line) => line.itemId}
        renderRow={(line) => (
          <ListRow
            title={line.itemName}
            boldTitle
            subtitle={t('line', {
              stock: formatStock(line.stockThousandths, line.baseUnitName),
              sold: formatQuantity(line.soldThousandths),
            })}
            value={formatDecimal(line.quantity)}
            valueColor="primary"
            valueCaption={line.unitName}
          />
        )}
        emptyState={null}
      />
    </Sheet>
  );
}
