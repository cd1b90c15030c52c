import { mapValues, sumBy } from 'es-toolkit';
import { negate, prorate } from '../../../domain';
import { AGING_BUCKETS } from '../../../domain/debts';
import type { ReportRow } from '../../../domain/reports';
import { visitInSlices } from '../../../platform';
import { loadAging, loadPastAging } from '../../debts';
import type { ReportDefinition } from '../reportDefinition';
import { appendCurrencyTotals } from '../reportRows';

const AMOUNT_COLUMNS = [...AGING_BUCKETS, 'balance'] as const;

/** A party has one net balance in each currency, and its sign decides which of the two reports lists it. */
function defineAgingReport(side: 'receivable' | 'payable'): ReportDefinition {
  const toOwedAmount = (amount: number): number => (side === 'receivable' ? amount : negate(amount));
  return {
    columns: ['party', 'currency', ...AMOUNT_COLUMNS],
    valueColumn: 'balance',
    rowCurrencyColumns: AMOUNT_COLUMNS,
    usesSnapshot: true,
    excludesFuture: true,
    async loadContent(context) {
      const { db, range, today, t } = context;
      const loadBalances = range.to < today ? loadPastAging : loadAging;
      const debts = (await loadBalances(db, range.to))
        .filter((debt) => toOwedAmount(debt.balance) > 0)
        .sort((first, second) => toOwedAmount(second.baseBalance - first.baseBalance));
      const rows: ReportRow[] = [];
      await visitInSlices(debts, ({ partyId, partyName, currency, balance, buckets }) => {
        rows.push({
          id: `${partyId}:${currency}`,
          cells: {
            party: partyName || t('lines.unknownRecord'),
            currency,
            ...mapValues({ ...buckets, balance }, toOwedAmount),
          },
          target: { kind: 'party', partyId, currency },
        });
      });
      return {
        headline: { label: t(`lines.${side}`), amount: toOwedAmount(sumBy(debts, (debt) => debt.baseBalance)) },
        chart: AGING_BUCKETS.map((bucket) => ({
          label: t(`shortAgingBuckets.${bucket}`),
          amount: toOwedAmount(sumBy(debts, (debt) => prorate(debt.baseBalance, debt.buckets[bucket], debt.balance))),
          isHighlighted: bucket !== 'notDue',
        })),
        rows: appendCurrencyTotals(context, rows, 'party', AMOUNT_COLUMNS),
      };
    },
  };
}

export const receivablesAging = defineAgingReport('receivable');
export const payablesAging = defineAgingReport('payable');
