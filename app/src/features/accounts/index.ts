export { EntryRow } from './book/EntryRow';
export { accountDocumentViews } from './documentViews';
export { NewBankAccountForm } from './forms/NewBankAccountForm';
export { PrivateSpendingNotice } from './forms/PrivateSpendingNotice';
export { accountsJobs } from './jobs';
export { accountsScreens, type AccountsRoutes } from './routes';
