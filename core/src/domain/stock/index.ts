export * from './batchEntries';
export * from './countLines';
export * from './movingAverage';
export * from './reorder';
export * from './scannedCount';
export * from './stockDocuments';
export * from './valueStockMoves';
