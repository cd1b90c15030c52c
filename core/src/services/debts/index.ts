export * from './loadAging';
