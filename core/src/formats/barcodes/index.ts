export * from './gs1';
export * from './keyboardScan';
export * from './scaleLabel';
