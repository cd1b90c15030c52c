export * from './branchCash';
export * from './homeSummary';
export * from './visibleSales';
