import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 340;

/** True when the width divided by the font scale is small: on a small phone, or on any phone with large text. */
export function useIsNarrowScreen(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
