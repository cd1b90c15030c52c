export * from './averageCosts';
export * from './bulkPriceChange';
export {
  CORRECT_COSTS,
  correctItemCost,
  keepCostOfVoidedReceipts,
  previewCostCorrection,
  type CostInput,
} from './costCorrections';
export * from './itemDetails';
export * from './itemGroups';
export * from './itemLifecycle';
export * from './itemMovements';
export * from './itemQueries';
export { checkPriceLimit, confirmRepeatedItemName } from './itemRules';
export * from './missingCosts';
export * from './restateDocuments';
export * from './saveItem';
export * from './smallerUnit';
