import { use, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Vibration, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { usePlatform } from '../../hooks/usePlatform';
import { ScreenVisibilityContext } from '../../hooks/useServiceQuery';
import { LockContext } from '../../hooks/useSession';
import { CORNER_RADIUS, DARK_COLORS, SPACING } from '../../theme/tokens';
import { CameraFallback } from './CameraFallback';
import { createRepeatFilter } from './createRepeatFilter';
import { useCameraStatus } from './useCameraStatus';

const VIBRATION_MS = 60;

interface ScannerPanelProps {
  /** Called once when a barcode enters the view, and again only after it has left. */
  onScan: (text: string) => void;
  onClose?: () => void;
  /** Ignores barcodes, as while a sheet asks about the previous one. */
  isPaused?: boolean;
  height?: number;
}

/** A camera that stays open between scans. Without a camera, the user types the barcode. */
export function ScannerPanel({ onScan, onClose, isPaused, height = 148 }: ScannerPanelProps): ReactElement {
  const { t } = useTranslation('scanning');
  const { camera, clock } = usePlatform();
  const lockControls = use(LockContext);
  const isScreenVisible = use(ScreenVisibilityContext);
  const { status, isInForeground, reportFailure, openSettings } = useCameraStatus();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isNewScan] = useState(createRepeatFilter);

  function handleFrame(text: string): void {
    if (!isNewScan(text, clock.now()) || isPaused) return;
    Vibration.vibrate(VIBRATION_MS);
    lockControls?.reportActivity();
    onScan(text);
  }

  if (status === 'denied' || status === 'failed') {
    return <CameraFallback reason={status} onSubmit={onScan} onOpenSettings={openSettings} onClose={onClose} />;
  }
  return (
    <View style={[styles.panel, { height }]}>
      {status === 'ready' && (
        <camera.BarcodeScanner
          isActive={isScreenVisible && isInForeground}
          isTorchOn={isTorchOn}
          onScan={handleFrame}
          onError={reportFailure}
        />
      )}
      <View style={styles.viewfinder} />
      <View style={styles.buttons}>
        {onClose && <IconButton tonal icon="close" label={t('closeCamera')} onPress={onClose} />}
        <IconButton
          tonal
          icon={isTorchOn ? 'flashlight-off' : 'flashlight'}
          label={t(isTorchOn ? 'torchOff' : 'torchOn')}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: CORNER_RADIUS,
    overflow: 'hidden',
    backgroundColor: DARK_COLORS.surface,
  },
  viewfinder: { flex: 1, pointerEvents: 'none', borderRadius: 10, borderWidth: 2, borderColor: DARK_COLORS.primary },
  buttons: { justifyContent: 'space-between' },
});
