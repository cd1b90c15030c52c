export * from './mergeDocuments';
export * from './mergeUnits';
export * from './resolveMerges';
