export * from './chartOfAccounts';
export * from './documentEffects';
export * from './documentHeader';
export * from './documentTraits';
export * from './eventKey';
export * from './journalLine';
export * from './stockAmendment';
export * from './stockMove';
