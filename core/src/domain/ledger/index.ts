export * from './chartOfAccounts';
export * from './documentEffects';
export * from './documentHeader';
export * from './journalLine';
