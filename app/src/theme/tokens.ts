import type { MaterialDesignIconsIconName } from '@react-native-vector-icons/material-design-icons/static';

export const LIGHT_COLORS = {
  primary: '#0B6B57',
  onPrimary: '#FFFFFF',
  primaryContainer: '#DCF1EA',
  background: '#F5F7F6',
  surface: '#FFFFFF',
  outline: '#DFE6E3',
  text: '#14201D',
  secondaryText: '#56655F',
  warning: '#8A5300',
  warningContainer: '#FDEFD3',
  error: '#B3261E',
  errorContainer: '#FBE4E2',
  backdrop: 'rgba(15, 22, 20, 0.5)',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  primary: '#5FD3B3',
  onPrimary: '#00382C',
  primaryContainer: '#143D33',
  background: '#0F1614',
  surface: '#18221F',
  outline: '#2A3834',
  text: '#E6EEEB',
  secondaryText: '#9DB0A9',
  warning: '#F2BC66',
  warningContainer: '#3D2E10',
  error: '#F2B8B5',
  errorContainer: '#4A211F',
  backdrop: 'rgba(0, 0, 0, 0.65)',
};

/** Each name is both the file name, which Android uses, and the PostScript name, which iOS uses. */
export const FONT_FAMILIES = { regular: 'IBMPlexSansArabic-Regular', bold: 'IBMPlexSansArabic-SemiBold' };

export const TEXT_VARIANTS = {
  display: { fontSize: 32, lineHeight: 46 },
  headline: { fontSize: 22, lineHeight: 34 },
  title: { fontSize: 19, lineHeight: 30 },
  subtitle: { fontSize: 17, lineHeight: 27 },
  body: { fontSize: 15, lineHeight: 24 },
  label: { fontSize: 14, lineHeight: 22 },
  caption: { fontSize: 13, lineHeight: 20 },
  footnote: { fontSize: 11, lineHeight: 18 },
};
export type TextVariant = keyof typeof TEXT_VARIANTS;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const CORNER_RADIUS = 14;
export const MIN_TOUCH_SIZE = 48;
/** Forms and lists are centred at this width on a tablet. */
export const MAX_CONTENT_WIDTH = 640;
export const TABLET_MIN_WIDTH = 720;

export type IconName = MaterialDesignIconsIconName;
