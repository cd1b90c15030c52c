export * from './moneyAccounts';
export * from './moneyMovements';
export * from './unclearedCheques';
