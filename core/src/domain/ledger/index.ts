export * from './chartOfAccounts';
export * from './documentEffects';
export * from './documentHeader';
export * from './documentTraits';
export * from './journalLine';
export * from './stockAmendment';
export * from './stockMove';
