export * from './moneyAccounts';
export * from './moneyMovements';
