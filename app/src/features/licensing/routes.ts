import type { ScreenDefinitions } from '../../navigation/screenDefinition';
import { ActivationPaymentScreen } from './ActivationPaymentScreen';
import { ActivationScreen } from './ActivationScreen';

export type LicensingRoutes = {
  Activation: undefined;
  ActivationPayment: { paymentUrl: string; allowedOrigin: string };
};

export const licensingScreens: ScreenDefinitions<LicensingRoutes> = {
  Activation: {
    getComponent: () => ActivationScreen,
    permission: 'license.manage',
    menuEntry: { section: 'appSettings', order: 80, icon: 'key-outline', getLabel: (t) => t('licensing:title') },
  },
  ActivationPayment: { getComponent: () => ActivationPaymentScreen, permission: 'license.manage' },
};
