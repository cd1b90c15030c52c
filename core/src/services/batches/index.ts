export * from './batchCorrections';
export * from './batchQueries';
export * from './sellableStock';
export * from './stoppedLots';
