export * from './ledgerWriter';
