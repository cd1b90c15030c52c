export * from './isolateLeftToRight';
export * from './normalization';
