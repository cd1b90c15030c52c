export * from './lastPurchase';
export * from './purchaseDraft';
