export * from './clock';
export * from './corePlatform';
export * from './files';
export * from './httpClient';
export * from './localNetwork';
export * from './sql';
export * from './streamSocket';
export * from './temporaryFiles';
