import { formatDecimal } from '@retail/core/domain';
import type { BranchStatus } from '@retail/core/services/sync';
import { removeBranchLink } from '@retail/core/sync';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionMenu } from '../../../components/ActionMenu';
import { Banner } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { CardList } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { Sheet } from '../../../components/Sheet';
import { TaskFooter } from '../../../components/TaskFooter';
import { Text } from '../../../components/Text';
import { useBranchName } from '../../../hooks/format/useBranchName';
import { useFormat } from '../../../hooks/format/useFormat';
import { useCommand } from '../../../hooks/useCommand';
import { useDialogs } from '../../../hooks/useDialogs';
import { usePermission } from '../../../hooks/useSession';
import { useAppNavigation, type ScreenProps } from '../../../navigation/screenDefinition';
import { BranchCode } from './BranchCode';
import { useBranchStatuses, useFilePicker } from './useBranches';
import { useSendChanges } from './useSendChanges';

function ExchangeStatus({ status }: { status: BranchStatus }): ReactElement {
  const { t } = useTranslation('changeFiles', { keyPrefix: 'status' });
  const { formatInstant } = useFormat();
  const formatTime = (time: number | null): string => (time ? formatInstant(time) : t('never'));
  return (
    <>
      <CardList>
        <ListRow title={t('lastReceived')} value={formatTime(status.lastReceivedAt)} />
        <ListRow title={t('lastSent')} value={formatTime(status.lastSentAt)} />
        <ListRow title={t('acknowledged')} value={formatTime(status.acknowledgedAt)} />
        <ListRow
          title={t('unacknowledged')}
          value={formatDecimal(String(status.unacknowledgedCount))}
          valueColor={status.unacknowledgedCount > 0 ? 'warning' : undefined}
        />
      </CardList>
      <Text variant="label" color="secondaryText">
        {t('hint')}
      </Text>
    </>
  );
}

function BranchDetails({ status }: { status: BranchStatus }): ReactElement {
  const { t } = useTranslation('changeFiles');
  const navigation = useAppNavigation();
  const { requestConfirmation } = useDialogs();
  const canManage = usePermission('sync.manage');
  const name = useBranchName()(status);
  const { task, sendChanges } = useSendChanges();
  const pickFile = useFilePicker((path) => navigation.navigate('ReceiveChanges', { path }));
  const removeCommand = useCommand(removeBranchLink, { onSuccess: () => navigation.goBack() });
  const [isAddingPhone, setIsAddingPhone] = useState(false);
  const { linkId, overdueStep } = status;

  async function confirmRemoval(): Promise<void> {
    const question = {
      title: t('remove.title', { name }),
      message: t('remove.message'),
      confirmLabel: t('remove.action'),
    };
    if (await requestConfirmation({ ...question, isDestructive: true })) removeCommand.runCommand(linkId);
  }

  function sendCompleteFile(): void {
    setIsAddingPhone(false);
    sendChanges('shareFile', { linkId, isComplete: true });
  }

  return (
    <Screen
      title={name}
      actions={
        <ActionMenu
          actions={[
            { label: t('send.save'), icon: 'folder-outline', onPress: () => sendChanges('saveFile', { linkId }) },
            canManage && { label: t('code.title'), icon: 'cellphone-key', onPress: () => setIsAddingPhone(true) },
            canManage && {
              label: t('remove.action'),
              icon: 'link-off',
              isDestructive: true,
              onPress: () => void confirmRemoval(),
            },
          ]}
        />
      }
      footer={
        <TaskFooter task={task} label={t('send.progress')}>
          <Button
            icon="share-variant-outline"
            label={t('send.action')}
            onPress={() => sendChanges('shareFile', { linkId })}
          />
          <Button variant="tonal" icon="tray-arrow-down" label={t('receive.action')} onPress={pickFile} />
        </TaskFooter>
      }
    >
      {overdueStep && <Banner tone="warning" message={t(`reminder.${overdueStep}`, { name })} />}
      {canManage && status.isAwaitingFirstFile && <BranchCode linkId={linkId} />}
      <ExchangeStatus status={status} />
      {isAddingPhone && (
        <Sheet
          title={t('code.title')}
          onDismiss={() => setIsAddingPhone(false)}
          footer={<Button icon="share-variant-outline" label={t('code.send')} onPress={sendCompleteFile} />}
        >
          <BranchCode linkId={linkId} />
        </Sheet>
      )}
    </Screen>
  );
}

export function BranchLinkScreen({ route }: ScreenProps<'BranchLink'>): ReactElement {
  const { t } = useTranslation(['changeFiles', 'errors']);
  const query = useBranchStatuses();
  const status = query.data?.find(({ linkId }) => linkId === route.params.linkId);
  if (status) return <BranchDetails status={status} />;
  return (
    <Screen title={t('title')}>
      <QueryView query={query}>
        {() => !query.isFetching && <Banner message={t('errors:branchLinkRemoved')} />}
      </QueryView>
    </Screen>
  );
}
