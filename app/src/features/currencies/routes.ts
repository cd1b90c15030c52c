import type { ScreenDefinitions } from '../../navigation/screenDefinition';
import { CurrenciesScreen } from './CurrenciesScreen';
import { CurrencyScreen } from './CurrencyScreen';
import { NewCurrencyScreen } from './NewCurrencyScreen';
import { RateHistoryScreen } from './RateHistoryScreen';

export type CurrenciesRoutes = {
  Currencies: undefined;
  NewCurrency: undefined;
  Currency: { code: string };
  RateHistory: { code: string };
};

export const currenciesScreens: ScreenDefinitions<CurrenciesRoutes> = {
  Currencies: {
    getComponent: () => CurrenciesScreen,
    permission: 'currencies.manage',
    menuEntry: { section: 'shopSettings', order: 20, icon: 'currency-usd', getLabel: (t) => t('currencies:title') },
  },
  NewCurrency: { getComponent: () => NewCurrencyScreen, permission: 'currencies.manage' },
  Currency: { getComponent: () => CurrencyScreen, permission: 'currencies.manage' },
  RateHistory: { getComponent: () => RateHistoryScreen, permission: 'currencies.manage' },
};
