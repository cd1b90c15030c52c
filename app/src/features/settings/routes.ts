import type { ScreenDefinitions } from '../../navigation/screenDefinition';
import { ChangePinScreen } from './ChangePinScreen';
import { SettingsScreen } from './SettingsScreen';
import { ShopSettingsScreen } from './ShopSettingsScreen';

export type SettingsRoutes = { Settings: undefined; ShopSettings: undefined; ChangePin: undefined };

export const settingsScreens: ScreenDefinitions<SettingsRoutes> = {
  Settings: {
    getComponent: () => SettingsScreen,
    permission: 'anyUser',
    menuEntry: { section: 'tools', order: 90, icon: 'cog-outline', getLabel: (t) => t('settings:title') },
  },
  ShopSettings: {
    getComponent: () => ShopSettingsScreen,
    permission: 'settings.manage',
    menuEntry: { section: 'shopSettings', order: 0, icon: 'storefront-outline', getLabel: (t) => t('settings:shop') },
  },
  ChangePin: {
    getComponent: () => ChangePinScreen,
    permission: 'anyUser',
    menuEntry: {
      section: 'appSettings',
      order: 70,
      icon: 'form-textbox-password',
      getLabel: (t) => t('settings:changePin'),
    },
  },
};
