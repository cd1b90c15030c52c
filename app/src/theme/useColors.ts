import { useTheme } from 'react-native-paper';
import { DARK_COLORS, LIGHT_COLORS, type Colors } from './tokens';

export function useColors(): Colors {
  return useTheme().dark ? DARK_COLORS : LIGHT_COLORS;
}
