import type { Device, Warehouse } from '@retail/core/domain';
import { assignDeviceBranch } from '@retail/core/services/warehouses';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { useFormat } from '../../../hooks/format/useFormat';
import { useStockFormat } from '../../../hooks/format/useStockFormat';
import { useCommand } from '../../../hooks/useCommand';
import { useDialogs } from '../../../hooks/useDialogs';
import { usePermission, useSessionState } from '../../../hooks/useSession';

interface DeviceAssignmentProps {
  warehouse: Warehouse;
  /** Those of the whole shop. */
  devices: Device[];
  onAssigned: () => void;
}

/** Lets the owner move the devices of other branches to `warehouse`. */
export function DeviceAssignment({ warehouse, devices, onAssigned }: DeviceAssignmentProps): ReactElement | null {
  const { t } = useTranslation('stock', { keyPrefix: 'branches' });
  const name = useFormat().getWarehouseName(warehouse);
  const { findWarehouseName } = useStockFormat();
  const { device: currentDevice } = useSessionState();
  const { requestConfirmation } = useDialogs();
  const { runCommand } = useCommand(assignDeviceBranch, { onSuccess: onAssigned });
  const canAssign = usePermission(assignDeviceBranch.permission);
  const otherDevices = devices.filter(({ warehouseId }) => warehouseId !== warehouse.id);
  if (!canAssign || otherDevices.length === 0) return null;

  async function confirmAssignment({ id, code, warehouseId }: Device): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('moveTitle', { code, name }),
      message: t('moveMessage', { name, oldName: findWarehouseName(warehouseId) }),
      confirmLabel: t('move'),
    });
    if (isConfirmed) runCommand({ deviceId: id, warehouseId: warehouse.id });
  }

  return (
    <Section title={t('assign')}>
      <CardList>
        {otherDevices.map((device) => (
          <ListRow
            key={device.id}
            icon="cellphone"
            title={t(device.id === currentDevice.id ? 'currentDevice' : 'device', { code: device.code })}
            subtitle={t('presentBranch', { name: findWarehouseName(device.warehouseId) })}
            onPress={() => void confirmAssignment(device)}
          />
        ))}
      </CardList>
    </Section>
  );
}
