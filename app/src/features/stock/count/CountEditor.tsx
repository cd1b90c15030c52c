import { BusinessRuleError, ConfirmationRequiredError } from '@retail/core/domain';
import type { ItemSelection } from '@retail/core/services/scanning';
import { addCountScan, discardCount, type CountProgress } from '@retail/core/services/stock';
import { compact } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionMenu } from '../../../components/ActionMenu';
import { Button } from '../../../components/Button';
import { ChipGroup } from '../../../components/Chip';
import { Column } from '../../../components/Layout';
import { Screen } from '../../../components/Screen';
import { SwitchRow } from '../../../components/SwitchRow';
import { useStockFormat } from '../../../hooks/format/useStockFormat';
import { buildItemCountFigure } from '../../../components/RefusalFigureList';
import { useCommand } from '../../../hooks/useCommand';
import { useDialogs } from '../../../hooks/useDialogs';
import { useSession } from '../../../hooks/useSession';
import { useAppNavigation } from '../../../navigation/screenDefinition';
import { StockItemFinder } from '../StockItemFinder';
import { CountLineSheet } from './CountLineSheet';
import { CountedItemList, RemainingItemList } from './CountLists';

function CountMenu({ countedItemCount }: Pick<CountProgress, 'countedItemCount'>): ReactElement {
  const { t } = useTranslation('stock', { keyPrefix: 'count' });
  const { requestConfirmation } = useDialogs();
  const discardCommand = useCommand(discardCount);

  async function confirmDiscard(): Promise<void> {
    const options = {
      title: t('discardTitle'),
      message: t('discardMessage'),
      figures: [buildItemCountFigure(countedItemCount)],
      confirmLabel: t('discard'),
      isDestructive: true,
    };
    if (await requestConfirmation(options)) discardCommand.runCommand();
  }

  return (
    <ActionMenu
      actions={[
        { label: t('discard'), icon: 'trash-can-outline', isDestructive: true, onPress: () => void confirmDiscard() },
      ]}
    />
  );
}

export function CountEditor({
  progress,
  initialItemId,
}: {
  progress: CountProgress;
  initialItemId?: string;
}): ReactElement {
  const { t } = useTranslation('stock');
  const navigation = useAppNavigation();
  const session = useSession();
  const { showError, showToast } = useDialogs();
  const { formatStock, findWarehouseName } = useStockFormat();
  const [list, setList] = useState<'remaining' | 'counted'>(progress.corrects ? 'counted' : 'remaining');
  const [isCountingByScan, setIsCountingByScan] = useState(progress.isLastLineScanned);
  const [editedLine, setEditedLine] = useState<{ itemId: string; scannedBatch?: ItemSelection['batch'] } | null>(
    initialItemId ? { itemId: initialItemId } : null,
  );
  const { warehouseId, countedItemCount, remainingItemCount } = progress;

  // `useCommand` would drop a scan that arrives while the previous one is being saved.
  async function saveCountScan({ item, unitId, batch, quantity }: ItemSelection): Promise<void> {
    try {
      const total = await addCountScan(session, { itemId: item.id, unitId, batch, quantity: quantity ?? '1' });
      setList('counted');
      showToast(t('count.scanCounted', { itemName: item.name, quantity: formatStock(total, item.units[0].name) }));
    } catch (error) {
      const needsBatch = error instanceof BusinessRuleError && error.code === 'batchRequired';
      if (needsBatch || error instanceof ConfirmationRequiredError)
        setEditedLine({ itemId: item.id, scannedBatch: batch });
      else showError(error);
    }
  }

  function selectItem(selection: ItemSelection): void {
    if (isCountingByScan) void saveCountScan(selection);
    else setEditedLine({ itemId: selection.item.id, scannedBatch: selection.batch });
  }

  return (
    <Screen
      title={compact([t('documentTypes.stockCount'), findWarehouseName(warehouseId)]).join(' · ')}
      scrolls={false}
      actions={<CountMenu countedItemCount={countedItemCount} />}
      footer={
        <Button
          label={t('count.review')}
          disabled={countedItemCount === 0}
          onPress={() => navigation.navigate('CountReview')}
        />
      }
    >
      <StockItemFinder onSelect={selectItem} isPaused={editedLine !== null}>
        <Column>
          <SwitchRow label={t('count.countByScan')} value={isCountingByScan} onChange={setIsCountingByScan} />
          <ChipGroup
            options={[
              { value: 'remaining', label: t('count.remaining', { itemCount: remainingItemCount }) },
              { value: 'counted', label: t('count.counted', { itemCount: countedItemCount }) },
            ]}
            value={list}
            onChange={setList}
          />
        </Column>
        {list === 'remaining' ? (
          <RemainingItemList hasLines={countedItemCount > 0} onSelect={(itemId) => setEditedLine({ itemId })} />
        ) : (
          <CountedItemList onSelect={(itemId) => setEditedLine({ itemId })} />
        )}
      </StockItemFinder>
      {editedLine && (
        <CountLineSheet
          key={editedLine.itemId}
          {...editedLine}
          warehouseId={warehouseId}
          onDismiss={() => setEditedLine(null)}
        />
      )}
    </Screen>
  );
}
