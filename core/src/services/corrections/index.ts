export {
  buildCorrectionInput,
  checkCorrectable,
  correctDocument,
  previewCorrection,
  queryDuringCorrection,
  type CorrectionInput,
  type CorrectionPreview,
} from './correctDocument';
export {
  describeBookChanges,
  type BookChanges,
  type CorrectionEffects,
  type DebtEffect,
  type MoneyEffect,
  type StockEffect,
} from './describeEffects';
export type { MoneyDifference } from './moneyDifference';
export { findVoidOf, loadDependents } from './relatedDocuments';
export { redateDocument } from './redateDocument';
export { previewVoid, voidDocument, voidInputSchema, type VoidInput } from './voidDocument';
