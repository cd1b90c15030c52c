import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { Appearance, StatusBar, useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { Column } from '../../components/Layout';
import { usePlatform } from '../../hooks/usePlatform';
import {
  loadPreferences,
  PreferencesContext,
  preferencesSchema,
  savePreferences,
  type PreferenceControls,
  type Preferences,
} from '../../hooks/usePreferences';
import { createI18n } from '../../i18n/createI18n';
import { DARK_PAPER_THEME, LIGHT_PAPER_THEME } from '../../theme/paperTheme';

function LoadedPreferencesProvider({
  initialPreferences,
  children,
}: {
  initialPreferences: Preferences;
  children: ReactNode;
}): ReactElement {
  const platform = usePlatform();
  const systemScheme = useColorScheme();
  const [preferences, setPreferences] = useState(initialPreferences);
  const i18n = useMemo(() => createI18n(preferences.language), [preferences.language]);
  const isDark = (preferences.theme === 'system' ? systemScheme : preferences.theme) === 'dark';
  const theme = isDark ? DARK_PAPER_THEME : LIGHT_PAPER_THEME;

  const controls = useMemo(
    (): PreferenceControls => ({
      ...preferences,
      direction: preferences.language === 'ar' ? 'rtl' : 'ltr',
      async updatePreferences(changes) {
        const updated = { ...preferences, ...changes };
        await savePreferences(platform.secureStorage, updated);
        setPreferences(updated);
      },
    }),
    [platform, preferences],
  );

  useEffect(() => platform.applyLayoutDirection(controls.direction), [platform, controls.direction]);

  // Native dialogs and the keyboard follow this setting.
  useEffect(
    () => Appearance.setColorScheme(preferences.theme === 'system' ? 'auto' : preferences.theme),
    [preferences.theme],
  );

  return (
    <PreferencesContext value={controls}>
      <I18nextProvider i18n={i18n}>
        <PaperProvider theme={theme}>
          <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
          <Column grow style={{ backgroundColor: theme.colors.background }}>
            {children}
          </Column>
        </PaperProvider>
      </I18nextProvider>
    </PreferencesContext>
  );
}

/** Applies the stored language and theme. */
export function PreferencesProvider({ children }: { children: ReactNode }): ReactElement | null {
  const { secureStorage } = usePlatform();
  const [storedPreferences, setStoredPreferences] = useState<Preferences | null>(null);

  useEffect(() => {
    void loadPreferences(secureStorage)
      // With unreadable storage the defaults still let the app explain why the database does not open.
      .catch(() => preferencesSchema.parse({}))
      .then(setStoredPreferences);
  }, [secureStorage]);

  return (
    storedPreferences && (
      <LoadedPreferencesProvider initialPreferences={storedPreferences}>{children}</LoadedPreferencesProvider>
    )
  );
}
