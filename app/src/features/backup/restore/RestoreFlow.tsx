import { inspectBackup, listAllLocalBackups, listLocalBackups } from '@retail/core/services/backup';
import type { Session } from '@retail/core/services/framework';
import { findDeviceId } from '@retail/core/services/startup';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStandaloneForm } from '../../../components/form/useStandaloneForm';
import { StandaloneScreen } from '../../../components/StandaloneScreen';
import { LoadingState } from '../../../components/States';
import { usePlatform } from '../../../hooks/usePlatform';
import { BackupFileStep } from '../BackupFileStep';
import { PasswordField } from '../PasswordField';
import { useKnownRecoveryCode } from '../recovery/useKnownRecoveryCode';
import { RestoreConfirmationStep, type InspectedBackup, type RestoreProps } from './RestoreConfirmationStep';

interface PasswordStepProps {
  path: string;
  session?: Session;
  onInspect: (backup: InspectedBackup) => void;
  onBack: () => void;
}

/** Asks for the recovery code or password, unless this phone has the code. */
function PasswordStep({ path, session, onInspect, onBack }: PasswordStepProps): ReactElement {
  const { t } = useTranslation('backup');
  const platform = usePlatform();
  const knownCode = useKnownRecoveryCode(path, session);

  async function inspectFile(password: string): Promise<InspectedBackup> {
    const manifest = await inspectBackup(platform, { path, password });
    // An unreadable device ID counts as none: the restore creates a new one.
    const deviceId = await findDeviceId(platform).catch(() => null);
    return { path, password, manifest, hasThisDevice: manifest.devices.some(({ id }) => id === deviceId) };
  }

  const { control, footer } = useStandaloneForm<{ password: string }>({
    defaultValues: { password: '' },
    submitLabel: t('file.open'),
    onSubmit: async ({ password }) => onInspect(await inspectFile(password)),
  });
  const { mutate: openWithCode, isError } = useMutation({ mutationFn: inspectFile, onSuccess: onInspect, gcTime: 0 });
  useEffect(() => {
    if (knownCode) openWithCode(knownCode);
  }, [knownCode, openWithCode]);

  const needsPassword = knownCode === null || isError;
  return (
    <StandaloneScreen name="Restore" title={t('restore.title')} footer={needsPassword && footer} onBack={onBack}>
      {needsPassword ? (
        <PasswordField
          control={control}
          name="password"
          label={t('file.password')}
          hint={t('file.passwordHint')}
          autoFocus
        />
      ) : (
        <LoadingState />
      )}
    </StandaloneScreen>
  );
}

/** Selects a file, asks for its password, and shows its contents before restoring it. */
export function RestoreFlow(props: RestoreProps): ReactElement {
  const { t } = useTranslation('backup');
  const platform = usePlatform();
  const [path, setPath] = useState<string | null>(null);
  const [backup, setBackup] = useState<InspectedBackup | null>(null);
  const { currentBusiness, onBack } = props;

  function clearSelection(): void {
    setPath(null);
    setBackup(null);
  }

  if (path === null) {
    return (
      <BackupFileStep
        name="Restore"
        title={t('restore.title')}
        listBackups={() =>
          currentBusiness ? listLocalBackups(currentBusiness.session) : listAllLocalBackups(platform)
        }
        onSelect={setPath}
        onBack={onBack}
      />
    );
  }
  if (backup?.path !== path)
    return (
      <PasswordStep path={path} session={currentBusiness?.session} onInspect={setBackup} onBack={clearSelection} />
    );
  return <RestoreConfirmationStep {...props} backup={backup} onBack={clearSelection} />;
}
