import { sumBy } from 'es-toolkit';
import { sql } from 'kysely';
import { buildBranchFilter } from '../../../database';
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
    loadAmount: async ({ db, branch }, range) => (await getAccountTotals(db, range, branch)).expenses,
  },
  async loadContent(context) {
    const { db, range, branch, t } = context;
    const branchDocument = db
      .selectFrom('documents')
      .select('id')
      .where('id', '=', sql.ref<string>('journal_lines.documentId'))
      .where(buildBranchFilter(branch));
    const categories = await db
      .selectFrom('journal_lines')
      .select(['subledgerId', selectRecordName('subledgerId').as('name')])
      .select(({ fn }) => fn.sum<number>('baseAmount').as('amount'))
      .where('account', '=', 'expenses')
      .where(buildDateFilter(range))
      .$if(branch !== null, (query) => query.where((builder) => builder.exists(branchDocument)))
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
