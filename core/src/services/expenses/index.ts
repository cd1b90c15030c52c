export * from './entryFields';
export * from './expenseBook';
export * from './expenseCategories';
export { POSTABLE_STATUSES, type RecurringExpenseState } from './occurrences';
export * from './postExpense';
export * from './recurringExpenses';
