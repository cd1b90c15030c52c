import { DOLLAR } from '../model/catalog';
import { readReport, type Comparison } from './comparison';

/** No cashier is blamed for more or less than really went missing in their shift. */
export const compareShifts: Comparison = async (clerk, date) => {
  const { shop, closedShifts } = clerk.simulation;
  if (date !== shop.today) return [];
  const getCell = await readReport(clerk, 'shifts', date);
  return closedShifts.flatMap(({ id, closing }) =>
    [shop.settings.currency, DOLLAR].map((currency) => ({
      name: `${currency} difference of the shift closed in #${closing.sequence}`,
      model: closing.moneyMoves.find((move) => move.currency === currency)?.amount ?? 0,
      books: getCell(`${id}:${currency}`, 'difference'),
    })),
  );
};
