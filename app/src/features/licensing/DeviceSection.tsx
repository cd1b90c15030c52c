import type { DeviceRequest } from '@retail/common/api';
import { addAccountDevice, removeAccountDevice, type AccountOverview } from '@retail/core/services/licensing';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { CardList } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/format/useFormat';
import { useCommand } from '../../hooks/useCommand';
import { useDialogs } from '../../hooks/useDialogs';
import { useSession } from '../../hooks/useSession';
import { useServerCommand } from './useServerCommand';

export function DeviceSection({
  overview: { state, unregisteredDevices },
}: {
  overview: AccountOverview;
}): ReactElement | null {
  const { t } = useTranslation(['licensing', 'common']);
  const { formatInstant } = useFormat();
  const { requestConfirmation } = useDialogs();
  const { deviceId: currentDeviceId } = useSession();
  const addCommand = useCommand(useServerCommand(addAccountDevice));
  const removeCommand = useCommand(useServerCommand(removeAccountDevice));

  function confirmRemoval({ deviceId, deviceName }: DeviceRequest): void {
    void requestConfirmation({
      title: t('devices.removeTitle', { name: deviceName }),
      message: t('devices.removeMessage'),
      confirmLabel: t('common:remove'),
      isDestructive: true,
    }).then((isConfirmed) => isConfirmed && removeCommand.runCommand(deviceId));
  }

  if (!state) return null;
  const ratio = t('usage.ratio', { used: state.devices.length, limit: state.license.deviceLimit });
  return (
    <Section title={t('devices.title')} action={<Text color="secondaryText">{ratio}</Text>}>
      <CardList>
        {state.devices.map(({ deviceId, deviceName, registeredAt }) => (
          <ListRow
            key={deviceId}
            icon="cellphone"
            title={t('devices.name', { name: deviceName })}
            boldTitle
            subtitle={
              deviceId === currentDeviceId
                ? t('devices.current')
                : t('devices.addedAt', { instant: formatInstant(Date.parse(registeredAt)) })
            }
            trailing={
              deviceId !== currentDeviceId && (
                <IconButton
                  icon="trash-can-outline"
                  color="secondaryText"
                  label={t('devices.remove', { name: deviceName })}
                  onPress={() => confirmRemoval({ deviceId, deviceName })}
                  disabled={removeCommand.isPending}
                />
              )
            }
          />
        ))}
        {unregisteredDevices.map(({ deviceId, deviceName }) => (
          <ListRow
            key={deviceId}
            icon="cellphone-off"
            iconColor="secondaryText"
            title={t('devices.name', { name: deviceName })}
            boldTitle
            subtitle={deviceId === currentDeviceId ? t('devices.current') : undefined}
            trailing={
              <IconButton
                icon="plus"
                color="primary"
                label={t('devices.add', { name: deviceName })}
                onPress={() => addCommand.runCommand(deviceId)}
                disabled={addCommand.isPending}
              />
            }
          >
            <Badge tone="warning" label={t('devices.unregistered')} />
          </ListRow>
        ))}
      </CardList>
    </Section>
  );
}
