export * from './homeSummary';
