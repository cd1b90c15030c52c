export * from './clock';
export * from './corePlatform';
export * from './sql';
