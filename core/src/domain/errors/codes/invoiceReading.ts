export type InvoiceReadingErrorCode =
  | 'scanTooLarge'
  | 'scanHasTooManyPages'
  | 'scanImageTooLarge'
  | 'scanFileUnsupported'
  | 'scanFileUnreadable'
  | 'scanHasNoLines'
  | 'lineNotLinked'
  | 'creditNoteIsNotPurchase'
  | 'supplierCurrencyDiffers'
  | 'supplierTotalDiffers';
