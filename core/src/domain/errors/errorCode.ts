import type { CommonErrorCode } from './codes/common';
import type { CurrenciesErrorCode } from './codes/currencies';
import type { InvoicesErrorCode } from './codes/invoices';
import type { ItemsErrorCode } from './codes/items';
import type { PartiesErrorCode } from './codes/parties';
import type { PurchasesErrorCode } from './codes/purchases';
import type { SalesErrorCode } from './codes/sales';
import type { ScanningErrorCode } from './codes/scanning';
import type { SettingsErrorCode } from './codes/settings';
import type { ShiftsErrorCode } from './codes/shifts';
import type { StartupErrorCode } from './codes/startup';
import type { StockErrorCode } from './codes/stock';
import type { UsersErrorCode } from './codes/users';

/** Each code has a translation in the `errors` section of its area. */
export type ErrorCode =
  | CommonErrorCode
  | CurrenciesErrorCode
  | InvoicesErrorCode
  | ItemsErrorCode
  | PartiesErrorCode
  | PurchasesErrorCode
  | SalesErrorCode
  | ScanningErrorCode
  | SettingsErrorCode
  | ShiftsErrorCode
  | StartupErrorCode
  | StockErrorCode
  | UsersErrorCode;
