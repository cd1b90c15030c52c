export type StockErrorCode = 'required';
