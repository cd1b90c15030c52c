import { sql, type SqlBool } from 'kysely';
import { buildBranchFilter } from '../../../database';
import { PURCHASE_TYPES, RETURN_TYPES } from '../../../domain';
import type { ReportContext, ReportDefinition } from '../reportDefinition';
import { appendTotal, buildDateFilter, buildDocumentsTarget, selectRecordName } from '../reportRows';

const SUMMED_COLUMNS = ['invoiceCount', 'purchases', 'returns', 'vat', 'total'] as const;
const IS_RETURN = sql<SqlBool>`type IN (${sql.join(RETURN_TYPES.map((type) => sql.lit(type)))})`;
const NET_TOTAL = sql<number>`coalesce(sum(iif(${IS_RETURN}, -baseTotal, baseTotal)), 0)`;

function listSupplierTotals({ db, range, branch }: ReportContext) {
  // `vat` is the debit on input VAT, so it is negative on a return.
  const invoices = db
    .selectFrom('documents')
    .select(['partyId', 'type', 'baseTotal'])
    .select((builder) =>
      builder
        .selectFrom('journal_lines as line')
        .select(({ fn }) => fn.coalesce(fn.sum<number | null>('baseAmount'), sql.lit(0)).as('vat'))
        .whereRef('line.businessDate', '=', 'documents.businessDate')
        .whereRef('line.hlc', '=', 'documents.hlc')
        .whereRef('line.documentId', '=', 'documents.id')
        .where('line.account', '=', 'inputVat')
        .as('vat'),
    )
    .where('type', 'in', PURCHASE_TYPES)
    .where(buildDateFilter(range))
    .where(buildBranchFilter(branch))
    .where('status', '=', sql.lit('effective'));
  return db
    .selectFrom(invoices.as('invoice'))
    .select(({ fn }) => [
      'partyId',
      selectRecordName('partyId').as('name'),
      fn.countAll<number>().filterWhere('type', 'not in', RETURN_TYPES).as('invoiceCount'),
      sql<number>`sum(iif(${IS_RETURN}, 0, baseTotal - vat))`.as('purchases'),
      sql<number>`sum(iif(${IS_RETURN}, baseTotal + vat, 0))`.as('returns'),
      fn.sum<number>('vat').as('vat'),
      NET_TOTAL.as('total'),
    ])
    .groupBy('partyId')
    .orderBy('total', 'desc')
    .execute();
}

/** `purchases` and `returns` exclude VAT, so purchases − returns + VAT = total. */
export const purchases: ReportDefinition = {
  columns: ['supplier', ...SUMMED_COLUMNS],
  valueColumn: 'total',
  isComparable: true,
  usesSnapshot: true,
  trend: {
    getLabel: (t) => t('lines.netPurchases'),
    isRiseFavorable: false,
    async loadAmount({ db, branch }, range) {
      const { total } = await db
        .selectFrom('daily_document_totals')
        .select(NET_TOTAL.as('total'))
        .where(buildDateFilter(range))
        .where(buildBranchFilter(branch))
        .where('type', 'in', PURCHASE_TYPES)
        .executeTakeFirstOrThrow();
      return total;
    },
  },
  async loadContent(context) {
    const { range, t } = context;
    const suppliers = await listSupplierTotals(context);
    const rows = suppliers.map(({ partyId, name, ...totals }) => ({
      id: partyId ?? '',
      cells: { supplier: name ?? t(`lines.${partyId ? 'unknownRecord' : 'noSupplier'}`), ...totals },
      target: buildDocumentsTarget({ types: PURCHASE_TYPES, range, partyId }),
    }));
    return {
      rows: appendTotal(
        context,
        rows,
        'supplier',
        SUMMED_COLUMNS,
        buildDocumentsTarget({ types: PURCHASE_TYPES, range }),
      ),
    };
  },
};
