export * from './invoiceInput';
export * from './invoiceTerms';
export * from './voidDocument';
