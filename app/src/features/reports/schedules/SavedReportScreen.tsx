import { formatReportDates } from '@retail/core/formats/reports';
import { exportSavedReport, getSavedReport } from '@retail/core/services/reports';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Column } from '../../../components/Layout';
import { QueryScreen } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { useFormat } from '../../../hooks/format/useFormat';
import { useServiceQuery } from '../../../hooks/useServiceQuery';
import type { ScreenProps } from '../../../navigation/screenDefinition';
import { ExportButton } from '../ExportButton';
import { ReportTable } from '../ReportTable';

export function SavedReportScreen({ route, navigation }: ScreenProps<'SavedReport'>): ReactElement {
  const { entryId } = route.params;
  const { t } = useTranslation('reports', { keyPrefix: 'schedules' });
  const { formatInstant } = useFormat();
  return (
    <QueryScreen title={t('title')} query={useServiceQuery(getSavedReport, entryId, { isLarge: true })}>
      {(report) => (
        <Screen
          title={report.title}
          scrolls={false}
          actions={
            !report.hasOnlyTotals && (
              <ExportButton
                report={report}
                formats={['xlsx', 'csv']}
                writeFile={(session, format, sink) => exportSavedReport(session, { entryId, format, sink })}
              />
            )
          }
          footer={
            <Button
              variant="tonal"
              label={t('openCurrent')}
              onPress={() => navigation.push('Report', { name: report.name, range: report.range })}
            />
          }
        >
          <Column>
            <Text bold>{formatReportDates(report)}</Text>
            <Text variant="caption" color="secondaryText">
              {t('savedAt', { time: formatInstant(report.savedAt) })}
            </Text>
          </Column>
          {report.hasOnlyTotals && <Banner message={t('onlyTotalsMessage')} />}
          <ReportTable report={report} />
        </Screen>
      )}
    </QueryScreen>
  );
}
