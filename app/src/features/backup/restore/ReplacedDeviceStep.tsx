import type { BackupDevice, BackupManifest } from '@retail/core/services/backup';
import { sortBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { StandaloneScreen } from '../../../components/StandaloneScreen';
import { Text } from '../../../components/Text';

interface ReplacedDeviceStepProps {
  manifest: BackupManifest;
  /** Null if every device of the backup still sells. */
  onSelect: (device: BackupDevice | null) => void;
  onBack: () => void;
}

/** Has no default: the phone that wrote the backup is often not the one that was lost. */
export function ReplacedDeviceStep({ manifest, onSelect, onBack }: ReplacedDeviceStepProps): ReactElement {
  const { t } = useTranslation('backup', { keyPrefix: 'restore' });
  return (
    <StandaloneScreen name="Restore" title={t('title')} onBack={onBack}>
      <Text role="heading" variant="subtitle" bold>
        {t('replaced.question')}
      </Text>
      <Text color="secondaryText">{t('replaced.hint')}</Text>
      <CardList>
        {sortBy(manifest.devices, ['code']).map((device) => (
          <ListRow
            key={device.id}
            icon="cellphone-off"
            title={t('replaced.device', { code: device.code })}
            boldTitle
            subtitle={t(device.id === manifest.deviceId ? 'replaced.sourceHint' : 'replaced.deviceHint', {
              code: device.code,
            })}
            showsChevron
            onPress={() => onSelect(device)}
          />
        ))}
        <ListRow
          icon="cellphone-check"
          title={t('replaced.none')}
          boldTitle
          subtitle={t('replaced.noneHint')}
          showsChevron
          onPress={() => onSelect(null)}
        />
      </CardList>
    </StandaloneScreen>
  );
}
