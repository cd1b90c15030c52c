export * from './addUnitBarcode';
export * from './adjustPrices';
export * from './isLikelyBarcode';
export * from './listPriceDifferences';
export * from './splitQuantity';
