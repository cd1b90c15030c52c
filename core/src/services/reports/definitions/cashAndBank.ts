import type { ReportRow } from '../../../domain/reports';
import type { ReportDefinition } from '../reportDefinition';
import { appendCurrencyTotals } from '../reportRows';
import { findBookTotals, listBooks } from './moneyBooks';

const AMOUNT_COLUMNS = ['openingBalance', 'received', 'paid', 'movedWithDevice', 'balance'] as const;

export const cashAndBank: ReportDefinition = {
  columns: ['account', 'currency', ...AMOUNT_COLUMNS],
  valueColumn: 'balance',
  rowCurrencyColumns: AMOUNT_COLUMNS,
  branchColumns: ['movedWithDevice'],
  usesSnapshot: true,
  async loadContent(context) {
    const rows: ReportRow[] = [];
    for (const book of await listBooks(context)) {
      const totals = await findBookTotals(context, book);
      if (!totals) continue;
      const { id, accountId, accountName, currency } = book;
      rows.push({
        id,
        cells: { account: accountName, currency, ...totals },
        target: {
          kind: 'report',
          selection: { name: 'cash-book', range: context.range, book: { accountId, currency } },
        },
      });
    }
    return { rows: appendCurrencyTotals(context, rows, 'account', AMOUNT_COLUMNS) };
  },
};
