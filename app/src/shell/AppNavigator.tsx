import { createDrawerNavigator } from '@react-navigation/drawer';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { hasPermission, type User } from '@retail/core/domain';
import { sortBy } from 'es-toolkit';
import { useMemo, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { usePreferences } from '../hooks/usePreferences';
import { useSessionState } from '../hooks/useSession';
import { MenuEntriesContext, type PermittedMenuEntry } from '../navigation/menuEntries';
import type { RouteName, ScreenDefinition } from '../navigation/screenDefinition';
import { useColors } from '../theme/useColors';
import { DrawerContent } from './DrawerContent';
import { SCREEN_DEFINITIONS } from './routes';
import { ScreenFrame } from './ScreenFrame';

const MAX_DRAWER_WIDTH = 328;

const Drawer = createDrawerNavigator();
const Stack = createNativeStackNavigator();
const SCREENS = Object.entries(SCREEN_DEFINITIONS) as [RouteName, ScreenDefinition][];

function listMenuEntries(user: User): PermittedMenuEntry[] {
  const entries = SCREENS.flatMap(([routeName, { menuEntry, permission }]) =>
    menuEntry && hasPermission(user, permission) ? [{ ...menuEntry, routeName }] : [],
  );
  return sortBy(entries, ['order']);
}

function ScreenStack(): ReactElement {
  return (
    <Stack.Navigator initialRouteName="Home" screenOptions={{ headerShown: false }}>
      {SCREENS.map(([name, definition]) => (
        <Stack.Screen
          key={name}
          name={name}
          getComponent={definition.getComponent as () => ComponentType}
          layout={({ children }) => <ScreenFrame definition={definition}>{children}</ScreenFrame>}
        />
      ))}
    </Stack.Navigator>
  );
}

/** One stack inside the drawer. A drawer entry replaces everything above Home, so back always leads to Home. */
export function AppNavigator(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { direction } = usePreferences();
  const drawerWidth = Math.min(MAX_DRAWER_WIDTH, 0.9 * useWindowDimensions().width);
  const { user } = useSessionState();
  const menuEntries = useMemo(() => listMenuEntries(user), [user]);
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      colors: { ...DefaultTheme.colors, ...colors, card: colors.surface, border: colors.outline },
    }),
    [colors],
  );

  return (
    <MenuEntriesContext value={menuEntries}>
      <NavigationContainer theme={theme} direction={direction} documentTitle={{ enabled: false }}>
        <Drawer.Navigator
          drawerContent={(props) => <DrawerContent {...props} />}
          screenOptions={{
            headerShown: false,
            drawerType: 'front',
            swipeEdgeWidth: 0,
            overlayColor: colors.backdrop,
            drawerStyle: { width: drawerWidth, backgroundColor: colors.background, overflow: 'hidden' },
            overlayAccessibilityLabel: t('closeMenu'),
          }}
        >
          <Drawer.Screen name="Stack" component={ScreenStack} />
        </Drawer.Navigator>
      </NavigationContainer>
    </MenuEntriesContext>
  );
}
