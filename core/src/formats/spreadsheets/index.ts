export { BARCODE_SEPARATOR, cleanText } from './cellValues';
export type { RecordRow, RowGroup } from './groupRows';
export { findFieldElement, listFields, TABLE_KINDS } from './headers';
export * from './fields';
export { DECIMAL_SEPARATORS } from './numbers';
export * from './readItemTable';
export * from './readPartyTable';
export * from './readSheets';
export type { TableContent } from './readTable';
export { checkSpreadsheetSize, type Sheet } from './sheet';
export {
  applyMapping,
  BALANCE_SIDES,
  detectTableKind,
  listCellTexts,
  sortErrors,
  type Convention,
  type ReadOptions,
  type RowError,
  type TableLayout,
} from './table';
export * from './writeRejectedRows';
export * from './writeTable';
