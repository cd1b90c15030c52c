export * from './allocateUblTotal';
export * from './convertUblInvoice';
export * from './labels';
export * from './readUblFile';
export * from './writeUblInvoice';
