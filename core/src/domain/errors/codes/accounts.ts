export type AccountsErrorCode = 'required';
