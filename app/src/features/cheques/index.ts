export { ChequeFields } from './ChequeFields';
export { ChequeLink } from './ChequeLink';
export { chequeDocumentViews } from './documentViews';
export { EndorsedChequeField } from './EndorsedChequeField';
export { chequesJobs } from './jobs';
export { chequesScreens, type ChequesRoutes } from './routes';
export { useDueChequeRows } from './useDueChequeRows';
