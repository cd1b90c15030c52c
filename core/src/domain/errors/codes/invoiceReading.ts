export type InvoiceReadingErrorCode = 'required';
