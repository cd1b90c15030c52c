import { I18nManager } from 'react-native';

const STORAGE_KEY = 'layoutDirection';

export const layoutDirection = sessionStorage.getItem(STORAGE_KEY) ?? 'rtl';

// react-native-web's I18nManager always reports left to right.
const isRTL = layoutDirection === 'rtl';
Object.assign(I18nManager, { isRTL, getConstants: () => ({ isRTL }) });
document.documentElement.dir = layoutDirection;

export function applyLayoutDirection(direction: 'rtl' | 'ltr'): void {
  if (direction === layoutDirection) return;
  sessionStorage.setItem(STORAGE_KEY, direction);
  location.reload();
}
