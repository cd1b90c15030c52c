export * from './adjustPrices';
export * from './isLikelyBarcode';
export * from './listPriceDifferences';
export * from './splitQuantity';
export * from './updateUnits';
