import { sumAmounts } from '../model/statements';
import { readReport, type Comparison } from './comparison';

export const compareVat: Comparison = async (clerk, date) => {
  const { shop } = clerk.simulation;
  const getCell = await readReport(clerk, 'tax', date);
  return [
    { name: 'VAT collected', model: sumAmounts(shop, 'outputVat', date), books: getCell('outputTotal', 'vat') },
    { name: 'VAT paid', model: sumAmounts(shop, 'inputVat', date), books: getCell('inputTotal', 'vat') },
  ];
};
