export * from './aging';
export * from './debtDocuments';
export * from './debtJournalLines';
export * from './openItems';
export * from './settlement';
