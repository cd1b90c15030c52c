export * from './resolveScan';
export * from './scaleLabelLayout';
