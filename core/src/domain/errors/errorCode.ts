import type { AccountsErrorCode } from './codes/accounts';
import type { AssistantErrorCode } from './codes/assistant';
import type { B2bErrorCode } from './codes/b2b';
import type { BackupErrorCode } from './codes/backup';
import type { ChangeFilesErrorCode } from './codes/changeFiles';
import type { ChequesErrorCode } from './codes/cheques';
import type { CommonErrorCode } from './codes/common';
import type { CurrenciesErrorCode } from './codes/currencies';
import type { DebtsErrorCode } from './codes/debts';
import type { ExpensesErrorCode } from './codes/expenses';
import type { FiscalYearsErrorCode } from './codes/fiscalYears';
import type { InvoiceReadingErrorCode } from './codes/invoiceReading';
import type { InvoicesErrorCode } from './codes/invoices';
import type { ItemsErrorCode } from './codes/items';
import type { LicensingErrorCode } from './codes/licensing';
import type { MergesErrorCode } from './codes/merges';
import type { PartiesErrorCode } from './codes/parties';
import type { PrintingErrorCode } from './codes/printing';
import type { ProfilesErrorCode } from './codes/profiles';
import type { PurchasesErrorCode } from './codes/purchases';
import type { ReportsErrorCode } from './codes/reports';
import type { SalesErrorCode } from './codes/sales';
import type { ScanningErrorCode } from './codes/scanning';
import type { SettingsErrorCode } from './codes/settings';
import type { ShiftsErrorCode } from './codes/shifts';
import type { SpreadsheetsErrorCode } from './codes/spreadsheets';
import type { StartupErrorCode } from './codes/startup';
import type { StockErrorCode } from './codes/stock';
import type { SyncErrorCode } from './codes/sync';
import type { UsersErrorCode } from './codes/users';

/** The code of a yes-or-no question. Its title and its two answers are in `questions` of the common texts. */
export type QuestionCode = 'cashCountedSince' | 'enteredCostWrong' | 'openingIncludesMoney';

/** Each code has a translation in the `errors` section of its area. */
export type ErrorCode =
  | AccountsErrorCode
  | AssistantErrorCode
  | B2bErrorCode
  | BackupErrorCode
  | ChangeFilesErrorCode
  | ChequesErrorCode
  | CommonErrorCode
  | CurrenciesErrorCode
  | DebtsErrorCode
  | ExpensesErrorCode
  | FiscalYearsErrorCode
  | InvoiceReadingErrorCode
  | InvoicesErrorCode
  | ItemsErrorCode
  | LicensingErrorCode
  | MergesErrorCode
  | PartiesErrorCode
  | PrintingErrorCode
  | ProfilesErrorCode
  | PurchasesErrorCode
  | QuestionCode
  | ReportsErrorCode
  | SalesErrorCode
  | ScanningErrorCode
  | SettingsErrorCode
  | ShiftsErrorCode
  | SpreadsheetsErrorCode
  | StartupErrorCode
  | StockErrorCode
  | SyncErrorCode
  | UsersErrorCode;
