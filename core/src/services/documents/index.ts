export * from './documentAccess';
export * from './documentDetail';
export * from './documentNumbers';
export * from './documentRows';
export * from './documentsByType';
export * from './keyedDocuments';
export * from './listDocuments';
