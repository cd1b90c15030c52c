export * from './exportUblInvoice';
export * from './importUblInvoice';
