import { sql } from 'kysely';
import type { DocumentType } from '../../../domain';
import type { ReportDefinition } from '../reportDefinition';
import { appendTotal, buildDateFilter, buildDocumentsTarget, selectRecordName } from '../reportRows';
import { buildInvoiceSource, selectPostedAmount } from './invoiceTotals';

const PURCHASE_TYPES: DocumentType[] = ['purchase', 'purchaseReturn'];
const FIGURE_COLUMNS = ['invoiceCount', 'purchases', 'returns', 'vat', 'total'] as const;
const NET_TOTAL = sql<number>`coalesce(sum(iif(type = 'purchase', baseTotal, -baseTotal)), 0)`;

type SupplierTotals = { partyId: string | null; name: string | null } & Record<(typeof FIGURE_COLUMNS)[number], number>;

/** `purchases` and `returns` exclude VAT, so purchases − returns + VAT = total. */
export const purchases: ReportDefinition = {
  columns: ['supplier', ...FIGURE_COLUMNS],
  valueColumn: 'total',
  isComparable: true,
  usesSnapshot: true,
  trend: {
    getLabel: (t) => t('lines.netPurchases'),
    isRiseFavorable: false,
    async loadAmount({ db }, range) {
      const { total } = await db
        .selectFrom('daily_document_totals')
        .select(NET_TOTAL.as('total'))
        .where(buildDateFilter(range))
        .where('type', 'in', PURCHASE_TYPES)
        .executeTakeFirstOrThrow();
      return total;
    },
  },
  async loadContent(context) {
    const { db, range, t } = context;
    const vat = selectPostedAmount('inputVat');
    const { rows: suppliers } = await sql<SupplierTotals>`
      SELECT partyId, ${selectRecordName('partyId')} AS name, sum(type = 'purchase') AS invoiceCount,
        sum(iif(type = 'purchase', baseTotal - ${vat}, 0)) AS purchases,
        sum(iif(type = 'purchase', 0, baseTotal + ${vat})) AS returns,
        sum(${vat}) AS vat, ${NET_TOTAL} AS total
      FROM ${buildInvoiceSource(PURCHASE_TYPES, range)} GROUP BY partyId ORDER BY ${NET_TOTAL} DESC`.execute(db);
    const rows = suppliers.map(({ partyId, name, ...figures }) => ({
      id: partyId ?? '',
      cells: { supplier: name ?? t(`lines.${partyId ? 'unknownRecord' : 'noSupplier'}`), ...figures },
      target: buildDocumentsTarget({ types: PURCHASE_TYPES, range, partyId }),
    }));
    return {
      rows: appendTotal(
        context,
        rows,
        'supplier',
        FIGURE_COLUMNS,
        buildDocumentsTarget({ types: PURCHASE_TYPES, range }),
      ),
    };
  },
};
