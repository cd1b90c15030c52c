export type FiscalYearsErrorCode = 'yearNotClosable' | 'yearNotReopenable' | 'yearStartFixed' | 'lockDateNotPast';
