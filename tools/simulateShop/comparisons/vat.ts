import { calculateVatDue, sumAmounts } from '../model/statements';
import { readReport, type Comparison } from './comparison';

export const compareVat: Comparison = async (clerk, date) => {
  const { shop } = clerk.simulation;
  const getCell = await readReport(clerk, 'tax', date);
  const getBalanceCell = await readReport(clerk, 'balance-sheet', date);
  const vatDue = getBalanceCell('outputVat', 'amount') - getBalanceCell('inputVat', 'amount');
  return [
    { name: 'VAT due', model: calculateVatDue(shop, date), books: vatDue },
    { name: 'VAT collected', model: sumAmounts(shop, 'outputVat', date), books: getCell('outputTotal', 'vat') },
    { name: 'VAT paid', model: sumAmounts(shop, 'inputVat', date), books: getCell('inputTotal', 'vat') },
  ];
};
