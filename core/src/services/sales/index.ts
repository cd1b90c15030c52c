export * from './postSale';
export { postQuote } from './quotes';
export * from './saleInput';
