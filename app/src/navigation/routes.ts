import { accountsScreens, type AccountsRoutes } from '../features/accounts/routes';
import { assistantScreens, type AssistantRoutes } from '../features/assistant/routes';
import { backupScreens, type BackupRoutes } from '../features/backup/routes';
import { calculatorScreens, type CalculatorRoutes } from '../features/calculator/routes';
import { chequesScreens, type ChequesRoutes } from '../features/cheques/routes';
import { currenciesScreens, type CurrenciesRoutes } from '../features/currencies/routes';
import { debtsScreens, type DebtsRoutes } from '../features/debts/routes';
import { documentsScreens, type DocumentsRoutes } from '../features/documents/routes';
import { expensesScreens, type ExpensesRoutes } from '../features/expenses/routes';
import { fiscalYearsScreens, type FiscalYearsRoutes } from '../features/fiscalYears/routes';
import { guideScreens, type GuideRoutes } from '../features/guide/routes';
import { homeScreens, type HomeRoutes } from '../features/home/routes';
import { invoiceReadingScreens, type InvoiceReadingRoutes } from '../features/invoiceReading/routes';
import { invoicesScreens, type InvoicesRoutes } from '../features/invoices/routes';
import { itemsScreens, type ItemsRoutes } from '../features/items/routes';
import { licensingScreens, type LicensingRoutes } from '../features/licensing/routes';
import { partiesScreens, type PartiesRoutes } from '../features/parties/routes';
import { printingScreens, type PrintingRoutes } from '../features/printing/routes';
import { profilesScreens, type ProfilesRoutes } from '../features/profiles/routes';
import { purchasesScreens, type PurchasesRoutes } from '../features/purchases/routes';
import { reportsScreens, type ReportsRoutes } from '../features/reports/routes';
import { salesScreens, type SalesRoutes } from '../features/sales/routes';
import { settingsScreens, type SettingsRoutes } from '../features/settings/routes';
import { shiftsScreens, type ShiftsRoutes } from '../features/shifts/routes';
import { spreadsheetsScreens, type SpreadsheetsRoutes } from '../features/spreadsheets/routes';
import { stockScreens, type StockRoutes } from '../features/stock/routes';
import { syncScreens, type SyncRoutes } from '../features/sync/routes';
import { usersScreens, type UsersRoutes } from '../features/users/routes';

/** The parameters of every screen, by route name. */
export type RouteParameters = AccountsRoutes &
  AssistantRoutes &
  BackupRoutes &
  CalculatorRoutes &
  ChequesRoutes &
  CurrenciesRoutes &
  DebtsRoutes &
  DocumentsRoutes &
  ExpensesRoutes &
  FiscalYearsRoutes &
  GuideRoutes &
  HomeRoutes &
  InvoiceReadingRoutes &
  InvoicesRoutes &
  ItemsRoutes &
  LicensingRoutes &
  PartiesRoutes &
  PrintingRoutes &
  ProfilesRoutes &
  PurchasesRoutes &
  ReportsRoutes &
  SalesRoutes &
  SettingsRoutes &
  ShiftsRoutes &
  SpreadsheetsRoutes &
  StockRoutes &
  SyncRoutes &
  UsersRoutes;

export const SCREEN_DEFINITIONS = {
  ...accountsScreens,
  ...assistantScreens,
  ...backupScreens,
  ...calculatorScreens,
  ...chequesScreens,
  ...currenciesScreens,
  ...debtsScreens,
  ...documentsScreens,
  ...expensesScreens,
  ...fiscalYearsScreens,
  ...guideScreens,
  ...homeScreens,
  ...invoiceReadingScreens,
  ...invoicesScreens,
  ...itemsScreens,
  ...licensingScreens,
  ...partiesScreens,
  ...printingScreens,
  ...profilesScreens,
  ...purchasesScreens,
  ...reportsScreens,
  ...salesScreens,
  ...settingsScreens,
  ...shiftsScreens,
  ...spreadsheetsScreens,
  ...stockScreens,
  ...syncScreens,
  ...usersScreens,
};
