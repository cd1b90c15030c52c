import { sumBy } from 'es-toolkit';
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
    const categories = await db
      .selectFrom('journal_lines')
      .select(['subledgerId', selectRecordName('subledgerId').as('name')])
      .select(({ fn }) => fn.sum<number>('baseAmount').as('amount'))
      .where('account', '=', 'expenses')
      .where(buildDateFilter(range))
      .groupBy('subledgerId')
      .orderBy('amount', 'desc')
      .execute();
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
