export * from './batchQueries';
export * from './stoppedLots';
