export * from './isLikelyBarcode';
export * from './splitQuantity';
