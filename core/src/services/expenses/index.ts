export { buildEntryFields } from './entryFields';
export {
  getExpenseTotals,
  listExpenseEntries,
  type CategoryTotal,
  type ExpenseBookFilter,
  type ExpenseTotals,
} from './expenseBook';
export { deleteExpenseCategory, listExpenseCategories, saveExpenseCategory } from './expenseCategories';
export { POSTABLE_STATUSES, type RecurringExpenseState } from './occurrences';
export { expenseFieldsSchema, getExpenseCopy, postExpense, postOtherIncome, type ExpenseInput } from './postExpense';
export {
  deleteRecurringExpense,
  listRecurringExpenses,
  postDueRecurringExpenses,
  postRecurringExpense,
  saveRecurringExpense,
  type RecurringExpenseInput,
} from './recurringExpenses';
