export * from './auditDocument';
export * from './canRequestVoid';
export * from './controlDocuments';
export * from './documentTraits';
export * from './keepOriginalValues';
export * from './postedDocument';
export * from './redactCosts';
