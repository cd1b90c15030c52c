export type FiscalYearsErrorCode = 'required';
