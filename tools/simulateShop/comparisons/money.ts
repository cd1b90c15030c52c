import { DOLLAR, DOLLAR_BANK, LOCAL_BANK } from '../model/catalog';
import { getAccountId } from '../staff/clerks';
import { readReport, type Comparison } from './comparison';

/** Each drawer and bank in each currency. */
export const compareMoney: Comparison = async (clerk, date) => {
  const { simulation } = clerk;
  const { shop, devices } = simulation;
  const getCell = await readReport(clerk, 'cash-and-bank', date);
  return [...devices.map(({ drawerId }) => drawerId), LOCAL_BANK, DOLLAR_BANK].flatMap((accountId) =>
    [shop.settings.currency, DOLLAR].map((currency) => ({
      name: `${currency} in ${accountId}`,
      model: shop.getBalance(accountId, currency, date),
      books: getCell(`${getAccountId(simulation, accountId)}:${currency}`, 'balance'),
    })),
  );
};
