export * from './allocateBatches';
export * from './batch';
