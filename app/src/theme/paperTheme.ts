import { configureFonts, DefaultTheme, type MD3Theme } from 'react-native-paper';
import { DARK_COLORS, FONT_FAMILIES, LIGHT_COLORS, type Colors } from './tokens';

// Paper's Babel plugin cannot map `MD3LightTheme` or `MD3DarkTheme`, so importing one loads every component at start-up.
function createPaperTheme(colors: Colors, inverse: Colors): MD3Theme {
  const { primary, onPrimary, primaryContainer, surface, text } = colors;
  return {
    ...DefaultTheme,
    fonts: configureFonts({ config: { fontFamily: FONT_FAMILIES.regular, fontWeight: '400', letterSpacing: 0 } }),
    colors: {
      ...DefaultTheme.colors,
      primary,
      onPrimary,
      primaryContainer,
      onPrimaryContainer: primary,
      secondary: primary,
      onSecondary: onPrimary,
      secondaryContainer: primaryContainer,
      onSecondaryContainer: primary,
      tertiary: primary,
      onTertiary: onPrimary,
      tertiaryContainer: primaryContainer,
      onTertiaryContainer: primary,
      background: colors.background,
      onBackground: text,
      surface,
      onSurface: text,
      surfaceVariant: colors.outline,
      onSurfaceVariant: colors.secondaryText,
      surfaceDisabled: colors.outline,
      onSurfaceDisabled: colors.secondaryText,
      outline: colors.outline,
      outlineVariant: colors.outline,
      error: colors.error,
      errorContainer: colors.errorContainer,
      onErrorContainer: colors.error,
      inverseSurface: inverse.surface,
      inverseOnSurface: inverse.text,
      inversePrimary: inverse.primary,
      backdrop: colors.backdrop,
      elevation: {
        level0: 'transparent',
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}

export const LIGHT_PAPER_THEME = createPaperTheme(LIGHT_COLORS, DARK_COLORS);
export const DARK_PAPER_THEME = { ...createPaperTheme(DARK_COLORS, LIGHT_COLORS), dark: true };
