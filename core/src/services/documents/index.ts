export * from './documentAccess';
export * from './documentDetail';
export * from './documentNumbers';
export * from './documentRows';
export * from './documentsByType';
export * from './journalEntries';
export * from './keyedDocuments';
export * from './listDocuments';
