export type DebtsErrorCode = 'required';
