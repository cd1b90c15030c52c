export * from './itemQueries';
export * from './saveItem';
