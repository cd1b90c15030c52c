export { bankReconciliationDocumentViews } from './documentViews';
export { bankReconciliationScreens, type BankReconciliationRoutes } from './routes';
