export * from './periods';
export * from './periodLock';
