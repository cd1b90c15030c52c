import { compact, isEqual } from 'es-toolkit';
import {
  getCashDifference,
  type CashCount,
  type DocumentOf,
  type DocumentType,
  type ShiftCashFlow,
  type ShiftReport,
} from '../../domain';
import { REPORT_LABELS } from '../reports';
import type { DocumentContent, PrintRow, PrintSection } from './printableDocument';
import type { PrintFormat } from './printFormat';

interface PrintedShift {
  opening: DocumentOf<'shiftOpen'>;
  closing: DocumentOf<'shiftClose'> | null;
  report: ShiftReport;
}

function buildSalesSection({ opening, report }: PrintedShift, format: PrintFormat): PrintSection {
  const { labels } = format;
  const { sales, voidCount } = report;
  const buildRow = (label: string, amount: number) => ({
    label,
    value: format.formatAmount(amount, opening.baseCurrency),
  });
  return {
    title: labels.shift.sales,
    rows: compact<PrintRow | false>([
      { label: labels.shift.saleCount, value: String(sales.count) },
      buildRow(labels.cash, sales.cash),
      buildRow(labels.bank, sales.card),
      buildRow(labels.credit, sales.credit),
      sales.rounding !== 0 && buildRow(labels.rounding, sales.rounding),
      { ...buildRow(labels.shift.salesTotal, sales.total), emphasis: 'bold' },
      sales.returnTotal !== 0 && buildRow(labels.shift.returnTotal, sales.returnTotal),
      voidCount > 0 && { label: labels.shift.voidCount, value: String(voidCount) },
    ]),
  };
}

function buildCashSection(
  cashFlow: ShiftCashFlow,
  { count, firstCount }: Partial<Record<'count' | 'firstCount', CashCount>>,
  format: PrintFormat,
): PrintSection {
  const labels = format.labels.shift;
  const { documentTypes } = REPORT_LABELS[format.language];
  const { currency, earlierVoids, otherDevices } = cashFlow;
  const buildRow = (label: string, amount: number) => ({ label, value: format.formatAmount(amount, currency) });
  const difference = count ? getCashDifference(count) : 0;
  const imbalanceLabel = difference > 0 ? labels.over : labels.short;
  return {
    title: `${labels.cashFlow} (${format.getCurrencySymbol(currency)})`,
    rows: compact<PrintRow | false | undefined>([
      buildRow(labels.float, cashFlow.float),
      ...cashFlow.movements.map(({ documentType, documentCount, amount }) =>
        buildRow(`${documentTypes[documentType as DocumentType] ?? labels.otherDocuments} (${documentCount})`, amount),
      ),
      earlierVoids !== 0 && buildRow(labels.earlierVoids, earlierVoids),
      otherDevices !== 0 && buildRow(labels.otherDevices, otherDevices),
      { ...buildRow(labels.expected, cashFlow.expected), emphasis: 'bold' },
      firstCount && !isEqual(firstCount, count) && buildRow(labels.firstCount, firstCount.counted),
      count && buildRow(labels.counted, count.counted),
      count && { ...buildRow(difference === 0 ? labels.difference : imbalanceLabel, difference), emphasis: 'total' },
    ]),
  };
}

/** Leaves out a foreign currency that the shift never held. */
function buildCashSections({ opening, closing, report }: PrintedShift, format: PrintFormat): PrintSection[] {
  return report.cashFlows.flatMap((cashFlow) => {
    const { currency, float, expected, movements } = cashFlow;
    const count = closing?.counts.find((candidate) => candidate.currency === currency);
    const firstCount = closing?.blindCount?.counts.find((candidate) => candidate.currency === currency);
    const isUsed = float !== 0 || expected !== 0 || movements.length > 0 || !!count?.counted;
    return isUsed || currency === opening.baseCurrency
      ? [buildCashSection(cashFlow, { count, firstCount }, format)]
      : [];
  });
}

export function buildShiftContent(shift: PrintedShift, printedAt: number, format: PrintFormat): DocumentContent {
  const { labels, formatInstant } = format;
  const { opening, closing } = shift;
  return {
    title: labels.titles.shift,
    number: opening.number,
    marks: closing ? [] : ['openShift'],
    fields: compact([
      { label: labels.shift.openedBy, value: opening.userName },
      { label: labels.shift.openedAt, value: formatInstant(opening.postedAt) },
      closing && { label: labels.shift.closedBy, value: closing.userName },
      closing
        ? { label: labels.shift.closedAt, value: formatInstant(closing.postedAt) }
        : { label: labels.shift.printedAt, value: formatInstant(printedAt) },
    ]),
    lines: [],
    sections: [buildSalesSection(shift, format), ...buildCashSections(shift, format)],
    note: closing?.note ?? '',
  };
}
