export * from './homeSummary';
export * from './visibleSales';
