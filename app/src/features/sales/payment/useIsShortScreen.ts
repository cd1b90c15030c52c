import { useWindowDimensions } from 'react-native';

const MIN_FULL_LAYOUT_HEIGHT = 800;

/** True when the payment screen must be compact for its keypad to fit without scrolling. */
export function useIsShortScreen(): boolean {
  return useWindowDimensions().height < MIN_FULL_LAYOUT_HEIGHT;
}
