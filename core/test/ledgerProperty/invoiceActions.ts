import fc from 'fast-check';
import { listDocumentTypes } from '../../src/domain';
import { postUnlinkedPurchaseReturn, postUnlinkedSaleReturn } from '../../src/services/invoices';
import { getDocument } from '../../src/services/framework';
import { addCurrency, addPurchase, addSale, addVoid, runApproved } from '../fixtures';
import { addReturn, buildUnlinkedReturnInput } from '../returnFixtures';
import {
  amountArbitrary,
  batchArbitrary,
  businessDateArbitrary,
  currencyArbitrary,
  defineAction,
  indexArbitrary,
  pickDocumentId,
  pickElement,
  quantityArbitrary,
  type Scenario,
} from './ledgerAction';

const lineArbitrary = fc.record({
  itemIndex: indexArbitrary,
  quantity: quantityArbitrary,
  unitPrice: amountArbitrary,
  batch: batchArbitrary,
});

const invoiceArbitraries = {
  lines: fc.array(lineArbitrary, { minLength: 1, maxLength: 3 }),
  partyIndex: indexArbitrary,
  currency: currencyArbitrary,
  paymentCurrency: currencyArbitrary,
  method: fc.constantFrom('cash', 'bank', 'credit'),
  discountPercent: fc.constantFrom('0', '7', '100'),
  businessDate: businessDateArbitrary,
};

function buildLines({ items }: Scenario, { lines }) {
  return lines.map(({ itemIndex, batch, ...line }) => ({
    ...line,
    ...batch,
    itemId: pickElement(items, itemIndex).id,
  }));
}

function buildInvoiceFields({ parties, bankAccount }: Scenario, parameters) {
  return {
    partyId: pickElement(parties, parameters.partyIndex).id,
    currency: parameters.currency,
    businessDate: parameters.businessDate,
    discount: { kind: 'percent', value: parameters.discountPercent },
    payments: [{ method: parameters.method, currency: parameters.paymentCurrency, accountId: bankAccount.id }],
  };
}

function defineReturnAction(sourceType: 'sale' | 'purchase') {
  const arbitraries = { ...invoiceArbitraries, index: indexArbitrary, quantity: fc.constantFrom('0.25', '1', 'whole') };
  return defineAction(`${sourceType}Return`, arbitraries, async (scenario, parameters) => {
    const { session } = scenario;
    const sourceId = await pickDocumentId(scenario, [sourceType], parameters.index);
    const { document: source } = await getDocument(session.database.reader, sourceId, [sourceType]);
    const quantities = source.lines.map((line) =>
      parameters.quantity === 'whole' ? line.quantity : parameters.quantity,
    );
    return addReturn(session, source, quantities, { refund: buildInvoiceFields(scenario, parameters).payments[0] });
  });
}

const VOIDABLE_TYPES = listDocumentTypes(({ voidRule }) => voidRule !== null);

export const invoiceActions = [
  defineAction('sale', invoiceArbitraries, (scenario, parameters) =>
    addSale(scenario.session, buildLines(scenario, parameters), buildInvoiceFields(scenario, parameters)),
  ),
  defineAction('purchase', { ...invoiceArbitraries, freight: fc.constantFrom('0', '17') }, (scenario, parameters) =>
    addPurchase(scenario.session, buildLines(scenario, parameters), {
      ...buildInvoiceFields(scenario, parameters),
      freight: parameters.freight,
    }),
  ),
  defineReturnAction('sale'),
  defineReturnAction('purchase'),
  defineAction('unlinkedReturn', { ...invoiceArbitraries, isSale: fc.boolean() }, (scenario, parameters) => {
    const { payments, ...fields } = buildInvoiceFields(scenario, parameters);
    const input = buildUnlinkedReturnInput(scenario.session, buildLines(scenario, parameters), {
      ...fields,
      refund: payments[0],
    });
    return runApproved(
      parameters.isSale ? postUnlinkedSaleReturn : postUnlinkedPurchaseReturn,
      scenario.session,
      input,
    );
  }),
  defineAction('void', { index: indexArbitrary }, async (scenario, { index }) =>
    addVoid(scenario.session, await pickDocumentId(scenario, VOIDABLE_TYPES, index)),
  ),
  defineAction('rateChange', { rate: fc.constantFrom('1310', '1462.5') }, ({ session }, { rate }) =>
    addCurrency(session, { exchangeRate: { foreign: '1', base: rate } }),
  ),
];
