export type PrintingErrorCode = 'required';
