import type { ReportName } from '@retail/core/domain/reports';
import { REPORT_LABELS } from '@retail/core/formats/reports';
import { usePreferences } from '../../hooks/usePreferences';

export function useReportTitles(): Record<ReportName, string> {
  return REPORT_LABELS[usePreferences().language].titles;
}
