export * from './buildInvoiceAmounts';
export * from './calculateInvoiceTotals';
export * from './invoice';
export * from './invoiceEffects';
export * from './pricing';
export * from './settleInvoice';
