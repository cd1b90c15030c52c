export * from './bulkPriceChange';
export * from './itemDetails';
export * from './itemGroups';
export * from './itemLifecycle';
export * from './itemMovements';
export * from './itemQueries';
export * from './saveItem';
