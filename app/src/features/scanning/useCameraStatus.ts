import { useCallback, useEffect, useRef, useState } from 'react';
import { AppState, Linking } from 'react-native';
import { usePlatform } from '../../hooks/usePlatform';

type CameraStatus = 'pending' | 'ready' | 'denied' | 'failed';

interface CameraState {
  status: CameraStatus;
  isInForeground: boolean;
  reportFailure: () => void;
  openSettings: () => void;
}

/** Requests the camera permission, and checks it again when the user returns from the system settings. */
export function useCameraStatus(): CameraState {
  const { camera } = usePlatform();
  const [status, setStatus] = useState<CameraStatus>('pending');
  const [isInForeground, setIsInForeground] = useState(true);
  // Android's permission prompt also sends the app to the background, so a request on every return would repeat it.
  const isInSettings = useRef(false);
  const reportFailure = useCallback(() => setStatus('failed'), []);

  useEffect(() => {
    function requestPermission(): void {
      isInSettings.current = false;
      camera.requestPermission().then((isGranted) => setStatus(isGranted ? 'ready' : 'denied'), reportFailure);
    }
    requestPermission();
    const subscription = AppState.addEventListener('change', (appState) => {
      setIsInForeground(appState === 'active');
      if (appState === 'active' && isInSettings.current) requestPermission();
    });
    return () => subscription.remove();
  }, [camera, reportFailure]);

  function openSettings(): void {
    isInSettings.current = true;
    void Linking.openSettings();
  }

  return { status, isInForeground, reportFailure, openSettings };
}
