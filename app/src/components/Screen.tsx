import { DrawerActions, useNavigation } from '@react-navigation/native';
import { createContext, use, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from './IconButton';
import { ScreenLayout, type ScreenLayoutProps } from './ScreenLayout';

/** True inside Home and inside a screen that was opened from the drawer. */
export const TopLevelScreenContext = createContext(false);

export function Screen(props: Omit<ScreenLayoutProps, 'navigationButton'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const navigationButton = use(TopLevelScreenContext) ? (
    <IconButton icon="menu" label={t('menu')} onPress={() => navigation.dispatch(DrawerActions.openDrawer())} />
  ) : (
    <IconButton icon="arrow-left" label={t('back')} onPress={() => navigation.goBack()} />
  );
  return <ScreenLayout {...props} navigationButton={navigationButton} />;
}
