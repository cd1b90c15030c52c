import type { BranchStatus } from '@retail/core/services/sync';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { CardList } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { EmptyState } from '../../../components/States';
import { useBranchName } from '../../../hooks/format/useBranchName';
import { useFormat } from '../../../hooks/format/useFormat';
import { usePermission } from '../../../hooks/useSession';
import type { ScreenProps } from '../../../navigation/screenDefinition';
import { useBranchStatuses, useFilePicker } from './useBranches';

export function BranchLinksScreen({ navigation }: ScreenProps<'BranchLinks'>): ReactElement {
  const { t } = useTranslation('changeFiles');
  const { formatInstant } = useFormat();
  const getBranchName = useBranchName();
  const canManage = usePermission('sync.manage');
  const query = useBranchStatuses();
  const pickFile = useFilePicker((path) => navigation.navigate('ReceiveChanges', { path }));
  const hasBranches = !!query.data?.length;

  function renderRow(status: BranchStatus): ReactElement {
    const { linkId, lastReceivedAt, overdueStep } = status;
    return (
      <ListRow
        key={linkId}
        title={getBranchName(status)}
        boldTitle
        subtitle={lastReceivedAt ? t('lastFile', { time: formatInstant(lastReceivedAt) }) : t('noFile')}
        icon={overdueStep ? 'clock-alert-outline' : 'storefront-outline'}
        iconColor={overdueStep ? 'warning' : 'primary'}
        showsChevron
        onPress={() => navigation.navigate('BranchLink', { linkId })}
      />
    );
  }

  const footer = (
    <>
      <Button
        variant={hasBranches ? undefined : 'text'}
        icon="tray-arrow-down"
        label={t('receive.action')}
        onPress={pickFile}
      />
      {canManage && (
        <Button
          variant={hasBranches ? 'text' : undefined}
          icon="plus"
          label={t('add.title')}
          onPress={() => navigation.navigate('AddBranch')}
        />
      )}
    </>
  );
  return (
    <Screen title={t('title')} footer={query.data && footer}>
      <QueryView query={query}>
        {(statuses) =>
          hasBranches ? (
            <CardList>{statuses.map(renderRow)}</CardList>
          ) : (
            <EmptyState icon="truck-outline" title={t('emptyTitle')} message={t('emptyMessage')} />
          )
        }
      </QueryView>
    </Screen>
  );
}
