export type InvoiceReadingErrorCode =
  | 'scanTooLarge'
  | 'scanHasTooManyPages'
  | 'scanImageTooLarge'
  | 'scanFileUnsupported'
  | 'scanFileUnreadable'
  | 'scanHasNoLines'
  | 'lineNotLinked'
  | 'reviewTypeDiffers'
  | 'creditNoteHasOwnRate'
  | 'supplierCurrencyDiffers'
  | 'supplierTotalDiffers';
