export * from './lastPurchases';
export * from './postPurchase';
export * from './purchaseDrafts';
export * from './purchaseInput';
