import { ALL_DATES } from '@retail/core/domain';
import type { ColumnKey } from '@retail/core/domain/reports';
import { getStatementSummary } from '@retail/core/services/debts';
import { DOLLAR, PARTIES } from '../model/catalog';
import { getPartyBalance, listOpenDebts, sumDebtsByAge } from '../model/debts';
import { readReport, type Comparison, type Figure } from './comparison';

/**
 * Each party's balance in the statement and the aging reports, and its age. A payment settles the oldest invoices that
 * the app knows, so the age is not compared for a party that paid while some of its paperwork was missing or wrong.
 */
export const compareDebts: Comparison = async (clerk, date) => {
  const { shop, ambiguousPartyIds } = clerk.simulation;
  const getReceivable = await readReport(clerk, 'receivables-aging', date);
  const getPayable = await readReport(clerk, 'payables-aging', date);
  const figures: Figure[] = [];
  for (const { id: partyId } of PARTIES) {
    for (const currency of [shop.settings.currency, DOLLAR]) {
      const rowId = `${partyId}:${currency}`;
      const getAgingCell = (column: ColumnKey): number => getReceivable(rowId, column) - getPayable(rowId, column);
      const range = { from: ALL_DATES.from, to: date };
      const { closingBalance } = await getStatementSummary(clerk.session, { partyId, currency, range });
      const balance = getPartyBalance(shop, partyId, currency, date);
      figures.push(
        { name: `${currency} balance of ${partyId} in the statement`, model: balance, books: closingBalance },
        { name: `${currency} balance of ${partyId} in the aging`, model: balance, books: getAgingCell('balance') },
      );
      if (ambiguousPartyIds.has(partyId)) continue;
      for (const [bucket, amount] of Object.entries(sumDebtsByAge(listOpenDebts(shop, partyId, currency, date), date)))
        figures.push({
          name: `${currency} ${bucket} of ${partyId}`,
          model: amount,
          books: getAgingCell(bucket as ColumnKey),
        });
    }
  }
  return figures;
};
