export * from './postPurchase';
