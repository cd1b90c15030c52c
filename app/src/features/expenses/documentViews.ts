import type { DocumentViews } from '../documents/documentView';
import { ExpenseView } from './ExpenseView';

export const expenseDocumentViews: DocumentViews = { expense: ExpenseView, otherIncome: ExpenseView };
