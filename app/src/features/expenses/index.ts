export { CategoryField } from './categories/CategoryField';
export { expenseDocumentViews } from './documentViews';
export { expensesJobs } from './jobs';
export { useDueRecurringCount } from './recurring/useDueRecurringCount';
export { expensesScreens, type ExpensesRoutes } from './routes';
