export * from './postSale';
