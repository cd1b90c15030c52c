export * from './shiftDocuments';
