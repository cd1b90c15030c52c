export * from './copyPurchase';
export * from './draftEditing';
export * from './draftTotals';
export * from './lastPurchase';
export * from './purchaseDraft';
export * from './sellingPrices';
export * from './unitPrices';
