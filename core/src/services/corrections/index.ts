export * from './voidDocument';
