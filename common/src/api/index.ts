export * from './accounts';
export * from './assistant';
export * from './endpoints';
export * from './errors';
export * from './scan';
export * from './scanTotals';
