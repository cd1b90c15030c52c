export type ShiftsErrorCode = 'required';
