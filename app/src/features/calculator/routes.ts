import type { ScreenDefinitions } from '../../navigation/screenDefinition';
import { CalculatorScreen } from './CalculatorScreen';

export type CalculatorRoutes = { Calculator: undefined };

export const calculatorScreens: ScreenDefinitions<CalculatorRoutes> = {
  Calculator: {
    getComponent: () => CalculatorScreen,
    permission: 'anyUser',
    menuEntry: {
      section: 'tools',
      order: 60,
      icon: 'calculator-variant-outline',
      getLabel: (t) => t('calculator:title'),
    },
  },
};
