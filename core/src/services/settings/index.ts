export * from './saveShopSettings';
