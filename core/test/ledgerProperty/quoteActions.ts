import { postQuote } from '../../src/services/sales';
import { createId, getDocument } from '../../src/services/framework';
import { addSale, runApproved } from '../fixtures';
import {
  amountArbitrary,
  currencyArbitrary,
  defineAction,
  indexArbitrary,
  pickDocumentId,
  pickElement,
  quantityArbitrary,
} from './ledgerAction';

const lineArbitraries = { itemIndex: indexArbitrary, quantity: quantityArbitrary, unitPrice: amountArbitrary };

export const quoteActions = [
  defineAction(
    'quote',
    { ...lineArbitraries, currency: currencyArbitrary },
    ({ session, items }, { itemIndex, currency, ...line }) =>
      runApproved(postQuote, session, {
        id: createId(session.platform),
        currency,
        lines: [{ ...line, itemId: pickElement(items, itemIndex).id }],
      }),
  ),
  defineAction('quoteConversion', { index: indexArbitrary }, async (scenario, { index }) => {
    const quoteId = await pickDocumentId(scenario, ['quote'], index);
    const { document: quote } = await getDocument(scenario.session.database.reader, quoteId, ['quote']);
    const lines = quote.lines.map(({ itemId, quantity }) => ({ itemId, quantity }));
    return addSale(scenario.session, lines, { quoteId, currency: quote.currency });
  }),
  defineAction(
    'saleWithChange',
    { ...lineArbitraries, currency: currencyArbitrary, changeCurrency: currencyArbitrary },
    ({ session, items }, { itemIndex, currency, changeCurrency, ...line }) =>
      addSale(session, [{ ...line, itemId: pickElement(items, itemIndex).id }], {
        payments: [{ method: 'cash', currency, changeCurrency, amount: '200000' }],
      }),
  ),
];
