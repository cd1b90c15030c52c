import { sumBy } from 'es-toolkit';
import { getCashDifference } from '../../../domain';
import type { ReportCells, ReportRow } from '../../../domain/reports';
import { loadShifts, type Shift } from '../../shifts';
import type { ReportContext, ReportDefinition } from '../reportDefinition';
import { appendCurrencyTotals, collectPages } from '../reportRows';

/** One row for each currency that the register held. Sales appear only on the base currency's row. */
function buildShiftRows({ t, settings }: ReportContext, { opening, closing, restatedCounts }: Shift): ReportRow[] {
  const cashCounts = [...opening.counts, ...restatedCounts].filter(
    ({ expected, counted }) => expected !== 0 || counted !== 0,
  );
  const heldCurrencies = new Set([settings.baseCurrency, ...cashCounts.map(({ currency }) => currency)]);
  const counts = (closing ? restatedCounts : opening.counts).filter(({ currency }) => heldCurrencies.has(currency));
  return counts.map((count) => {
    const { currency, expected, counted } = count;
    const closingCells: ReportCells | null = closing && {
      ...(currency === settings.baseCurrency && {
        invoiceCount: closing.report.sales.count,
        sales: closing.report.sales.total,
      }),
      expected,
      counted,
      difference: getCashDifference(count),
    };
    return {
      id: `${opening.id}:${currency}`,
      cells: {
        date: opening.businessDate,
        documentNumber: opening.number ?? undefined,
        cashier: opening.userName,
        status: t(`lines.${closing ? 'closedShift' : 'openShift'}`),
        currency,
        float: opening.counts.find((float) => float.currency === currency)?.counted ?? 0,
        ...closingCells,
      },
      target: { kind: 'shift', shiftId: opening.id },
    };
  });
}

const CASH_COLUMNS = ['float', 'expected', 'counted', 'difference'] as const;

export const shifts: ReportDefinition = {
  columns: ['date', 'documentNumber', 'cashier', 'status', 'invoiceCount', 'sales', 'currency', ...CASH_COLUMNS],
  titleColumn: 'cashier',
  valueColumn: 'sales',
  rowCurrencyColumns: CASH_COLUMNS,
  async loadContent(context) {
    const periodShifts = await collectPages((cursor) =>
      loadShifts(context, { cursor, range: context.range, branchId: context.branchId }),
    );
    const closingCounts = periodShifts.flatMap(({ restatedCounts }) => restatedCounts);
    const rows = periodShifts.flatMap((shift) => buildShiftRows(context, shift));
    return {
      headline: {
        label: context.t('lines.closingDifferences'),
        amount: sumBy(closingCounts, (count) => count.baseDifference),
      },
      rows: appendCurrencyTotals(context, rows, 'cashier', ['invoiceCount', 'sales', 'difference']),
    };
  },
};
