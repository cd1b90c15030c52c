export type SpreadsheetsErrorCode = 'required';
