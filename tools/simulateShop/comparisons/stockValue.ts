import { calculateItemCosts } from '../model/costing';
import { readReport, type Comparison } from './comparison';

export const compareStockValue: Comparison = async (clerk, date) => {
  const { shop } = clerk.simulation;
  const getCell = await readReport(clerk, 'stock-valuation', date);
  return shop.listGoods().flatMap(({ id, unitScale }) => {
    const { quantityThousandths, value } = calculateItemCosts(shop, id, date);
    return [
      { name: `quantity of ${id}`, model: quantityThousandths * unitScale, books: getCell(id, 'quantity') },
      { name: `value of ${id}`, model: value, books: getCell(id, 'stockValue') },
    ];
  });
};
