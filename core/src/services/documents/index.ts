export * from './documentAccess';
export * from './documentDetail';
export * from './documentNumbers';
export * from './documentRows';
export * from './listDocuments';
