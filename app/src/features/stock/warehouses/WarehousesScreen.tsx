import { MAIN_WAREHOUSE_ID, type Device, type Warehouse } from '@retail/core/domain';
import {
  deleteWarehouse,
  listWarehouses,
  saveWarehouse,
  setDefaultWarehouse,
  type WarehouseSummary,
} from '@retail/core/services/warehouses';
import { compact } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Banner } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { CardList } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { NameSheet } from '../../../components/NameSheet';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { Sheet } from '../../../components/Sheet';
import { useFormat } from '../../../hooks/format/useFormat';
import { useCommand } from '../../../hooks/useCommand';
import { useConfirmedDeletion } from '../../../hooks/useConfirmedDeletion';
import { useServiceQuery } from '../../../hooks/useServiceQuery';
import { useSessionState } from '../../../hooks/useSession';
import { useAppNavigation } from '../../../navigation/screenDefinition';
import { DeviceAssignment } from './DeviceAssignment';

function WarehouseNameSheet({ warehouse, onDismiss }: { warehouse?: Warehouse; onDismiss: () => void }): ReactElement {
  const { t } = useTranslation(['stock', 'common']);
  const { getWarehouseName } = useFormat();
  return (
    <NameSheet
      title={t(warehouse ? 'warehouses.rename' : 'warehouses.add')}
      label={t('common:name')}
      command={saveWarehouse}
      record={warehouse && { id: warehouse.id, name: getWarehouseName(warehouse) }}
      onDismiss={onDismiss}
    />
  );
}

interface WarehouseActionSheetProps {
  warehouse: Warehouse;
  /** Those of the whole shop. */
  devices: Device[];
  onDismiss: () => void;
}

function WarehouseActionSheet({ warehouse, devices, onDismiss }: WarehouseActionSheetProps): ReactElement {
  const { t } = useTranslation(['stock', 'common']);
  const { device } = useSessionState();
  const navigation = useAppNavigation();
  const name = useFormat().getWarehouseName(warehouse);
  const [isRenaming, setIsRenaming] = useState(false);
  const selectCommand = useCommand(setDefaultWarehouse, { onSuccess: onDismiss });
  const restoreCommand = useCommand(saveWarehouse, { onSuccess: onDismiss });
  const confirmDeletion = useConfirmedDeletion(deleteWarehouse, t('warehouses.deleteMessage'), onDismiss);
  const { id, isDeleted } = warehouse;

  function openStock(): void {
    onDismiss();
    navigation.navigate('WarehouseStock', { warehouseId: id });
  }

  if (isRenaming) return <WarehouseNameSheet warehouse={warehouse} onDismiss={onDismiss} />;
  return (
    <Sheet title={name} onDismiss={onDismiss}>
      <CardList>
        <ListRow title={t('operations.stock')} icon="format-list-bulleted" showsChevron onPress={openStock} />
        {isDeleted && (
          <ListRow
            title={t('warehouses.restore')}
            icon="restore"
            onPress={() => restoreCommand.runCommand({ id, name })}
          />
        )}
        {!isDeleted && devices.length <= 1 && id !== device.warehouseId && (
          <ListRow
            title={t('warehouses.makeDefault')}
            subtitle={t('warehouses.makeDefaultHint')}
            icon="cellphone-check"
            onPress={() => selectCommand.runCommand(id)}
          />
        )}
        <ListRow title={t('warehouses.rename')} icon="pencil-outline" onPress={() => setIsRenaming(true)} />
        {!isDeleted && id !== MAIN_WAREHOUSE_ID && (
          <ListRow
            title={t('common:delete')}
            icon="trash-can-outline"
            iconColor="error"
            onPress={() => confirmDeletion({ id, name })}
          />
        )}
      </CardList>
      {!isDeleted && devices.length > 1 && (
        <DeviceAssignment warehouse={warehouse} devices={devices} onAssigned={onDismiss} />
      )}
    </Sheet>
  );
}

export function WarehousesScreen(): ReactElement {
  const { t } = useTranslation('stock');
  const { device, warehouses } = useSessionState();
  const { getWarehouseName } = useFormat();
  const [isAdding, setIsAdding] = useState(false);
  const [selectedWarehouse, setSelectedWarehouse] = useState<Warehouse | null>(null);
  const query = useServiceQuery(listWarehouses, undefined);
  const shopDevices = query.data?.flatMap((summary) => summary.devices) ?? [];

  function renderRow({ warehouse, itemCount, devices }: WarehouseSummary): ReactElement {
    return (
      <ListRow
        key={warehouse.id}
        title={getWarehouseName(warehouse)}
        boldTitle
        subtitle={compact([
          t('itemCount', { count: itemCount }),
          shopDevices.length > 1 &&
            devices.length > 0 &&
            t('branches.devices', { codes: devices.map(({ code }) => code).join(' · ') }),
        ]).join('\n')}
        icon="warehouse"
        showsChevron
        onPress={() => setSelectedWarehouse(warehouse)}
      >
        {warehouse.id === device.warehouseId && <Badge label={t('warehouses.default')} />}
        {warehouse.isDeleted && <Badge tone="warning" label={t('warehouses.deleted')} />}
      </ListRow>
    );
  }

  return (
    <Screen
      title={t('warehouses.title')}
      footer={<Button icon="plus" label={t('warehouses.add')} onPress={() => setIsAdding(true)} />}
    >
      {warehouses.length === 1 && <Banner message={t('warehouses.singleHint')} />}
      <QueryView query={query}>{(summaries) => <CardList>{summaries.map(renderRow)}</CardList>}</QueryView>
      {isAdding && <WarehouseNameSheet onDismiss={() => setIsAdding(false)} />}
      {selectedWarehouse && (
        <WarehouseActionSheet
          warehouse={selectedWarehouse}
          devices={shopDevices}
          onDismiss={() => setSelectedWarehouse(null)}
        />
      )}
    </Screen>
  );
}
