export * from './catchBusinessRuleError';
export * from './errorClasses';
export * from './errorCode';
