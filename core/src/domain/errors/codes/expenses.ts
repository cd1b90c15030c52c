export type ExpensesErrorCode = 'required';
