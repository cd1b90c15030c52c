export * from './exportReport';
export {
  countUnreadReports,
  deleteSavedReport,
  getSavedReport,
  listInbox,
  markReportsRead,
  type InboxEntry,
} from './inbox';
export { getReport, listReportRows } from './reportQueries';
export { visitPages } from './reportRows';
export * from './schedules';
