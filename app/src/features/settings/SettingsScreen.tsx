import { CommonActions } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../components/Card';
import { ChipGroup } from '../../components/Chip';
import { FieldFrame } from '../../components/form/FieldFrame';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useDialogs } from '../../hooks/useDialogs';
import { preferencesSchema, usePreferences, type Preferences } from '../../hooks/usePreferences';
import { LANGUAGE_NAMES, LANGUAGES } from '../../i18n/createI18n';
import { useMenuEntries } from '../../navigation/menuEntries';
import { SETTINGS_SECTIONS, useAppNavigation } from '../../navigation/screenDefinition';

const THEMES = preferencesSchema.shape.theme.unwrap().options;

function SettingsSection({ section }: { section: (typeof SETTINGS_SECTIONS)[number] }): ReactElement | null {
  const { t, i18n } = useTranslation('settings');
  const navigation = useAppNavigation();
  const entries = useMenuEntries(section);
  if (entries.length === 0) return null;
  return (
    <Section title={t(`sections.${section}`)}>
      <CardList>
        {entries.map(({ routeName, icon, getLabel }) => (
          <ListRow
            key={routeName}
            icon={icon}
            title={getLabel(i18n.t)}
            showsChevron
            onPress={() => navigation.dispatch(CommonActions.navigate(routeName))}
          />
        ))}
      </CardList>
    </Section>
  );
}

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const { showError } = useDialogs();
  const preferences = usePreferences();

  function savePreferences(changes: Partial<Preferences>): void {
    preferences.updatePreferences(changes).catch(showError);
  }

  return (
    <Screen title={t('title')}>
      <FieldFrame label={t('language')} hint={t('languageHint')}>
        <ChipGroup
          options={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
          value={preferences.language}
          onChange={(language) => savePreferences({ language })}
        />
      </FieldFrame>
      <FieldFrame label={t('theme')}>
        <ChipGroup
          options={THEMES.map((value) => ({ value, label: t(`themes.${value}`) }))}
          value={preferences.theme}
          onChange={(theme) => savePreferences({ theme })}
        />
      </FieldFrame>
      {SETTINGS_SECTIONS.map((section) => (
        <SettingsSection key={section} section={section} />
      ))}
    </Screen>
  );
}
