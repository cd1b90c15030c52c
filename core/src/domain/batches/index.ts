export * from './allocateBatches';
export * from './batch';
export * from './batchFields';
export * from './matchBatches';
