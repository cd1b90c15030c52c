export { CashDifferenceRow } from './CashDifferenceRow';
export { shiftDocumentViews } from './documentViews';
export { RevokedDeviceTasks } from './RevokedDeviceTasks';
export { shiftsScreens, type ShiftsRoutes } from './routes';
