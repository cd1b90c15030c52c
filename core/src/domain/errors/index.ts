export * from './errorClasses';
export * from './errorCode';
