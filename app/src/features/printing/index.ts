export { PrintActions, PrintButton } from './PrintActions';
export { PrintFailureBanner } from './PrintFailures';
export { printingScreens, type PrintingRoutes } from './routes';
export { SharePdfButton } from './SharePdfButton';
export { usePostingPrint, useReceiptJob } from './useReceiptJob';
