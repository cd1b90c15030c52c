export * from './documentPage';
export * from './labelSheet';
export * from './page';
export * from './reportPage';
export * from './statementPage';
export * from './tablePage';
