import type { Report, ReportColumn, ReportRow } from '@retail/core/domain/reports';
import { formatCell } from '@retail/core/formats/reports';
import { partition, uniq } from 'es-toolkit';
import { isolateLeftToRight } from '../../i18n/bidirectionalText';
import { useFormat } from '../../i18n/useFormat';

interface RowLayout {
  title: string;
  value: string;
  subtitle: string;
  figures: { label: string; text: string }[];
}

/** Arranges any number of columns for a phone: a title and its value, a line of text, then labelled figures. */
export function useRowLayout(report: Report, row: ReportRow): RowLayout {
  const { getCurrencySymbol } = useFormat();
  const { currency = report.baseCurrency, unit } = row.cells;

  function formatColumn(column: ReportColumn | undefined): string {
    if (!column || row.cells[column.key] === undefined) return '';
    const cellText = formatCell(report, column, row);
    const isReordered = column.type === 'date' || column.type === 'percent' || cellText.startsWith('−');
    const text = isReordered || column.key === 'documentNumber' ? isolateLeftToRight(cellText) : cellText;
    if (column.usesRowCurrency && currency !== report.baseCurrency)
      return `${text} ${getCurrencySymbol(String(currency))}`;
    return column.key === 'quantity' && unit ? `${text} ${unit}` : text;
  }

  function isDetail({ key, type }: ReportColumn): boolean {
    if ([report.titleColumn, report.valueColumn, 'currency', 'unit'].includes(key)) return false;
    const isZeroMeaningful = type === 'quantity' || key === 'balance' || key === 'previous';
    return isZeroMeaningful ? row.cells[key] !== undefined : !!row.cells[key];
  }

  const [textColumns, figureColumns] = partition(
    report.columns.filter(isDetail),
    ({ key, type }) => type === 'text' || key === 'date',
  );
  return {
    title: formatColumn(report.columns.find(({ key }) => key === report.titleColumn)),
    value: formatColumn(report.columns.find(({ key }) => key === report.valueColumn)),
    subtitle: uniq(textColumns.map(formatColumn)).join(' · '),
    figures: figureColumns.map((column) => ({ label: column.label, text: formatColumn(column) })),
  };
}
