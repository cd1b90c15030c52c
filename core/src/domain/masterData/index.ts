export * from './currency';
export * from './item';
export * from './masterRecord';
export * from './party';
export * from './permissions';
export * from './recordHeader';
export * from './shop';
export * from './user';
