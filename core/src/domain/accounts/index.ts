export * from './accountDocuments';
export * from './moneyMovement';
export * from './previews';
export * from './revaluation';
export * from './vatDocuments';
