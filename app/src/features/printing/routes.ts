import type { LabelSource } from '@retail/core/services/printing';
import type { ScreenDefinitions } from '../../navigation/screenDefinition';
import { LabelsScreen } from './labels/LabelsScreen';
import { PrinterSettingsScreen } from './settings/PrinterSettingsScreen';

export type PrintingRoutes = {
  PrinterSettings: undefined;
  Labels: LabelSource;
};

export const printingScreens: ScreenDefinitions<PrintingRoutes> = {
  PrinterSettings: {
    getComponent: () => PrinterSettingsScreen,
    permission: 'anyUser',
    menuEntry: {
      section: 'hardwareSettings',
      order: 40,
      icon: 'printer-outline',
      getLabel: (t) => t('printing:title'),
    },
  },
  Labels: { getComponent: () => LabelsScreen, permission: 'anyUser' },
};
