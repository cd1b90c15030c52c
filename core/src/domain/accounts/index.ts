export * from './moneyMovement';
export * from './previews';
export * from './revaluation';
export * from './vatDocuments';
