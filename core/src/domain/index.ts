export * from './documents';
export * from './errors';
export * from './invoices';
export * from './ledger';
export * from './masterData';
export * from './shifts';
export * from './stock';
export * from './values';
