export * from './ledgerQueries';
