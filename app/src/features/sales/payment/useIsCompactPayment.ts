import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSessionState } from '../../../hooks/useSession';

const MIN_FULL_LAYOUT_HEIGHT = 730;
const CURRENCY_CHOICE_HEIGHT = 56;

/** True when the payment screen must be compact for its keypad to fit without scrolling. */
export function useIsCompactPayment(): boolean {
  const { top, bottom } = useSafeAreaInsets();
  const extraHeight = useSessionState().currencies.length > 1 ? CURRENCY_CHOICE_HEIGHT : 0;
  return useWindowDimensions().height - top - bottom < MIN_FULL_LAYOUT_HEIGHT + extraHeight;
}
