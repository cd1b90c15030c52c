import fc from 'fast-check';
import { getPartyDebts, offsetPartyDebts, postCurrencyOffset } from '../../src/services/debts';
import { runWithNewId } from '../accountFixtures';
import { CHEQUE_INPUT, createDebtFixtures } from '../debtFixtures';
import { runApproved } from '../fixtures';
import {
  amountArbitrary,
  businessDateArbitrary,
  currencyArbitrary,
  defineAction,
  indexArbitrary,
  pickElement,
} from './ledgerAction';

type FixtureName = Exclude<keyof ReturnType<typeof createDebtFixtures>, 'buildInput'>;

export const directionArbitrary = fc.constantFrom('in', 'out');

/** Calls a debt fixture with a random party, amount, currency and date, and with the values of `arbitraries`. */
export function defineDebtAction(fixtureName: FixtureName, arbitraries: object) {
  const parameterArbitraries = {
    partyIndex: indexArbitrary,
    amount: amountArbitrary,
    currency: currencyArbitrary,
    businessDate: businessDateArbitrary,
    ...arbitraries,
  };
  return defineAction(
    fixtureName,
    parameterArbitraries,
    ({ session, parties, bankAccount }, { partyIndex, amount, ...input }) => {
      const fixtures = createDebtFixtures(session, pickElement(parties, partyIndex).id);
      return fixtures[fixtureName](amount, { ...CHEQUE_INPUT, accountId: bankAccount.id, ...input });
    },
  );
}

const voucherArbitraries = {
  method: fc.constantFrom('cash', 'bank', 'cheque', 'cheque'),
  debtCurrency: currencyArbitrary,
  discount: fc.constantFrom('', '', '3'),
};

export const debtActions = [
  defineDebtAction('addReceipt', voucherArbitraries),
  defineDebtAction('addPayment', voucherArbitraries),
  defineDebtAction('addOpeningBalance', {
    direction: directionArbitrary,
    originalDate: fc.constantFrom('2026-11-01', '2027-02-01', '2027-03-01', '2027-06-01'),
  }),
  defineAction('offsetPartyDebts', { partyIndex: indexArbitrary }, ({ session, parties }, { partyIndex }) =>
    runApproved(offsetPartyDebts, session, pickElement(parties, partyIndex).id),
  ),
  defineAction('postCurrencyOffset', { partyIndex: indexArbitrary }, async ({ session, parties }, { partyIndex }) => {
    const { currencyOffset } = await getPartyDebts(session, pickElement(parties, partyIndex).id);
    // The smaller balance can be worth less than the other currency's minor unit.
    if (!currencyOffset || [currencyOffset.debtAmount, currencyOffset.creditAmount].includes('0')) return;
    await runWithNewId(postCurrencyOffset, session, currencyOffset);
  }),
];
