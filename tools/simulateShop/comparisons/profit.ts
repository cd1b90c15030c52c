import { calculateNetAssets, calculateNetProfit, sumAmounts, sumItemCosts } from '../model/statements';
import { readReport, type Comparison } from './comparison';
import { getUnbookedExchangeGain } from './exchangeGain';

/** The profit and loss report, in which a cost is negative, and the balance sheet's net assets. */
export const compareProfit: Comparison = async (clerk, date) => {
  const { shop } = clerk.simulation;
  const getCell = await readReport(clerk, 'profit-and-loss', date);
  const getBalanceCell = await readReport(clerk, 'balance-sheet', date);
  const exchangeGain = await getUnbookedExchangeGain(clerk, date);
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
