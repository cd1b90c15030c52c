export type ReportsErrorCode = 'reportTooLongForExcel' | 'reportAlreadyScheduled';
