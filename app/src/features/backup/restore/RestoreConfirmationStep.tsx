import { formatDecimal } from '@retail/core/domain';
import {
  restoreBackup,
  restoreBackupWithPin,
  type BackupDevice,
  type BackupFile,
  type BackupManifest,
} from '@retail/core/services/backup';
import type { Session } from '@retail/core/services/framework';
import { compact } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Badge';
import { CardList } from '../../../components/Card';
import { PinField } from '../../../components/form/TextField';
import { useStandaloneForm } from '../../../components/form/useStandaloneForm';
import { ListRow } from '../../../components/ListRow';
import { StandaloneScreen } from '../../../components/StandaloneScreen';
import { TaskFooter } from '../../../components/TaskFooter';
import { Text } from '../../../components/Text';
import { useTimestampFormat } from '../../../hooks/format/useTimestampFormat';
import { useCancellableTask } from '../../../hooks/useCancellableTask';
import { usePlatform } from '../../../hooks/usePlatform';
import { ReplacedDeviceStep } from './ReplacedDeviceStep';

const COUNT_NAMES = ['saleCount', 'purchaseCount', 'itemCount', 'partyCount'] as const;

export interface InspectedBackup extends BackupFile {
  manifest: BackupManifest;
  hasThisDevice: boolean;
}

export interface RestoreProps {
  /** The open business that the backup replaces. Absent on a new phone and when the database does not open. */
  currentBusiness?: { session: Session; businessId: string };
  onRestore: () => void;
  onBack: () => void;
}

function ManifestSummary({ manifest }: { manifest: BackupManifest }): ReactElement {
  const { t } = useTranslation('backup', { keyPrefix: 'restore' });
  const formatTimestamp = useTimestampFormat();
  return (
    <CardList>
      <ListRow icon="storefront-outline" title={manifest.businessName} boldTitle />
      <ListRow title={t('createdAt')} value={formatTimestamp(manifest.createdAt)} />
      {COUNT_NAMES.map((name) => (
        <ListRow key={name} title={t(name)} value={formatDecimal(String(manifest[name]))} />
      ))}
    </CardList>
  );
}

export function RestoreConfirmationStep({
  backup,
  currentBusiness,
  onRestore,
  onBack,
}: RestoreProps & { backup: InspectedBackup }): ReactElement {
  const { t } = useTranslation('backup');
  const platform = usePlatform();
  const task = useCancellableTask();
  const { manifest } = backup;
  const isSameBusiness = currentBusiness?.businessId === manifest.businessId;
  const isNewPhone = !isSameBusiness && !backup.hasThisDevice && manifest.devices.length > 0;
  /** Undefined until the owner has answered. */
  const [replacedDevice, setReplacedDevice] = useState<BackupDevice | null>();

  const { control, footer } = useStandaloneForm<{ pin: string }>({
    defaultValues: { pin: '' },
    submitLabel: t('restore.submit'),
    onSubmit: (values) =>
      task.runTask(async (onProgress) => {
        const request = { ...backup, ...values, replacedDeviceId: replacedDevice?.id, onProgress };
        if (currentBusiness) await restoreBackupWithPin(currentBusiness.session, request);
        else await restoreBackup(platform, request);
        onRestore();
      }),
  });

  if (isNewPhone && replacedDevice === undefined)
    return <ReplacedDeviceStep manifest={manifest} onSelect={setReplacedDevice} onBack={onBack} />;
  const goBack = isNewPhone ? () => setReplacedDevice(undefined) : onBack;
  return (
    <StandaloneScreen
      name="Restore"
      title={t('restore.title')}
      onBack={task.percent === null ? goBack : task.cancelTask}
      footer={
        <TaskFooter task={task} label={t('restore.progress')} hint={t('restore.progressHint')}>
          {footer}
        </TaskFooter>
      }
    >
      {currentBusiness && !isSameBusiness && <Banner tone="error" message={t('restore.otherBusiness')} />}
      <ManifestSummary manifest={manifest} />
      {replacedDevice && <Banner message={t('restore.replaced.summary', { code: replacedDevice.code })} />}
      {replacedDevice?.hasOpenShift && <Banner tone="warning" message={t('restore.openShift')} />}
      {currentBusiness && (
        <>
          <Banner tone="warning" message={t('restore.replacesData')} />
          <PinField control={control} name="pin" label={t('yourPin')} />
        </>
      )}
      <Text variant="label" color="secondaryText">
        {compact([!isSameBusiness && t('restore.newCode'), t('restore.pinAdvice'), t('restore.unpairs')]).join(' ')}
      </Text>
    </StandaloneScreen>
  );
}
