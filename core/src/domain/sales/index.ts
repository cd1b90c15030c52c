export * from './cart';
export * from './cartEdits';
export * from './discountLimit';
export * from './lineStock';
export * from './priceCart';
export * from './storedCart';
export * from './tenders';
