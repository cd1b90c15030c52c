export * from './allocateUblTotal';
export * from './convertUblInvoice';
export * from './readUblFile';
export * from './writeUblInvoice';
