export {
  buildCorrectionInput,
  checkCorrectable,
  correctDocument,
  previewCorrection,
  queryDuringCorrection,
  type CorrectionInput,
  type CorrectionPreview,
} from './correctDocument';
export type { CorrectionEffects, DebtEffect, MoneyEffect, StockEffect } from './describeEffects';
export type { MoneyDifference } from './moneyDifference';
export { previewVoid, voidDocument, voidInputSchema, type VoidInput } from './voidDocument';
