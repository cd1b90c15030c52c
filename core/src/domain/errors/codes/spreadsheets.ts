type FileErrorCode =
  | 'spreadsheetEmpty'
  | 'spreadsheetUnreadable'
  | 'spreadsheetMisdecoded'
  | 'spreadsheetTooLarge'
  | 'spreadsheetContentTooLarge'
  | 'spreadsheetTooManyRows'
  | 'spreadsheetTooManyCells'
  | 'spreadsheetQuoteUnmatched';

type CellErrorCode =
  | 'cellRequired'
  | 'cellTooLong'
  | 'cellHasNoValue'
  | 'cellTextDamaged'
  | 'cellCodeDamaged'
  | 'cellNotNumber'
  | 'cellNegative'
  | 'cellNotDate'
  | 'cellNotChoice'
  | 'cellCurrencyUnknown'
  | 'cellNumberAmbiguous'
  | 'cellDateAmbiguous'
  | 'cellUnitDiffers'
  | 'cellCurrencyDiffers';

type RowErrorCode =
  | 'rowNameColumnMissing'
  | 'rowSheetAmbiguous'
  | 'rowHasExtraCells'
  | 'rowConflicts'
  | 'rowKeyRepeated'
  | 'rowNameAmbiguous'
  | 'rowNameInUse'
  | 'rowMatchesSeveral'
  | 'rowSiblingInvalid'
  | 'rowBalanceAmbiguous'
  | 'rowCurrencyMissing'
  | 'rowCostCurrencyAmbiguous'
  | 'rowWarehouseMissing'
  | 'rowFactorRequired'
  | 'rowBaseUnitFactor';

export type SpreadsheetsErrorCode = FileErrorCode | CellErrorCode | RowErrorCode;
