export * from './cart';
export * from './cartEdits';
export * from './cartTerms';
export * from './discountLimit';
export * from './lineStock';
export * from './priceCart';
export * from './storedCart';
export * from './tenders';
