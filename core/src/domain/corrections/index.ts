export * from './documentChanges';
export * from './moneyQuestion';
