export * from './documentChanges';
export * from './suggestMoneyAnswer';
