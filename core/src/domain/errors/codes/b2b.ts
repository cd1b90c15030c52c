export type B2bErrorCode = 'required';
