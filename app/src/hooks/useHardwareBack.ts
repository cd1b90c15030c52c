import { use, useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';
import { ScreenVisibilityContext } from './useServiceQuery';

/** Handles Android's back button while the screen is visible. The component that mounted last has priority. */
export function useHardwareBack(onBack: () => void): void {
  const isVisible = use(ScreenVisibilityContext);
  const handleBack = useEffectEvent(() => {
    if (isVisible) onBack();
    return isVisible;
  });
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBack());
    return () => subscription.remove();
  }, []);
}
