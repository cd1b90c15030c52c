import type { PeriodPreset } from '@retail/core/domain/periods';
import { REPORT_CATALOG, type ReportName } from '@retail/core/domain/reports';
import { exportJournal, exportReport, getReport } from '@retail/core/services/reports';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BranchFilter } from '../../components/BranchFilter';
import { Column } from '../../components/Layout';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { SwitchRow } from '../../components/SwitchRow';
import { usePreferences } from '../../hooks/usePreferences';
import { useInitialRange } from '../../hooks/useInitialRange';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import type { ScreenProps } from '../../navigation/screenDefinition';
import { ExportButton } from './ExportButton';
import { ReportDatePicker } from './ReportDatePicker';
import { PagedReportTable, ReportTable } from './ReportTable';
import { useReportTitles } from './useReportTitles';

function getDefaultPreset(name: ReportName): PeriodPreset {
  if (name === 'tax-by-month') return 'thisYear';
  return REPORT_CATALOG[name].dateMode === 'period' ? 'thisMonth' : 'today';
}

export function ReportScreen({ route }: ScreenProps<'Report'>): ReactElement {
  const { title, ...selection } = route.params;
  const { t } = useTranslation('reports');
  const { language } = usePreferences();
  const titles = useReportTitles();
  const initialRange = useInitialRange(getDefaultPreset(selection.name));
  const [range, setRange] = useState(selection.range ?? initialRange);
  const [includesComparison, setIncludesComparison] = useState(false);
  const [branchId, setBranchId] = useState(selection.branchId);
  const request = { ...selection, range, branchId, language, includesComparison };
  const query = useServiceQuery(getReport, request, { keepsPreviousData: true, isLarge: true });
  const { dateMode, isPaged, hasBranches } = REPORT_CATALOG[selection.name];
  const comparisonSwitch = (
    <SwitchRow label={t('compare')} value={includesComparison} onChange={setIncludesComparison} />
  );

  return (
    <Screen
      title={title ?? titles[selection.name]}
      scrolls={false}
      actions={
        query.data &&
        !query.isPlaceholderData && (
          <ExportButton
            report={query.data}
            request={request}
            formats={selection.name === 'journal' ? ['xlsx', 'csv', 'ledger'] : ['xlsx', 'csv']}
            writeFile={(session, format, sink) =>
              format === 'ledger'
                ? exportJournal(session, { range, language, format, sink })
                : exportReport(session, { ...request, format, sink })
            }
          />
        )
      }
    >
      {hasBranches && <BranchFilter value={branchId} onChange={setBranchId} />}
      <ReportDatePicker dateMode={dateMode} value={range} onChange={setRange} />
      <Column grow aria-busy={query.isPlaceholderData} style={query.isPlaceholderData && { opacity: 0.45 }}>
        <QueryView query={query}>
          {(report) =>
            isPaged ? (
              <PagedReportTable report={report} request={request} />
            ) : (
              <ReportTable report={report} options={report.isComparable && comparisonSwitch} />
            )
          }
        </QueryView>
      </Column>
    </Screen>
  );
}
