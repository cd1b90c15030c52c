export {
  exportJournal,
  exportReport,
  exportSavedReport,
  JOURNAL_FORMATS,
  type JournalExport,
  type JournalFormat,
} from './exportReport';
export {
  countUnreadReports,
  deleteSavedReport,
  getSavedReport,
  listInbox,
  markReportsRead,
  type InboxEntry,
} from './inbox';
export type { ReportCursor } from './reportDefinition';
export { getReport, listReportRows } from './reportQueries';
export { visitPages } from './reportRows';
export { createReportSchedule, deleteReportSchedule, listReportSchedules, runReportSchedules } from './schedules';
