import { ensureRecoveryCode, getBackupStatus, markRecoveryCodeWritten } from '@retail/core/services/backup';
import type { Session } from '@retail/core/services/framework';
import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { CardList } from '../../../components/Card';
import { QueryView } from '../../../components/QueryView';
import { SignedOutScreen } from '../../../components/SignedOutScreen';
import { Text } from '../../../components/Text';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { usePlatform } from '../../../hooks/usePlatform';
import { chooseBackupDirectory } from '../chooseBackupDirectory';
import { DirectoryRow } from '../DirectoryRow';
import { runDailyBackup } from '../jobs';
import { RecoveryCodeCard } from './RecoveryCodeCard';

/** The last step of the first run: shows the recovery code, offers a directory, and writes the first backup. */
export function BackupSetupScreen({ session, onFinish }: { session: Session; onFinish: () => void }): ReactElement {
  const { t } = useTranslation('backup');
  const platform = usePlatform();
  const getErrorMessage = useErrorMessage();
  const codeQuery = useQuery({ queryKey: ['recoveryCode'], queryFn: () => ensureRecoveryCode(session), gcTime: 0 });
  const statusQuery = useQuery({ queryKey: ['backupStatus'], queryFn: () => getBackupStatus(session) });
  const directoryCommand = useMutation({ mutationFn: () => chooseBackupDirectory(session, platform) });
  const finishCommand = useMutation({
    async mutationFn(writtenCode?: string) {
      if (writtenCode) await markRecoveryCodeWritten(session, writtenCode);
      await runDailyBackup({ session, platform });
    },
    // Home reports whatever failed.
    onSettled: onFinish,
  });

  const footer = (
    <>
      <Button
        label={t('recovery.confirm')}
        disabled={!codeQuery.data}
        isPending={finishCommand.isPending}
        onPress={() => finishCommand.mutate(codeQuery.data?.code)}
      />
      <Button variant="text" label={t('recovery.later')} onPress={() => finishCommand.mutate(undefined)} />
    </>
  );
  return (
    <SignedOutScreen name="BackupSetup" title={t('recovery.setupTitle')} footer={footer}>
      <Text>{t('recovery.setupMessage')}</Text>
      <QueryView query={codeQuery}>{({ code }) => <RecoveryCodeCard code={code} />}</QueryView>
      <CardList>
        <DirectoryRow
          directory={statusQuery.data?.externalDirectory ?? null}
          onPress={() => directoryCommand.mutate()}
        />
      </CardList>
      {directoryCommand.error && <Banner tone="error" message={getErrorMessage(directoryCommand.error)} />}
    </SignedOutScreen>
  );
}
