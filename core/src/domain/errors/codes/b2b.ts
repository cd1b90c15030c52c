import type { UblErrorCode } from '@retail/common/ubl';

export type B2bErrorCode =
  | `ubl${Capitalize<UblErrorCode>}`
  | 'ublMixedSigns'
  | 'ublTotalsDiffer'
  | 'ublVatDiffers'
  | 'ublCurrencyMissing'
  | 'ublAlreadyImported'
  | 'ublDocumentVoided';
