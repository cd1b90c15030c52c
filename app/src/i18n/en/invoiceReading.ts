export const invoiceReading = {};
