import {
  listCountedItems,
  listRemainingItems,
  removeCountLine,
  type ItemQuantityRow,
} from '@retail/core/services/stock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/Badge';
import { IconButton } from '../../../components/IconButton';
import { EmptyState } from '../../../components/States';
import { PagedList } from '../../../components/VirtualList';
import { useCommand } from '../../../hooks/useCommand';
import { useDialogs } from '../../../hooks/useDialogs';
import { usePagedQuery } from '../../../hooks/useServiceQuery';
import { ItemQuantityListRow } from '../ItemQuantityListRow';

interface CountListProps {
  onSelect: (itemId: string) => void;
}

export function RemainingItemList({ hasLines, onSelect }: CountListProps & { hasLines: boolean }): ReactElement {
  const { t } = useTranslation('stock', { keyPrefix: 'count' });
  return (
    <PagedList
      query={usePagedQuery(listRemainingItems, {})}
      getKey={(row) => row.itemId}
      renderRow={(row) => (
        <ItemQuantityListRow row={row} valueColor="secondaryText" onPress={() => onSelect(row.itemId)} />
      )}
      emptyState={
        <EmptyState
          icon="check-circle-outline"
          title={t('nothingRemaining')}
          message={t(hasLines ? 'nothingRemainingMessage' : 'emptyGroupMessage')}
        />
      }
    />
  );
}

export function CountedItemList({ onSelect }: CountListProps): ReactElement {
  const { t } = useTranslation('stock', { keyPrefix: 'count' });
  const { requestConfirmation } = useDialogs();
  const removeCommand = useCommand(removeCountLine);

  async function confirmRemoval({ itemId, itemName }: ItemQuantityRow): Promise<void> {
    const options = { title: t('removeLine', { itemName }), confirmLabel: t('confirmRemoveLine'), isDestructive: true };
    if (await requestConfirmation(options)) removeCommand.runCommand(itemId);
  }

  return (
    <PagedList
      query={usePagedQuery(listCountedItems, {})}
      getKey={(row) => row.itemId}
      renderRow={(row) => (
        <ItemQuantityListRow
          row={row}
          valueColor="primary"
          onPress={() => onSelect(row.itemId)}
          trailing={
            <IconButton
              icon="close"
              color="secondaryText"
              label={t('removeLine', { itemName: row.itemName })}
              onPress={() => void confirmRemoval(row)}
            />
          }
        >
          {row.hasMovesBetweenScans && <Badge tone="warning" label={t('movedBetweenScans')} />}
        </ItemQuantityListRow>
      )}
      emptyState={<EmptyState icon="barcode-scan" title={t('nothingCounted')} message={t('nothingCountedMessage')} />}
    />
  );
}
