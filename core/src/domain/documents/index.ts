export * from './canRequestVoid';
export * from './controlDocuments';
export * from './postedDocument';
