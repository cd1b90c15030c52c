export * from './createNodePlatform';
export * from './fileSecureStorage';
export * from './nodeSqlDriver';
