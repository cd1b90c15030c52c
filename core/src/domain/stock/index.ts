export * from './allocateBatches';
export * from './batch';
export * from './batchEntries';
export * from './movingAverage';
export * from './stockDocuments';
export * from './stockMove';
export * from './unitCost';
export * from './valueStockMoves';
