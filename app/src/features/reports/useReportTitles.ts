import type { ReportName } from '@retail/core/domain/reports';
import { useTranslation } from 'react-i18next';

export function useReportTitles(): Record<ReportName, string> {
  const { t } = useTranslation('reportText');
  return t('titles', { returnObjects: true });
}
