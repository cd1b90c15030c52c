import fc from 'fast-check';
import { DOCUMENT_TYPES, getDocumentEffects } from '../../src/domain';
import { addCurrency, addPurchase, addSale, addVoid } from '../fixtures';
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

function buildTerms({ parties, bankAccount }: Scenario, parameters) {
  return {
    partyId: pickElement(parties, parameters.partyIndex).id,
    currency: parameters.currency,
    businessDate: parameters.businessDate,
    discount: { kind: 'percent', value: parameters.discountPercent },
    payments: [{ method: parameters.method, currency: parameters.paymentCurrency, accountId: bankAccount.id }],
  };
}

const VOIDABLE_TYPES = DOCUMENT_TYPES.filter((type) => getDocumentEffects(type).isVoidable);

export const invoiceActions = [
  defineAction('sale', invoiceArbitraries, (scenario, parameters) =>
    addSale(scenario.session, buildLines(scenario, parameters), buildTerms(scenario, parameters)),
  ),
  defineAction('purchase', { ...invoiceArbitraries, freight: fc.constantFrom('0', '17') }, (scenario, parameters) =>
    addPurchase(scenario.session, buildLines(scenario, parameters), {
      ...buildTerms(scenario, parameters),
      freight: parameters.freight,
    }),
  ),
  defineAction('void', { index: indexArbitrary }, async (scenario, { index }) =>
    addVoid(scenario.session, await pickDocumentId(scenario, VOIDABLE_TYPES, index)),
  ),
  defineAction('rateChange', { rate: fc.constantFrom('1310', '1462.5') }, ({ session }, { rate }) =>
    addCurrency(session, { exchangeRate: { foreign: '1', base: rate } }),
  ),
];
