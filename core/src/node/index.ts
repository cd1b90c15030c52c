export * from './createNodePlatform';
export * from './fileSecureStorage';
export * from './nodeFiles';
export * from './nodeSqlDriver';
