import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const MIN_FULL_LAYOUT_HEIGHT = 750;

/** True when the payment screen must be compact for its keypad to fit without scrolling. */
export function useIsCompactPayment(): boolean {
  const { top, bottom } = useSafeAreaInsets();
  return useWindowDimensions().height - top - bottom < MIN_FULL_LAYOUT_HEIGHT;
}
