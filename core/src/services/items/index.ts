export * from './itemGroups';
export * from './itemQueries';
export * from './saveItem';
