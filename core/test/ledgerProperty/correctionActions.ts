import fc from 'fast-check';
import { correctSale, editFirstLine } from '../correctionFixtures';
import { defineAction, indexArbitrary, pickDocumentId, quantityArbitrary } from './ledgerAction';

const moneyAnswerArbitrary = fc.constantFrom('settledNow', 'recordedWrongly');

export const correctionActions = [
  defineAction(
    'correctSale',
    { index: indexArbitrary, quantity: quantityArbitrary, moneyAnswer: moneyAnswerArbitrary },
    async (scenario, { index, quantity, moneyAnswer }) => {
      const saleId = await pickDocumentId(scenario, ['sale'], index);
      return correctSale(scenario.session, saleId, { editCart: editFirstLine({ quantity }), moneyAnswer });
    },
  ),
];
