export { writeSavedDraft } from './draftStorage';
export { followPurchaseMerges } from './followMerges';
export * from './lastPurchases';
export * from './openPurchase';
export * from './postPurchase';
export * from './purchaseDrafts';
export * from './purchaseInput';
export * from './supplierNumber';
