import type { ReportName } from '@retail/core/domain/reports';
import { getTranslator } from '@retail/core/formats/i18n';
import { usePreferences } from '../../hooks/usePreferences';

export function useReportTitles(): Record<ReportName, string> {
  const t = getTranslator(usePreferences().language, 'reportText');
  return t('titles', { returnObjects: true });
}
