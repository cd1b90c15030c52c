export type ReportsErrorCode = 'required';
