export * from './createNodePlatform';
export * from './fileSecureStorage';
export * from './nodeExternalDirectories';
export * from './nodeFiles';
export * from './nodeLocalNetwork';
export * from './nodeSqlDriver';
