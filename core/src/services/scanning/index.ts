export * from './resolveScan';
