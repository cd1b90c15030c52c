import { BusinessRuleError } from '@retail/core/domain';
import { receiveChangeFile, type ChangeFileReceipt, type ReceiveRequest } from '@retail/core/sync';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { showFieldErrors } from '../../../components/form/fieldRegistry';
import { Column } from '../../../components/Layout';
import { Screen } from '../../../components/Screen';
import { EmptyState } from '../../../components/States';
import { TaskFooter } from '../../../components/TaskFooter';
import { useCancellableTask } from '../../../hooks/useCancellableTask';
import { useCommand } from '../../../hooks/useCommand';
import { useErrorMessage, useErrorMessages } from '../../../hooks/useErrorMessage';
import { usePermission } from '../../../hooks/useSession';
import type { ScreenProps } from '../../../navigation/screenDefinition';
import { RestoreReview } from '../RestoreReviewScreen';
import { BranchCodeField } from './BranchCodeField';
import { ReceiptScreen } from './ReceiptScreen';
import { useFilePicker } from './useBranches';

/** Receives the file as it opens. The owner can supply a missing code, and decides on a review after a restore. */
export function ReceiveChangesScreen({ route, navigation }: ScreenProps<'ReceiveChanges'>): ReactElement {
  const { t } = useTranslation('changeFiles', { keyPrefix: 'receive' });
  const getErrorMessage = useErrorMessage();
  const getErrorMessages = useErrorMessages();
  const canManage = usePermission('sync.manage');
  const task = useCancellableTask();
  const codeForm = useForm({ defaultValues: { code: '' } });
  const [receipt, setReceipt] = useState<ChangeFileReceipt | null>(null);
  const [error, setError] = useState<unknown>(null);
  const pickFile = useFilePicker((path) => navigation.replace('ReceiveChanges', { path }));

  const { runCommand, isPending } = useCommand<Omit<ReceiveRequest, 'path'>, void>(
    (session, request, approvals) =>
      task.runTask(async (onProgress) => {
        setReceipt(await receiveChangeFile(session, { ...route.params, ...request, onProgress }, approvals));
      }),
    {
      onError(failure) {
        setReceipt(null);
        if (!showFieldErrors(codeForm, getErrorMessages(failure))) setError(failure);
      },
    },
  );
  const receiveFile = useEffectEvent(() => runCommand({}));
  useEffect(() => receiveFile(), []);

  if (receipt?.outcome === 'reviewRequired' && canManage)
    return <RestoreReview isPending={isPending} onSubmit={(restoreDecision) => runCommand({ restoreDecision })} />;
  if (receipt) return <ReceiptScreen receipt={receipt} />;

  const asksForCode = canManage && error instanceof BusinessRuleError && error.code === 'changeFileUnknown';
  return (
    <Screen
      title={t('action')}
      footer={
        <TaskFooter task={task} label={t('progress')}>
          {asksForCode && <Button label={t('openWithCode')} onPress={() => runCommand(codeForm.getValues())} />}
          <Button variant={asksForCode ? 'text' : undefined} label={t('chooseAgain')} onPress={pickFile} />
        </TaskFooter>
      }
    >
      <Column>
        {error ? (
          <EmptyState icon="file-alert-outline" tone="error" title={t('failed')} message={getErrorMessage(error)} />
        ) : (
          <EmptyState icon="tray-arrow-down" title={t(isPending ? 'progress' : 'stopped')} message={t('resumeHint')} />
        )}
      </Column>
      {asksForCode && <BranchCodeField control={codeForm.control} />}
    </Screen>
  );
}
