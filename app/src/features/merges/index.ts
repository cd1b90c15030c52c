export { mergeDocumentViews } from './documentViews';
export { MergedRecordsSection } from './MergedRecordsSection';
export { mergesScreens, type MergesRoutes } from './routes';
