export * from './cartQueries';
export * from './createCustomer';
export { holdSale, listHeldSales, removeHeldSale, type HeldSale } from './heldSales';
export * from './postSale';
export { postQuote } from './quotes';
export * from './saleInput';
