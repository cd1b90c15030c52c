import { accountsScreens, type AccountsRoutes } from '../features/accounts';
import { assistantScreens, type AssistantRoutes } from '../features/assistant';
import { backupScreens, type BackupRoutes } from '../features/backup';
import { bankReconciliationScreens, type BankReconciliationRoutes } from '../features/bankReconciliation';
import { calculatorScreens, type CalculatorRoutes } from '../features/calculator';
import { chequesScreens, type ChequesRoutes } from '../features/cheques';
import { correctionsScreens, type CorrectionsRoutes } from '../features/corrections';
import { currenciesScreens, type CurrenciesRoutes } from '../features/currencies';
import { debtsScreens, type DebtsRoutes } from '../features/debts';
import { documentsScreens, type DocumentsRoutes } from '../features/documents';
import { expensesScreens, type ExpensesRoutes } from '../features/expenses';
import { fiscalYearsScreens, type FiscalYearsRoutes } from '../features/fiscalYears';
import { guideScreens, type GuideRoutes } from '../features/guide';
import { homeScreens, type HomeRoutes } from '../features/home';
import { invoiceReadingScreens, type InvoiceReadingRoutes } from '../features/invoiceReading';
import { invoicesScreens, type InvoicesRoutes } from '../features/invoices';
import { itemsScreens, type ItemsRoutes } from '../features/items';
import { licensingScreens, type LicensingRoutes } from '../features/licensing';
import { mergesScreens, type MergesRoutes } from '../features/merges';
import { partiesScreens, type PartiesRoutes } from '../features/parties';
import { printingScreens, type PrintingRoutes } from '../features/printing';
import { profilesScreens, type ProfilesRoutes } from '../features/profiles';
import { purchasesScreens, type PurchasesRoutes } from '../features/purchases';
import { reportsScreens, type ReportsRoutes } from '../features/reports';
import { reviewScreens, type ReviewRoutes } from '../features/review';
import { salesScreens, type SalesRoutes } from '../features/sales';
import { scanningScreens, type ScanningRoutes } from '../features/scanning';
import { settingsScreens, type SettingsRoutes } from '../features/settings';
import { shiftsScreens, type ShiftsRoutes } from '../features/shifts';
import { spreadsheetsScreens, type SpreadsheetsRoutes } from '../features/spreadsheets';
import { stockScreens, type StockRoutes } from '../features/stock';
import { syncScreens, type SyncRoutes } from '../features/sync';
import { usersScreens, type UsersRoutes } from '../features/users';
import { vouchersScreens, type VouchersRoutes } from '../features/vouchers';
import type { ScreenDefinitions } from '../navigation/screenDefinition';
import { DocumentDetailScreen } from './DocumentDetailScreen';

type ShellRoutes = { DocumentDetail: { documentId: string } };

type AllRoutes = ShellRoutes &
  AccountsRoutes &
  AssistantRoutes &
  BackupRoutes &
  BankReconciliationRoutes &
  CalculatorRoutes &
  ChequesRoutes &
  CorrectionsRoutes &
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
  MergesRoutes &
  PartiesRoutes &
  PrintingRoutes &
  ProfilesRoutes &
  PurchasesRoutes &
  ReportsRoutes &
  ReviewRoutes &
  SalesRoutes &
  ScanningRoutes &
  SettingsRoutes &
  ShiftsRoutes &
  SpreadsheetsRoutes &
  StockRoutes &
  SyncRoutes &
  UsersRoutes &
  VouchersRoutes;

// React Navigation's global route list lets a feature navigate to any screen without importing that screen's feature.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends AllRoutes {}
  }
}

export const SCREEN_DEFINITIONS: ScreenDefinitions<AllRoutes> = {
  DocumentDetail: { getComponent: () => DocumentDetailScreen, permission: 'anyUser' },
  ...accountsScreens,
  ...assistantScreens,
  ...backupScreens,
  ...bankReconciliationScreens,
  ...calculatorScreens,
  ...chequesScreens,
  ...correctionsScreens,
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
  ...mergesScreens,
  ...partiesScreens,
  ...printingScreens,
  ...profilesScreens,
  ...purchasesScreens,
  ...reportsScreens,
  ...reviewScreens,
  ...salesScreens,
  ...scanningScreens,
  ...settingsScreens,
  ...shiftsScreens,
  ...spreadsheetsScreens,
  ...stockScreens,
  ...syncScreens,
  ...usersScreens,
  ...vouchersScreens,
};
