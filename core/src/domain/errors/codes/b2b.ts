import type { UblErrorCode } from '@retail/common/ubl';

export type B2bErrorCode =
  | `ubl${Capitalize<UblErrorCode>}`
  | 'ublAdvanceInvoice'
  | 'ublTotalsDiffer'
  | 'ublVatDiffers'
  | 'ublCurrencyMissing'
  | 'ublAlreadyImported'
  | 'ublDocumentVoided';
