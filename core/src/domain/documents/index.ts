export * from './controlDocuments';
export * from './postedDocument';
