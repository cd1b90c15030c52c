import type { DocumentViews } from '../documents';
import { BankReconciliationView } from './BankReconciliationView';

export const bankReconciliationDocumentViews = { bankReconciliation: BankReconciliationView } satisfies DocumentViews;
