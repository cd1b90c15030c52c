export { getReport, listReportRows } from './reportQueries';
