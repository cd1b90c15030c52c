export * from './changeOwnPin';
export * from './saveShopSettings';
