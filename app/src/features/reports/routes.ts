import type { ReportSelection } from '@retail/core/domain/reports';
import type { ScreenDefinitions } from '../../navigation/screenDefinition';
import { ReportScreen } from './ReportScreen';
import { ReportsScreen } from './ReportsScreen';
import { SavedReportScreen } from './schedules/SavedReportScreen';
import { ScheduledReportsScreen } from './schedules/ScheduledReportsScreen';

export type ReportsRoutes = {
  Reports: undefined;
  /** `range` defaults to this month, or to today for a report of balances. `title` replaces the report's own. */
  Report: Pick<ReportSelection, 'name'> & Partial<ReportSelection> & { title?: string };
  ScheduledReports: undefined;
  SavedReport: { entryId: string };
};

export const reportsScreens: ScreenDefinitions<ReportsRoutes> = {
  Reports: {
    getComponent: () => ReportsScreen,
    permission: 'reports.view',
    menuEntry: { section: 'money', order: 50, icon: 'chart-box-outline', getLabel: (t) => t('reports:title') },
  },
  Report: { getComponent: () => ReportScreen, permission: 'reports.view' },
  ScheduledReports: { getComponent: () => ScheduledReportsScreen, permission: 'reports.view' },
  SavedReport: { getComponent: () => SavedReportScreen, permission: 'reports.view' },
};
