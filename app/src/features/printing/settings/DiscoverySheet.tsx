import type { DiscoveredDevice, Printer } from '@retail/core/services/printing';
import { sortBy } from 'es-toolkit';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { CardList } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { EmptyState } from '../../../components/States';
import { Text } from '../../../components/Text';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { usePlatform } from '../../../hooks/usePlatform';
import { useErrorAction } from '../PrintFailures';

interface ScanState {
  devices: DiscoveredDevice[];
  isScanning: boolean;
  error: unknown;
}

const INITIAL_STATE: ScanState = { devices: [], isScanning: true, error: null };

function addDevice(state: ScanState, device: DiscoveredDevice): ScanState {
  if (state.devices.some(({ id }) => id === device.id)) return state;
  return { ...state, devices: sortBy([...state.devices, device], [({ isKnownPrinter }) => !isKnownPrinter]) };
}

function useDeviceScan(): ScanState & { restartScan: () => void } {
  const { transport } = usePlatform().printing;
  const [state, setState] = useState(INITIAL_STATE);
  const { isScanning } = state;

  useEffect(() => {
    if (!isScanning) return;
    const controller = new AbortController();
    const finishScan = (error: unknown): void => setState((current) => ({ ...current, isScanning: false, error }));
    transport
      .scanDevices((device) => setState((current) => addDevice(current, device)), controller.signal)
      .then(() => finishScan(null), finishScan);
    return () => controller.abort();
  }, [transport, isScanning]);

  return { ...state, restartScan: () => setState((current) => (current.isScanning ? current : INITIAL_STATE)) };
}

interface DiscoverySheetProps {
  title: string;
  onSelect: (printer: Printer) => void;
  onDismiss: () => void;
}

export function DiscoverySheet({ title, onSelect, onDismiss }: DiscoverySheetProps): ReactElement {
  const { t } = useTranslation('printing', { keyPrefix: 'discovery' });
  const getErrorMessage = useErrorMessage();
  const { devices, isScanning, error, restartScan } = useDeviceScan();
  const errorAction = useErrorAction(error);
  const searchButton = (
    <Button
      variant="tonal"
      label={t(isScanning ? 'searching' : 'searchAgain')}
      isPending={isScanning}
      onPress={restartScan}
    />
  );

  return (
    <Sheet title={title} onDismiss={onDismiss} footer={searchButton}>
      {error ? (
        <Banner tone="warning" message={getErrorMessage(error)}>
          {errorAction && <Button variant="text" {...errorAction} />}
        </Banner>
      ) : (
        <Text variant="label" color="secondaryText">
          {t('hint')}
        </Text>
      )}
      {devices.length > 0 && (
        <CardList>
          {devices.map(({ id, name, isKnownPrinter }) => (
            <ListRow
              key={id}
              icon={isKnownPrinter ? 'printer-outline' : 'bluetooth'}
              title={name}
              boldTitle={isKnownPrinter}
              subtitle={isKnownPrinter ? undefined : t('otherDevice')}
              onPress={() => onSelect({ id, name })}
            />
          ))}
        </CardList>
      )}
      {devices.length === 0 && !isScanning && !error && (
        <EmptyState icon="printer-off-outline" title={t('emptyTitle')} />
      )}
    </Sheet>
  );
}
