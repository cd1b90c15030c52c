import { formatDecimal, MAX_STOCK_LINE_COUNT } from '@retail/core/domain';
import {
  getCountReview,
  listCountDifferences,
  postCount,
  zeroUncountedItems,
  type CountReview,
} from '@retail/core/services/stock';
import { noop } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { CardList } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { QueryScreen } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { SearchInput } from '../../../components/SearchInput';
import { EmptyState } from '../../../components/States';
import { TaskFooter } from '../../../components/TaskFooter';
import { PagedList } from '../../../components/VirtualList';
import { useFormat } from '../../../hooks/format/useFormat';
import { useCancellableCommand } from '../../../hooks/useCancellableCommand';
import { buildItemCountFigure } from '../../../components/RefusalFigureList';
import { useCommand } from '../../../hooks/useCommand';
import { useDialogs } from '../../../hooks/useDialogs';
import { usePagedQuery, useServiceQuery } from '../../../hooks/useServiceQuery';
import { useAppNavigation } from '../../../navigation/screenDefinition';
import { usePostingCommand } from '../../corrections';
import { CostSheet } from '../../items';
import { CountDifferenceRow } from '../StockLineRows';
import { CountLineSheet } from './CountLineSheet';

function ReviewSummary({ review }: { review: CountReview }): ReactElement {
  const { t } = useTranslation('stock', { keyPrefix: 'count' });
  const { formatMoney } = useFormat();
  const { requestConfirmation } = useDialogs();
  const zeroUncountedCommand = useCommand(zeroUncountedItems);
  const { countedItemCount, uncountedItemCount, differingItemCount, values } = review;

  async function confirmZeroing(): Promise<void> {
    const options = {
      title: t('zeroUncountedTitle'),
      message: t('zeroUncountedMessage'),
      figures: [buildItemCountFigure(uncountedItemCount)],
      confirmLabel: t('zeroUncounted'),
      isDestructive: true,
    };
    if (await requestConfirmation(options)) zeroUncountedCommand.runCommand();
  }

  return (
    <>
      <CardList>
        <ListRow title={t('countedItems')} value={formatDecimal(String(countedItemCount))} />
        <ListRow title={t('differingItems')} value={formatDecimal(String(differingItemCount))} />
        {!!values?.shortage && (
          <ListRow title={t('shortageValue')} value={formatMoney(values.shortage)} valueColor="error" />
        )}
        {!!values?.surplus && (
          <ListRow title={t('surplusValue')} value={formatMoney(values.surplus)} valueColor="primary" />
        )}
      </CardList>
      {uncountedItemCount > 0 && !review.corrects && (
        <Banner tone="warning" message={t('uncounted', { itemCount: uncountedItemCount })}>
          <Button
            variant="text"
            label={t('zeroUncounted')}
            isPending={zeroUncountedCommand.isPending}
            onPress={() => void confirmZeroing()}
          />
        </Banner>
      )}
    </>
  );
}

/** Asks for the cost of one item after the other, until none is left or the user closes the sheet. */
function MissingCostsBanner({ uncostedItems }: Pick<CountReview, 'uncostedItems'>): ReactElement | null {
  const { t } = useTranslation('itemCorrections', { keyPrefix: 'missing' });
  const [isEntering, setIsEntering] = useState(false);
  const [nextItem] = uncostedItems;
  if (!nextItem) return null;
  return (
    <Banner tone="warning" message={t('countWarning', { itemCount: uncostedItems.length })}>
      <Button variant="text" label={t('action')} onPress={() => setIsEntering(true)} />
      {isEntering && (
        <CostSheet
          key={nextItem.itemId}
          item={nextItem}
          isMissing
          onSave={noop}
          onDismiss={() => setIsEntering(false)}
        />
      )}
    </Banner>
  );
}

function CountReviewContent({ review }: { review: CountReview }): ReactElement {
  const { t } = useTranslation('stock', { keyPrefix: 'count' });
  const { t: tMissing } = useTranslation('itemCorrections', { keyPrefix: 'missing' });
  const navigation = useAppNavigation();
  const { requestConfirmation } = useDialogs();
  const [searchText, setSearchText] = useState('');
  const [editedItemId, setEditedItemId] = useState<string | null>(null);
  const { runCommand, task } = useCancellableCommand(postCount, ({ id }) => {
    navigation.pop(2);
    if (review.countedItemCount <= MAX_STOCK_LINE_COUNT) navigation.push('DocumentDetail', { documentId: id });
    else navigation.push('DocumentList', { title: t('documents'), types: ['stockCount'] });
  });
  const { command, showReplacement, previewLabel } = usePostingCommand(postCount, review.corrects);
  const correctCommand = useCommand(command, { onSuccess: showReplacement });

  async function confirmPosting(): Promise<void> {
    const itemCount = review.uncostedItems.length;
    const options = {
      title: tMissing('countTitle'),
      message: tMissing('countWarning', { itemCount }),
      confirmLabel: tMissing('countConfirm'),
    };
    if (itemCount > 0 && !(await requestConfirmation(options))) return;
    if (review.corrects) correctCommand.runCommand({ id: review.id });
    else runCommand({ id: review.id });
  }

  return (
    <Screen
      title={t('review')}
      scrolls={false}
      footer={
        <TaskFooter task={task} label={t('posting')} hint={t('cancelHint')}>
          <Button
            label={previewLabel ?? t('post')}
            isPending={correctCommand.isPending}
            onPress={() => void confirmPosting()}
          />
        </TaskFooter>
      }
    >
      <SearchInput placeholder={t('searchDifferences')} value={searchText} onChangeText={setSearchText} />
      <PagedList
        query={usePagedQuery(listCountDifferences, { searchText })}
        header={
          searchText === '' && (
            <>
              <MissingCostsBanner uncostedItems={review.uncostedItems} />
              <ReviewSummary review={review} />
            </>
          )
        }
        getKey={(line) => line.itemId}
        renderRow={(line) => <CountDifferenceRow line={line} onPress={() => setEditedItemId(line.itemId)} />}
        emptyState={
          <EmptyState
            icon="check-circle-outline"
            title={t(searchText === '' ? 'noDifferences' : 'noMatchingDifferences')}
          />
        }
      />
      {editedItemId !== null && (
        <CountLineSheet
          itemId={editedItemId}
          warehouseId={review.warehouseId}
          onDismiss={() => setEditedItemId(null)}
        />
      )}
    </Screen>
  );
}

/** Opens above `StockCountScreen`. After posting, the document's screen replaces both. */
export function CountReviewScreen(): ReactElement {
  const { t } = useTranslation('stock');
  return (
    <QueryScreen title={t('count.review')} query={useServiceQuery(getCountReview, undefined)}>
      {(review) => <CountReviewContent review={review} />}
    </QueryScreen>
  );
}
