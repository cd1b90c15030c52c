import type { CommonErrorCode } from './codes/common';
import type { InvoicesErrorCode } from './codes/invoices';
import type { ItemsErrorCode } from './codes/items';
import type { PartiesErrorCode } from './codes/parties';
import type { PurchasesErrorCode } from './codes/purchases';
import type { SalesErrorCode } from './codes/sales';
import type { StartupErrorCode } from './codes/startup';

/** Each code has a translation in the `errors` section of its area. */
export type ErrorCode =
  | CommonErrorCode
  | InvoicesErrorCode
  | ItemsErrorCode
  | PartiesErrorCode
  | PurchasesErrorCode
  | SalesErrorCode
  | StartupErrorCode;
