export { voucherDocumentViews } from './documentViews';
export { vouchersScreens, type VouchersRoutes } from './routes';
