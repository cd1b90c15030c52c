export { invoiceDocumentViews } from './documentViews';
export { invoicesScreens, type InvoicesRoutes } from './routes';
