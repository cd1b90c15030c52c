export * from './documentAccess';
export * from './documentDetail';
export * from './documentRows';
export * from './listDocuments';
