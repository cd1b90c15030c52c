export * from './adjustPrices';
export * from './convertUnits';
export * from './isLikelyBarcode';
export * from './listPriceDifferences';
export * from './splitQuantity';
export * from './updateUnits';
