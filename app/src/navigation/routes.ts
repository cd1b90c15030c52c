import { calculatorScreens, type CalculatorRoutes } from '../features/calculator/routes';
import { currenciesScreens, type CurrenciesRoutes } from '../features/currencies/routes';
import { documentsScreens, type DocumentsRoutes } from '../features/documents/routes';
import { homeScreens, type HomeRoutes } from '../features/home/routes';
import { invoicesScreens, type InvoicesRoutes } from '../features/invoices/routes';
import { itemsScreens, type ItemsRoutes } from '../features/items/routes';
import { partiesScreens, type PartiesRoutes } from '../features/parties/routes';
import { purchasesScreens, type PurchasesRoutes } from '../features/purchases/routes';
import { reportsScreens, type ReportsRoutes } from '../features/reports/routes';
import { salesScreens, type SalesRoutes } from '../features/sales/routes';
import { settingsScreens, type SettingsRoutes } from '../features/settings/routes';
import { shiftsScreens, type ShiftsRoutes } from '../features/shifts/routes';
import { stockScreens, type StockRoutes } from '../features/stock/routes';
import { usersScreens, type UsersRoutes } from '../features/users/routes';

/** The parameters of every screen, by route name. */
export type RouteParameters = CalculatorRoutes &
  CurrenciesRoutes &
  DocumentsRoutes &
  HomeRoutes &
  InvoicesRoutes &
  ItemsRoutes &
  PartiesRoutes &
  PurchasesRoutes &
  ReportsRoutes &
  SalesRoutes &
  SettingsRoutes &
  ShiftsRoutes &
  StockRoutes &
  UsersRoutes;

export const SCREEN_DEFINITIONS = {
  ...calculatorScreens,
  ...currenciesScreens,
  ...documentsScreens,
  ...homeScreens,
  ...invoicesScreens,
  ...itemsScreens,
  ...partiesScreens,
  ...purchasesScreens,
  ...reportsScreens,
  ...salesScreens,
  ...settingsScreens,
  ...shiftsScreens,
  ...stockScreens,
  ...usersScreens,
};
