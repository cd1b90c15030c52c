import { sumBy } from 'es-toolkit';
import { sql } from 'kysely';
import { calculatePercentTenths } from '../../../domain/reports';
import { getAccountTotals } from '../../ledger';
import type { ReportDefinition } from '../reportDefinition';
import { appendTotal, buildDateFilter, buildDocumentsTarget, selectRecordName } from '../reportRows';

export const expenses: ReportDefinition = {
  columns: ['category', 'amount', 'share'],
  valueColumn: 'amount',
  isComparable: true,
  trend: {
    getLabel: (t) => t('accounts.expenses'),
    isRiseFavorable: false,
    loadAmount: async ({ db }, range) => (await getAccountTotals(db, range)).expenses,
  },
  async loadContent(context) {
    const { db, range, t } = context;
    const { rows: categories } = await sql<{ subledgerId: string; name: string | null; amount: number }>`
      SELECT subledgerId, ${selectRecordName('subledgerId')} AS name, sum(baseAmount) AS amount
      FROM journal_lines INDEXED BY journal_lines_by_account WHERE account = 'expenses' AND ${buildDateFilter(range)}
      GROUP BY subledgerId ORDER BY sum(baseAmount) DESC`.execute(db);
    const total = sumBy(categories, (category) => category.amount);
    const rows = categories.map(({ subledgerId, name, amount }) => ({
      id: subledgerId,
      cells: { category: name ?? t('lines.noCategory'), amount, share: calculatePercentTenths(amount, total) },
      target: buildDocumentsTarget({ account: 'expenses', subledgerId, range }),
    }));
    return {
      rows: appendTotal(context, rows, 'category', ['amount'], buildDocumentsTarget({ account: 'expenses', range })),
    };
  },
};
