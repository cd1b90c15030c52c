import { addDays } from '../model/arithmetic';
import { LAST_DATE_OF_FIRST_YEAR } from '../model/catalog';
import { calculateNetProfit, sumAmounts } from '../model/statements';
import { readReport, type Comparison } from './comparison';
import { getUnbookedExchangeGain } from './exchangeGain';

/** The second year's trial balance has only its own sales, and the first year's profit as retained earnings. */
export const compareFiscalYears: Comparison = async (clerk, date) => {
  const { shop } = clerk.simulation;
  const yearEnd = LAST_DATE_OF_FIRST_YEAR;
  if (date <= yearEnd) return [];
  const getCell = await readReport(clerk, 'trial-balance', date, addDays(yearEnd, 1));
  const getCredit = (rowId: string): number => getCell(rowId, 'credit') - getCell(rowId, 'debit');
  return [
    {
      name: 'sales in the trial balance',
      model: sumAmounts(shop, 'sales', date) - sumAmounts(shop, 'sales', yearEnd),
      books: getCredit('sales'),
    },
    {
      name: 'retained earnings',
      model: calculateNetProfit(shop, yearEnd),
      books: getCredit('retainedEarnings') + (await getUnbookedExchangeGain(clerk, yearEnd)),
    },
  ];
};
