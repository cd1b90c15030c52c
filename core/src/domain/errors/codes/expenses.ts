export type ExpensesErrorCode =
  'categoryNameTaken' | 'categoryInUse' | 'recurrenceTooEarly' | 'recurrenceEndTooEarly' | 'recurrenceResumed';
