import type { ExpenseEntryType } from '@retail/core/domain/expenses';
import type { RecurringExpenseInput } from '@retail/core/services/expenses';
import type { CorrectionParameters } from '../../navigation/correctionRoute';
import type { ScreenDefinitions } from '../../navigation/screenDefinition';
import { ExpenseCategoriesScreen } from './categories/ExpenseCategoriesScreen';
import { ExpenseFormScreen } from './ExpenseFormScreen';
import { ExpensesScreen } from './ExpensesScreen';
import { RecurringExpenseFormScreen } from './recurring/RecurringExpenseFormScreen';
import { RecurringExpensesScreen } from './recurring/RecurringExpensesScreen';

export type ExpensesRoutes = {
  Expenses: undefined;
  /** `type` defaults to an expense. */
  ExpenseForm: ({ type?: ExpenseEntryType } & CorrectionParameters) | undefined;
  ExpenseCategories: undefined;
  RecurringExpenses: undefined;
  /** The values of the template to edit. */
  RecurringExpenseForm: RecurringExpenseInput | undefined;
};

export const expensesScreens: ScreenDefinitions<ExpensesRoutes> = {
  Expenses: {
    getComponent: () => ExpensesScreen,
    permission: 'expenses.manage',
    menuEntry: { section: 'money', order: 30, icon: 'cash-minus', getLabel: (t) => t('expenses:title') },
  },
  ExpenseForm: { getComponent: () => ExpenseFormScreen, permission: 'expenses.manage' },
  ExpenseCategories: { getComponent: () => ExpenseCategoriesScreen, permission: 'expenses.manage' },
  RecurringExpenses: { getComponent: () => RecurringExpensesScreen, permission: 'expenses.manage' },
  RecurringExpenseForm: { getComponent: () => RecurringExpenseFormScreen, permission: 'expenses.manage' },
};
