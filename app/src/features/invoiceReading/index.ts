export { invoiceReadingScreens, type InvoiceReadingRoutes } from './routes';
export { UnfinishedReviews } from './UnfinishedReviews';
