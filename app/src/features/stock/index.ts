export { BatchPicker } from './BatchPicker';
export { stockDocumentViews } from './documentViews';
export { stockScreens, type StockRoutes } from './routes';
export { IncomingTransfersNotice } from './transit/IncomingTransfersNotice';
