export * from './averageCosts';
export * from './bulkPriceChange';
export * from './itemDetails';
export * from './itemGroups';
export * from './itemLifecycle';
export * from './itemMovements';
export * from './itemQueries';
export { checkPriceLimit } from './itemRules';
export * from './saveItem';
