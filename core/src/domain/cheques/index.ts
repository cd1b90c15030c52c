export * from './cheque';
export * from './chequeDocuments';
