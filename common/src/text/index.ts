export * from './isolateLeftToRight';
export * from './normalization';
export * from './search';
