import { revokeDevice, type SyncDevice } from '@retail/core/services/sync';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { CardList } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useFormat } from '../../hooks/format/useFormat';
import { useCommand } from '../../hooks/useCommand';
import { useDialogs } from '../../hooks/useDialogs';
import { usePermission } from '../../hooks/useSession';

function DeviceRow({ id, code, isHost, isCurrent, isRevoked, lastSyncAt }: SyncDevice): ReactElement {
  const { t } = useTranslation(['sync', 'common']);
  const { formatInstant } = useFormat();
  const { requestConfirmation } = useDialogs();
  const { runCommand } = useCommand(revokeDevice);
  const canRevoke = usePermission('sync.manage') && !isHost && !isCurrent && !isRevoked;
  const lastSyncText = lastSyncAt ? t('devices.lastSync', { time: formatInstant(lastSyncAt) }) : undefined;
  const hostBadge = isHost ? <Badge label={t('devices.host')} /> : undefined;

  async function confirmRevocation(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('devices.revokeTitle', { code }),
      message: t('devices.revokeMessage'),
      confirmLabel: t('common:remove'),
      isDestructive: true,
    });
    if (isConfirmed) runCommand({ deviceId: id });
  }

  return (
    <ListRow
      title={code ? t('devices.name', { code }) : t('devices.computer')}
      boldTitle
      subtitle={isCurrent ? t('devices.current') : lastSyncText}
      icon={code ? 'cellphone' : 'monitor'}
      iconColor={isRevoked ? 'secondaryText' : 'primary'}
      value={isRevoked ? <Badge tone="warning" label={t('devices.revoked')} /> : hostBadge}
      trailing={
        canRevoke && (
          <IconButton
            icon="link-off"
            color="error"
            label={t('devices.revoke', { code })}
            onPress={() => void confirmRevocation()}
          />
        )
      }
    />
  );
}

export function DeviceList({ devices }: { devices: SyncDevice[] }): ReactElement {
  const { t } = useTranslation('sync');
  return (
    <Section title={t('devices.title')}>
      <CardList>
        {devices.map((device) => (
          <DeviceRow key={device.id} {...device} />
        ))}
      </CardList>
    </Section>
  );
}
