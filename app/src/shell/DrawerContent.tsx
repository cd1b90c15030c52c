import type { DrawerContentComponentProps } from '@react-navigation/drawer';
import { CommonActions, getFocusedRouteNameFromRoute, NavigationContainerRefContext } from '@react-navigation/native';
import { use, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Card } from '../components/Card';
import { IconButton } from '../components/IconButton';
import { Column, Row } from '../components/Layout';
import { Text } from '../components/Text';
import { usePreferences } from '../hooks/usePreferences';
import { useLock, useSessionState } from '../hooks/useSession';
import { useMenuEntries } from '../navigation/menuEntries';
import { DRAWER_SECTIONS, type RouteName } from '../navigation/screenDefinition';
import { SPACING } from '../theme/tokens';
import { useColors } from '../theme/useColors';
import { DrawerEntries } from './DrawerEntries';

interface DrawerSectionProps {
  section: (typeof DRAWER_SECTIONS)[number];
  activeRouteName: string;
  onSelect: (routeName: RouteName) => void;
}

function DrawerSection({ section, ...props }: DrawerSectionProps): ReactElement | null {
  const { t } = useTranslation();
  const entries = useMenuEntries(section);
  if (entries.length === 0) return null;
  return (
    <Column gap="xs">
      <Text role="heading" variant="caption" color="secondaryText" bold style={styles.sectionTitle}>
        {t(`menuSections.${section}`)}
      </Text>
      <Card style={styles.section}>
        <DrawerEntries entries={entries} columnCount={3} labelVariant="caption" {...props} />
      </Card>
    </Column>
  );
}

export function DrawerContent({ navigation, state }: DrawerContentComponentProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { direction } = usePreferences();
  const tools = useMenuEntries('tools');
  const { user, settings } = useSessionState();
  const { lockApp } = useLock();
  const container = use(NavigationContainerRefContext);
  const activeRouteName = getFocusedRouteNameFromRoute(state.routes[0] ?? {}) ?? 'Home';

  function openModule(routeName: RouteName): void {
    navigation.closeDrawer();
    if (routeName === activeRouteName) return;
    // A single `reset` action, so that `usePreventRemove` can dispatch it again after the user discards a form.
    const routes = routeName === 'Home' ? [{ name: 'Home' }] : [{ name: 'Home' }, { name: routeName }];
    container?.dispatch(CommonActions.reset({ index: routes.length - 1, routes }));
  }

  const selection = { activeRouteName, onSelect: openModule };
  return (
    <Column
      role="menu"
      grow
      style={{ paddingTop: insets.top, paddingStart: direction === 'rtl' ? insets.right : insets.left }}
    >
      <Row style={styles.header}>
        <Column grow>
          <Text variant="subtitle" bold numberOfLines={1}>
            {settings.businessName}
          </Text>
          <Text
            variant="caption"
            color="secondaryText"
            numberOfLines={1}
          >{`${user.name} · ${t(`roles.${user.role}`)}`}</Text>
        </Column>
        <IconButton
          icon="account-switch-outline"
          label={t('switchUser')}
          onPress={() => {
            navigation.closeDrawer();
            lockApp();
          }}
        />
      </Row>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.sections}>
        {DRAWER_SECTIONS.map((section) => (
          <DrawerSection key={section} section={section} {...selection} />
        ))}
      </ScrollView>
      <Column
        style={[
          styles.tools,
          { backgroundColor: colors.surface, borderColor: colors.outline, paddingBottom: SPACING.xs + insets.bottom },
        ]}
      >
        <DrawerEntries entries={tools} columnCount={tools.length} labelVariant="footnote" {...selection} />
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingStart: SPACING.lg, paddingEnd: SPACING.xs, paddingVertical: SPACING.sm },
  sections: { gap: SPACING.sm, paddingHorizontal: SPACING.sm, paddingBottom: SPACING.sm },
  sectionTitle: { marginStart: SPACING.sm },
  section: { padding: SPACING.xs },
  tools: { borderTopWidth: 1, padding: SPACING.xs },
});
