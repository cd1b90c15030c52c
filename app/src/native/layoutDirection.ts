import { I18nManager } from 'react-native';
import Restart from 'react-native-restart';

export function applyLayoutDirection(direction: 'rtl' | 'ltr'): void {
  const isRtl = direction === 'rtl';
  // Both flags are set, so the app's language overrides the phone's in either direction.
  I18nManager.allowRTL(isRtl);
  I18nManager.forceRTL(isRtl);
  if (I18nManager.isRTL !== isRtl) Restart.restart();
}
