import type { DocumentViews } from '../documents';
import { ExpenseView } from './ExpenseView';

export const expenseDocumentViews = { expense: ExpenseView, otherIncome: ExpenseView } satisfies DocumentViews;
