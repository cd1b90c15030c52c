import { compact } from 'es-toolkit';
import {
  getCashDifference,
  listBlindCounts,
  listChangedCounts,
  type DocumentOf,
  type DocumentType,
  type ShiftCashFlow,
  type ShiftReport,
} from '../../domain';
import { getTranslator } from '../i18n';
import type { DocumentContent, PrintRow, PrintSection } from './printableDocument';
import type { PrintFormat } from './printFormat';

interface PrintedShift {
  opening: DocumentOf<'shiftOpen'>;
  closing: DocumentOf<'shiftClose'> | null;
  report: ShiftReport;
}

function buildSalesSection({ opening, report }: PrintedShift, format: PrintFormat): PrintSection {
  const { t } = format;
  const { sales, voidCount } = report;
  const buildRow = (label: string, amount: number) => ({
    label,
    value: format.formatAmount(amount, opening.baseCurrency),
  });
  return {
    title: t('shift.sales'),
    rows: compact<PrintRow | false>([
      { label: t('shift.saleCount'), value: String(sales.count) },
      buildRow(t('cash'), sales.cash),
      buildRow(t('bank'), sales.card),
      buildRow(t('credit'), sales.credit),
      sales.rounding !== 0 && buildRow(t('rounding'), sales.rounding),
      { ...buildRow(t('shift.salesTotal'), sales.total), emphasis: 'bold' },
      ...(sales.otherSellers ?? []).map(({ userName, total }) =>
        buildRow(`${t('shift.otherSeller')} ${userName}`, total),
      ),
      sales.returnTotal !== 0 && buildRow(t('shift.returnTotal'), sales.returnTotal),
      voidCount > 0 && { label: t('shift.voidCount'), value: String(voidCount) },
    ]),
  };
}

function buildCashSection(
  cashFlow: ShiftCashFlow,
  closing: PrintedShift['closing'],
  format: PrintFormat,
): PrintSection {
  const { t } = format;
  const typeNames = getTranslator(format.language, 'reportText')('documentTypes', { returnObjects: true });
  const { currency, earlierVoids, otherDevices } = cashFlow;
  const buildRow = (label: string, amount: number) => ({ label, value: format.formatAmount(amount, currency) });
  const count = closing?.counts.find((candidate) => candidate.currency === currency);
  const firstCounts = closing && count ? listChangedCounts(listBlindCounts(closing), count) : [];
  const difference = count ? getCashDifference(count) : 0;
  const imbalanceLabel = difference > 0 ? t('shift.over') : t('shift.short');
  return {
    title: `${t('shift.cashFlow')} (${format.getCurrencySymbol(currency)})`,
    rows: compact<PrintRow | false | undefined>([
      buildRow(t('shift.float'), cashFlow.float),
      ...cashFlow.movements.map(({ documentType, documentCount, amount }) =>
        buildRow(`${typeNames[documentType as DocumentType] ?? t('shift.otherDocuments')} (${documentCount})`, amount),
      ),
      earlierVoids !== 0 && buildRow(t('shift.earlierVoids'), earlierVoids),
      otherDevices !== 0 && buildRow(t('shift.otherDevices'), otherDevices),
      { ...buildRow(t('shift.expected'), cashFlow.expected), emphasis: 'bold' },
      ...firstCounts.map(({ countedBy, counted }) =>
        buildRow(compact([t('shift.firstCount'), countedBy?.name]).join(' · '), counted),
      ),
      count && buildRow(t('shift.counted'), count.counted),
      count && {
        ...buildRow(difference === 0 ? t('shift.difference') : imbalanceLabel, difference),
        emphasis: 'total',
      },
    ]),
  };
}

/** Omits a foreign currency that has no float, movement, expected cash or counted cash. */
function buildCashSections({ opening, closing, report }: PrintedShift, format: PrintFormat): PrintSection[] {
  return report.cashFlows.flatMap((cashFlow) => {
    const { currency, float, expected, movements } = cashFlow;
    const count = closing?.counts.find((candidate) => candidate.currency === currency);
    const isUsed = float !== 0 || expected !== 0 || movements.length > 0 || !!count?.counted;
    return isUsed || currency === opening.baseCurrency ? [buildCashSection(cashFlow, closing, format)] : [];
  });
}

export function buildShiftContent(shift: PrintedShift, printedAt: number, format: PrintFormat): DocumentContent {
  const { t, formatInstant } = format;
  const { opening, closing } = shift;
  return {
    title: t('titles.shift'),
    number: opening.number,
    marks: closing ? [] : ['openShift'],
    fields: compact([
      { label: t('shift.openedBy'), value: opening.userName },
      { label: t('shift.openedAt'), value: formatInstant(opening.postedAt) },
      closing && { label: t('shift.closedBy'), value: closing.userName },
      closing?.approverName && { label: t('shift.approvedBy'), value: closing.approverName },
      closing
        ? { label: t('shift.closedAt'), value: formatInstant(closing.postedAt) }
        : { label: t('shift.printedAt'), value: formatInstant(printedAt) },
    ]),
    lines: [],
    sections: [buildSalesSection(shift, format), ...buildCashSections(shift, format)],
    note: closing?.note ?? '',
  };
}
