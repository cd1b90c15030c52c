export * from './standardUnits';
