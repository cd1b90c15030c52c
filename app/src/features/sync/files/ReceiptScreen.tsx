import { formatDecimal } from '@retail/core/domain';
import type { ChangeFileReceipt } from '@retail/core/sync';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { CardList } from '../../../components/Card';
import { Column } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { Screen } from '../../../components/Screen';
import { EmptyState } from '../../../components/States';
import { TaskFooter } from '../../../components/TaskFooter';
import { useBranchName } from '../../../hooks/format/useBranchName';
import { useFormat } from '../../../hooks/format/useFormat';
import { usePermission } from '../../../hooks/useSession';
import { useAppNavigation } from '../../../navigation/screenDefinition';
import { useChangeCounts } from '../useChangeCounts';
import { useBranchStatuses } from './useBranches';
import { useSendChanges } from './useSendChanges';

const APPEARANCE_BY_OUTCOME = {
  stored: { icon: 'check', tone: 'primary' },
  outdated: { icon: 'check-all', tone: 'primary' },
  replyRequired: { icon: 'swap-horizontal', tone: 'warning' },
  reviewRequired: { icon: 'account-lock-outline', tone: 'warning' },
} as const;

function StoredChanges({ receipt }: { receipt: ChangeFileReceipt & { outcome: 'stored' } }): ReactElement {
  const { t } = useTranslation(['changeFiles', 'sync']);
  const navigation = useAppNavigation();
  const canManage = usePermission('sync.manage');
  const counts = useChangeCounts()(receipt);
  return (
    <>
      {counts.length === 0 ? (
        <Banner message={t('receive.nothingNew')} />
      ) : (
        <CardList>
          {counts.map(({ name, count }) => (
            <ListRow key={name} title={name} value={formatDecimal(String(count))} />
          ))}
        </CardList>
      )}
      {receipt.conflictCount > 0 && (
        <Banner tone="warning" message={t('receive.conflicts')}>
          {canManage && (
            <Button
              variant="text"
              label={t('sync:conflicts.title')}
              onPress={() => navigation.navigate('SyncConflicts')}
            />
          )}
        </Banner>
      )}
      {receipt.deadLetterCount > 0 && <Banner tone="error" message={t('receive.deadLetters')} />}
    </>
  );
}

/** What a file brought. Its main action sends the reply that acknowledges it. */
export function ReceiptScreen({ receipt }: { receipt: ChangeFileReceipt }): ReactElement {
  const { t } = useTranslation(['changeFiles', 'common']);
  const navigation = useAppNavigation();
  const { formatInstant } = useFormat();
  const getBranchName = useBranchName();
  const { task, sendChanges } = useSendChanges();
  const { linkId, outcome } = receipt;
  const status = useBranchStatuses().data?.find((candidate) => candidate.linkId === linkId);
  const values = { name: status ? getBranchName(status) : t('unknownName'), time: formatInstant(receipt.createdAt) };
  return (
    <Screen
      title={t('receive.action')}
      footer={
        <TaskFooter task={task} label={t('send.progress')}>
          <Button
            icon="share-variant-outline"
            label={t('send.action')}
            onPress={() => sendChanges('shareFile', { linkId })}
          />
          <Button variant="text" label={t('common:done')} onPress={() => navigation.goBack()} />
        </TaskFooter>
      }
    >
      <Column>
        <EmptyState
          {...APPEARANCE_BY_OUTCOME[outcome]}
          title={t(`outcomes.${outcome}.title`, values)}
          message={t(`outcomes.${outcome}.message`, values)}
        />
      </Column>
      {receipt.outcome === 'stored' && <StoredChanges receipt={receipt} />}
    </Screen>
  );
}
