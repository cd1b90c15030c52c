export type ScanningErrorCode = 'required';
