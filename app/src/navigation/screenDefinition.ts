import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { AccessRule } from '@retail/core/domain';
import type { i18n } from 'i18next';
import type { ComponentType } from 'react';
import type { IconName } from '../theme/tokens';

/** `shell/routes.ts` declares the routes of every feature in `RootParamList`. */
export type RouteName = keyof ReactNavigation.RootParamList;
/** The parameters of every screen, by route name. */
export type RouteParameters = { [Name in RouteName]: ReactNavigation.RootParamList[Name] };
export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<RouteParameters, Name>;

/** The drawer's titled sections, in order. */
export const DRAWER_SECTIONS = ['selling', 'stock', 'money', 'management'] as const;

/** The sections of the Settings screen, in order. */
export const SETTINGS_SECTIONS = ['shopSettings', 'hardwareSettings', 'dataSettings', 'appSettings'] as const;

export interface MenuEntry {
  /** `tools` is the row at the bottom of the drawer. */
  section: (typeof DRAWER_SECTIONS)[number] | 'tools' | (typeof SETTINGS_SECTIONS)[number];
  /** The sort key within `section`. */
  order: number;
  icon: IconName;
  getLabel: (t: i18n['t']) => string;
}

export interface ScreenDefinition<Props = never> {
  /** A function, so that Metro's inline requires load a screen when it first opens. */
  getComponent: () => ComponentType<Props>;
  /** Other users do not see the menu entry, and get a refusal instead of the screen. */
  permission: AccessRule;
  menuEntry?: MenuEntry;
}

export type ScreenDefinitions<Parameters> = {
  [Name in keyof Parameters & RouteName]: ScreenDefinition<ScreenProps<Name>>;
};

export function useAppNavigation(): NativeStackNavigationProp<RouteParameters> {
  return useNavigation();
}
