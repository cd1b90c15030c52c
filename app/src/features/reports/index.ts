export { ExportForm } from './ExportForm';
export { reportsJobs } from './jobs';
export { reportsScreens, type ReportsRoutes } from './routes';
export { useReportTitles } from './useReportTitles';
