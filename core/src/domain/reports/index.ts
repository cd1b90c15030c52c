export * from './catalog';
export * from './columns';
export * from './comparison';
export * from './report';
export * from './rows';
export * from './schedule';
