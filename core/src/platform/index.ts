export * from './clock';
export * from './corePlatform';
export * from './files';
export * from './sql';
export * from './temporaryFiles';
