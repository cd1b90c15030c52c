import { previewRevaluation } from '@retail/core/services/accounts';
import { sumBy } from 'es-toolkit';
import { DOLLAR } from '../model/catalog';
import { calculateNetAssets, calculateNetProfit, sumAmounts, sumItemCosts } from '../model/statements';
import { typeDollarRate } from '../staff/clerks';
import type { Clerk } from '../staff/simulation';
import { readReport, type Comparison } from './comparison';

/** The model values dollars at the rate of `date`. The books do so only in a revaluation, so this previews one. */
async function previewExchangeGain({ simulation, session }: Clerk, date: string): Promise<number> {
  const exchangeRate = typeDollarRate(simulation, date);
  const lines = await previewRevaluation(session, { currency: DOLLAR, businessDate: date, exchangeRate });
  return sumBy(lines, ({ marketValue, carryingValue }) => marketValue - carryingValue);
}

/** The profit and loss report, in which a cost is negative, and the balance sheet's net assets. */
export const compareProfit: Comparison = async (clerk, date) => {
  const { shop } = clerk.simulation;
  const getCell = await readReport(clerk, 'profit-and-loss', date);
  const getBalanceCell = await readReport(clerk, 'balance-sheet', date);
  const exchangeGain = await previewExchangeGain(clerk, date);
  const modelLines = {
    sales: sumAmounts(shop, 'sales', date),
    salesReturns: -sumAmounts(shop, 'salesReturns', date),
    costOfGoodsSold: -sumItemCosts(shop, 'costOfGoodsSold', date) - sumAmounts(shop, 'unrefundedFreight', date),
    expenses: -sumAmounts(shop, 'expenses', date),
    otherIncome: sumAmounts(shop, 'otherIncome', date),
    stockLosses: -sumItemCosts(shop, 'stockLosses', date),
    cashOverAndShort: -sumAmounts(shop, 'cashShortage', date),
    settlementDiscounts: -sumAmounts(shop, 'discountsGiven', date),
  };
  return [
    ...Object.entries(modelLines).map(([name, model]) => ({ name, model, books: getCell(name, 'amount') })),
    { name: 'net profit', model: calculateNetProfit(shop, date), books: getCell('netProfit', 'amount') + exchangeGain },
    {
      name: 'net assets',
      model: calculateNetAssets(shop, date),
      books: getBalanceCell('assetTotal', 'amount') - getBalanceCell('liabilityTotal', 'amount') + exchangeGain,
    },
  ];
};
