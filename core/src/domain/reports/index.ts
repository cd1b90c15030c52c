export * from './catalog';
export * from './columns';
export * from './report';
export * from './rows';
