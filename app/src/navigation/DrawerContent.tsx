import { DrawerContentScrollView, type DrawerContentComponentProps } from '@react-navigation/drawer';
import { CommonActions, getFocusedRouteNameFromRoute, NavigationContainerRefContext } from '@react-navigation/native';
import { use, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Divider } from '../components/Card';
import { Icon } from '../components/Icon';
import { IconButton } from '../components/IconButton';
import { Column, Row } from '../components/Layout';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useLock, useSessionState } from '../hooks/useSession';
import { CORNER_RADIUS, MIN_TOUCH_SIZE, SPACING } from '../theme/tokens';
import { useColors } from '../theme/useColors';
import { useMenuEntries } from './menuEntries';
import { DRAWER_SECTIONS, type MenuEntry, type RouteName } from './screenDefinition';

interface DrawerSectionProps {
  section: MenuEntry['section'];
  activeRouteName: string;
  onSelect: (routeName: RouteName) => void;
}

function DrawerSection({ section, activeRouteName, onSelect }: DrawerSectionProps): ReactElement | null {
  const { i18n } = useTranslation();
  const colors = useColors();
  const entries = useMenuEntries(section);
  if (entries.length === 0) return null;
  return (
    <>
      <Divider />
      <Column style={styles.section}>
        {entries.map(({ routeName, icon, getLabel }) => {
          const isActive = routeName === activeRouteName;
          return (
            <Touchable
              key={routeName}
              role="menuitem"
              aria-label={getLabel(i18n.t)}
              onPress={() => onSelect(routeName)}
              style={[styles.entry, isActive && { backgroundColor: colors.primaryContainer }]}
            >
              <Icon name={icon} color={isActive ? 'primary' : 'secondaryText'} />
              <Text color={isActive ? 'primary' : 'text'} bold={isActive} grow>
                {getLabel(i18n.t)}
              </Text>
            </Touchable>
          );
        })}
      </Column>
    </>
  );
}

export function DrawerContent({ navigation, state }: DrawerContentComponentProps): ReactElement {
  const { t } = useTranslation();
  const { user, settings } = useSessionState();
  const { lockApp } = useLock();
  const container = use(NavigationContainerRefContext);
  const activeRouteName = getFocusedRouteNameFromRoute(state.routes[0] ?? {}) ?? 'Home';

  function openModule(routeName: RouteName): void {
    navigation.closeDrawer();
    if (routeName === activeRouteName) return;
    // One action, so that a changed form can ask before it is left and then repeat the action.
    const routes = routeName === 'Home' ? [{ name: 'Home' }] : [{ name: 'Home' }, { name: routeName }];
    container?.dispatch(CommonActions.reset({ index: routes.length - 1, routes }));
  }

  return (
    <DrawerContentScrollView>
      <Row style={styles.header}>
        <Column grow>
          <Text variant="title" bold numberOfLines={2}>
            {settings.businessName}
          </Text>
          <Text variant="caption" color="secondaryText">{`${user.name} · ${t(`roles.${user.role}`)}`}</Text>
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
      {DRAWER_SECTIONS.map((section) => (
        <DrawerSection key={section} section={section} activeRouteName={activeRouteName} onSelect={openModule} />
      ))}
    </DrawerContentScrollView>
  );
}

const styles = StyleSheet.create({
  header: { paddingStart: SPACING.md, paddingBottom: SPACING.md },
  section: { paddingVertical: SPACING.sm },
  entry: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    borderRadius: CORNER_RADIUS,
  },
});
