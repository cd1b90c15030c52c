export type ChequesErrorCode = 'required';
