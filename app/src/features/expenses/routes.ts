import type { ScreenDefinitions } from '../../navigation/screenDefinition';

export type ExpensesRoutes = { Expenses: undefined; ExpenseForm: { sourceDocumentId?: string } | undefined };

export const expensesScreens: Partial<ScreenDefinitions<ExpensesRoutes>> = {};
