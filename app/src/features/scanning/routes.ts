import type { ScreenDefinitions } from '../../navigation/screenDefinition';
import { ScaleLabelSettingsScreen } from './ScaleLabelSettingsScreen';

export type ScanningRoutes = { ScaleLabelSettings: undefined };

export const scanningScreens: ScreenDefinitions<ScanningRoutes> = {
  ScaleLabelSettings: {
    getComponent: () => ScaleLabelSettingsScreen,
    permission: 'settings.manage',
    menuEntry: { section: 'hardwareSettings', order: 45, icon: 'scale', getLabel: (t) => t('scanning:scale.title') },
  },
};
