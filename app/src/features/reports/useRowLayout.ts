import { isolateLeftToRight } from '@retail/common/text';
import type { ColumnKey, Report, ReportColumn, ReportRow } from '@retail/core/domain/reports';
import { formatCell } from '@retail/core/formats/reports';
import { compact, partition } from 'es-toolkit';
import { useFormat } from '../../hooks/format/useFormat';
import { usePreferences } from '../../hooks/usePreferences';
import { useSessionState } from '../../hooks/useSession';

export interface RowLayout {
  title: string;
  value: string;
  isLoss: boolean;
  valueLabel?: string;
  subtitle: string;
  labeledValues: { label: string; text: string }[];
}

/** Without `report.valueColumn`, a row's value is the first of these columns that it fills. */
const FALLBACK_VALUE_COLUMNS: readonly ColumnKey[] = ['debit', 'credit', 'received', 'paid', 'balance'];
/** These columns are joined to the title or to a number, instead of being listed on their own. */
const QUALIFIER_COLUMNS: readonly ColumnKey[] = ['accountNumber', 'currency', 'unit'];

/** A zero cell counts as empty, except in a quantity, `balance` or `previous` column. */
function isFilled(row: ReportRow, { key, type }: ReportColumn): boolean {
  const isZeroMeaningful = type === 'quantity' || key === 'balance' || key === 'previous';
  return isZeroMeaningful ? row.cells[key] !== undefined : !!row.cells[key];
}

/** Isolates each part and orders them in `direction`, so that adjacent numbers and Latin names do not swap. */
function joinParts(parts: string[], direction: 'rtl' | 'ltr'): string {
  const directionMark = direction === 'rtl' ? '\u200F' : '\u200E';
  return parts.map((part) => `${directionMark}\u2068${part}\u2069`).join(' · ');
}

/** Arranges any number of columns for a phone: a title and its value, a subtitle, then the labelled numbers. */
export function useRowLayout(report: Report, row: ReportRow): RowLayout {
  const { getCurrencySymbol } = useFormat();
  const { direction } = usePreferences();
  const { currencies } = useSessionState();
  const { accountNumber, currency = report.baseCurrency, unit } = row.cells;

  function formatColumn(column: ReportColumn | undefined): string {
    if (!column || row.cells[column.key] === undefined) return '';
    const cellText = formatCell(report, column, row);
    const needsIsolation = column.type !== 'text' && /[-−%]/.test(cellText);
    const text = needsIsolation ? isolateLeftToRight(cellText) : cellText;
    const showsCurrency =
      currency !== report.baseCurrency || (currencies.length > 1 && column.key === report.valueColumn);
    if (column.usesRowCurrency && showsCurrency) return `${text} ${getCurrencySymbol(String(currency))}`;
    return column.key === 'quantity' && unit ? `${text} ${unit}` : text;
  }

  const titleColumn = report.columns.find(({ key }) => key === report.titleColumn);
  const filledColumns = report.columns.filter(
    (column) => isFilled(row, column) && !QUALIFIER_COLUMNS.includes(column.key),
  );
  const valueColumn = report.valueColumn
    ? report.columns.find(({ key }) => key === report.valueColumn)
    : filledColumns.find(({ key }) => FALLBACK_VALUE_COLUMNS.includes(key));
  const [textColumns, numericColumns] = partition(
    filledColumns.filter((column) => column !== titleColumn && column !== valueColumn),
    ({ key, type }) => type === 'text' || key === 'date',
  );
  // The shifts report labels its values, because a row shows sales while the headline shows the cash difference.
  const needsValueLabel = report.name === 'shifts' || (!report.valueColumn && valueColumn?.key !== 'balance');
  return {
    title: compact([accountNumber, formatColumn(titleColumn)]).join(' '),
    value: formatColumn(valueColumn),
    // Negative net VAT is a claim of the shop, not a loss.
    isLoss: !!valueColumn && valueColumn.key !== 'vatDue' && Number(row.cells[valueColumn.key]) < 0,
    valueLabel: needsValueLabel ? valueColumn?.label : undefined,
    subtitle: joinParts(textColumns.map(formatColumn), direction),
    labeledValues: numericColumns.map((column) => ({ label: column.label, text: formatColumn(column) })),
  };
}
