import {
  omitEmptyOptionalRows,
  REPORT_CATALOG,
  type Report,
  type ReportRequest,
  type ReportRow,
} from '@retail/core/domain/reports';
import { listReportRows } from '@retail/core/services/reports';
import { isString, partition } from 'es-toolkit';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Badge';
import { Button } from '../../components/Button';
import { SearchInput } from '../../components/SearchInput';
import { EmptyState } from '../../components/States';
import { PagedList, VirtualList } from '../../components/VirtualList';
import { useRowSearch } from '../../hooks/useRowSearch';
import { usePagedQuery } from '../../hooks/useServiceQuery';
import { useAppNavigation } from '../../navigation/screenDefinition';
import { HeadlineCard } from './HeadlineCard';
import { ReportRowView } from './ReportRowView';

const MAX_SHORT_ROW_COUNT = 12;

function EmptyReportState({ report, searchText }: { report: Report; searchText: string }): ReactElement {
  const { t } = useTranslation(['reports', 'common']);
  if (searchText !== '') return <EmptyState icon="magnify" title={t('common:noResults')} />;
  const { dateMode } = REPORT_CATALOG[report.name];
  return <EmptyState icon="chart-box-outline" title={t('emptyTitle')} message={t(`emptyMessages.${dateMode}`)} />;
}

function MissingCostsBanner({ report: { missingCosts } }: { report: Report }): ReactElement | null {
  const { t } = useTranslation('itemCorrections');
  const navigation = useAppNavigation();
  if (!missingCosts) return null;
  const { warning, salesRange } = missingCosts;
  return (
    <Banner tone="warning" message={warning}>
      <Button
        variant="text"
        label={t('missing.action')}
        onPress={() => navigation.navigate('MissingCosts', { salesRange })}
      />
    </Banner>
  );
}

function isLongReport({ titleColumn, rows }: Report): boolean {
  return titleColumn !== 'line' && rows.length > MAX_SHORT_ROW_COUNT;
}

/** A long report lists its total rows first, so they are visible without scrolling. */
function listScreenRows(report: Report): ReportRow[] {
  if (!isLongReport(report)) return omitEmptyOptionalRows(report.rows);
  const [totalRows, detailRows] = partition(report.rows, (row) => row.emphasis === 'total');
  return [...totalRows, ...detailRows];
}

/** Headings and totals have no search text, since a total would not match the filtered rows. */
function getRowText({ cells, emphasis }: ReportRow): string {
  return emphasis ? '' : Object.values(cells).filter(isString).join(' ');
}

/** A report whose rows are all loaded. `options` follow a short table, and precede a long one. */
export function ReportTable({ report, options }: { report: Report; options?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const rows = useMemo(() => listScreenRows(report), [report]);
  const matchingRows = useRowSearch(rows, searchText, getRowText);
  const isLong = searchText !== '' || isLongReport(report);
  return (
    <VirtualList
      rows={matchingRows}
      getKey={(row) => `row:${row.id}`}
      renderRow={(row) => <ReportRowView report={report} row={row} />}
      header={
        (!!report.headline || !!report.missingCosts || isLong) && (
          <>
            {searchText === '' && <HeadlineCard report={report} />}
            {searchText === '' && <MissingCostsBanner report={report} />}
            {isLong && options}
            {isLong && <SearchInput placeholder={t('search')} value={searchText} onChangeText={setSearchText} />}
          </>
        )
      }
      footer={!isLong && options}
      emptyState={<EmptyReportState report={report} searchText={searchText} />}
    />
  );
}

/** A report whose rows load on scroll. */
export function PagedReportTable({ report, request }: { report: Report; request: ReportRequest }): ReactElement {
  const { t } = useTranslation('reports');
  const [searchText, setSearchText] = useState('');
  return (
    <PagedList
      query={usePagedQuery(listReportRows, { ...request, searchText })}
      getKey={(row) => row.id}
      renderRow={(row) => <ReportRowView report={report} row={row} />}
      header={<SearchInput placeholder={t('searchEntries')} value={searchText} onChangeText={setSearchText} />}
      emptyState={<EmptyReportState report={report} searchText={searchText} />}
    />
  );
}
