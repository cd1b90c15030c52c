import { DrawerActions, useRoute } from '@react-navigation/native';
import { createContext, use, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { findCorrectedDocument } from '../navigation/correctionRoute';
import { useAppNavigation } from '../navigation/screenDefinition';
import { IconButton } from './IconButton';
import { ScreenLayout, type ScreenLayoutProps } from './ScreenLayout';

/** True inside Home and inside a screen that was opened from the drawer. */
export const TopLevelScreenContext = createContext(false);

interface NavigatorScreenProps extends Omit<ScreenLayoutProps, 'navigationButton' | 'onHelp'> {
  /** False on the guide's own screens. */
  hasHelp?: boolean;
}

export function Screen({ hasHelp = true, ...props }: NavigatorScreenProps): ReactElement {
  const { t } = useTranslation(['common', 'corrections']);
  const navigation = useAppNavigation();
  const route = useRoute();
  const openHelp = (): void => navigation.navigate('GuideArticle', { sourceScreen: route.name });
  const navigationButton = use(TopLevelScreenContext) ? (
    <IconButton icon="menu" label={t('menu')} onPress={() => navigation.dispatch(DrawerActions.openDrawer())} />
  ) : (
    <IconButton icon="arrow-left" label={t('back')} onPress={() => navigation.goBack()} />
  );
  const corrected = findCorrectedDocument(route);
  const title = corrected ? t('corrections:title', { number: corrected.number }) : props.title;
  return (
    <ScreenLayout
      {...props}
      title={title}
      navigationButton={navigationButton}
      onHelp={hasHelp ? openHelp : undefined}
    />
  );
}
