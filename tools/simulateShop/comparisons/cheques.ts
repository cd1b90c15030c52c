import { ISSUED_CHEQUES, RECEIVED_CHEQUES } from '../model/catalog';
import { readReport, type Comparison } from './comparison';

export const compareCheques: Comparison = async (clerk, date) => {
  const { shop } = clerk.simulation;
  const getBalance = (accountId: string): number => shop.getBalance(accountId, shop.settings.currency, date);
  const getCell = await readReport(clerk, 'balance-sheet', date);
  return [
    {
      name: 'uncleared received cheques',
      model: getBalance(RECEIVED_CHEQUES),
      books: getCell('chequesReceivable', 'amount'),
    },
    {
      name: 'uncleared issued cheques',
      model: -getBalance(ISSUED_CHEQUES),
      books: getCell('chequesPayable', 'amount'),
    },
  ];
};
