export * from './auditDocument';
export * from './canRequestVoid';
export * from './controlDocuments';
export * from './documentTraits';
export * from './keepOriginalValues';
export * from './listStockMoves';
export * from './postedDocument';
export * from './redactCosts';
