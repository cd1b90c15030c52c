export * from './buildReviewLines';
export * from './convertScan';
export * from './invoiceReview';
export * from './nameSimilarity';
export * from './newItemDefaults';
export * from './supplierInvoice';
export * from './unitNames';
