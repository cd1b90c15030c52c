export * from './arithmetic';
export * from './barcode';
export * from './dates';
export * from './decimalText';
export * from './fields';
export * from './money';
export * from './quantity';
