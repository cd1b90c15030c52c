import { inspectBackup, listAllLocalBackups, listLocalBackups } from '@retail/core/services/backup';
import { findDeviceId } from '@retail/core/services/startup';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStandaloneForm } from '../../../components/form/useStandaloneForm';
import { StandaloneScreen } from '../../../components/StandaloneScreen';
import { usePlatform } from '../../../hooks/usePlatform';
import { BackupFileStep } from '../BackupFileStep';
import { PasswordField } from '../PasswordField';
import { RestoreConfirmationStep, type InspectedBackup, type RestoreProps } from './RestoreConfirmationStep';

interface PasswordStepProps {
  path: string;
  onInspect: (backup: InspectedBackup) => void;
  onBack: () => void;
}

function PasswordStep({ path, onInspect, onBack }: PasswordStepProps): ReactElement {
  const { t } = useTranslation('backup');
  const platform = usePlatform();
  const { control, footer } = useStandaloneForm<{ password: string }>({
    defaultValues: { password: '' },
    submitLabel: t('file.open'),
    async onSubmit({ password }) {
      const manifest = await inspectBackup(platform, { path, password });
      // An unreadable device ID counts as none: the restore creates a new one.
      const deviceId = await findDeviceId(platform).catch(() => null);
      onInspect({ path, password, manifest, isFromThisDevice: manifest.deviceId === deviceId });
    },
  });
  return (
    <StandaloneScreen name="Restore" title={t('restore.title')} footer={footer} onBack={onBack}>
      <PasswordField
        control={control}
        name="password"
        label={t('password.label')}
        hint={t('file.passwordHint')}
        autoFocus
      />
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
  if (backup?.path !== path) return <PasswordStep path={path} onInspect={setBackup} onBack={clearSelection} />;
  return <RestoreConfirmationStep {...props} backup={backup} onBack={clearSelection} />;
}
