import fc from 'fast-check';
import { getToday, OWNER_BOX_ID } from '../../src/domain';
import {
  getVatPosition,
  postBankReconciliation,
  postCashReconciliation,
  postExchangeAdjustments,
  postOpeningVat,
  postRevaluation,
  postVatSettlement,
  selectBankEntries,
} from '../../src/services/accounts';
import { postOtherIncome } from '../../src/services/expenses';
import {
  addAccountOpening,
  addExpense,
  addMoneyTransfer,
  addOwnerBoxEntry,
  getCashRegisterId,
  runWithNewId,
} from '../accountFixtures';
import { addBankAccount, addVoid } from '../fixtures';
import {
  amountArbitrary,
  businessDateArbitrary,
  currencyArbitrary,
  defineAction,
  indexArbitrary,
  pickElement,
  type Scenario,
} from './ledgerAction';

const moneyArbitraries = { amount: amountArbitrary, currency: currencyArbitrary, businessDate: businessDateArbitrary };

export async function pickShopAccountId({ session, bankAccount }: Scenario, index: number) {
  return pickElement([await getCashRegisterId(session), bankAccount.id], index);
}

async function pickAccountId(scenario: Scenario, index: number) {
  return index % 3 === 0 ? OWNER_BOX_ID : pickShopAccountId(scenario, index);
}

/**
 * Posts two USD deposits at different rates and one withdrawal, then voids a deposit: 0 USD with a non-zero base
 * amount.
 */
export const exchangeResidueAction = defineAction(
  'emptyBankByVoid',
  { amount: amountArbitrary },
  async ({ session }, { amount }) => {
    const entry = { accountId: (await addBankAccount(session)).id, currency: 'USD', amount };
    await addAccountOpening(session, entry);
    const income = await addExpense(
      session,
      { ...entry, exchangeRate: { foreign: '1', base: '1234' } },
      postOtherIncome,
    );
    await addExpense(session, entry);
    return addVoid(session, income.id);
  },
);

export const accountActions = [
  exchangeResidueAction,
  defineAction('postExchangeAdjustments', {}, ({ session }) => postExchangeAdjustments(session)),
  defineAction(
    'moneyTransfer',
    {
      ...moneyArbitraries,
      sourceIndex: indexArbitrary,
      destinationIndex: indexArbitrary,
      receivedCurrency: fc.constantFrom(null, null, 'IQD', 'USD'),
      receivedAmount: amountArbitrary,
    },
    async (scenario, { sourceIndex, destinationIndex, ...input }) =>
      addMoneyTransfer(scenario.session, {
        ...input,
        sourceAccountId: await pickAccountId(scenario, sourceIndex),
        destinationAccountId: await pickAccountId(scenario, destinationIndex),
      }),
  ),
  defineAction(
    'ownerBoxEntry',
    { ...moneyArbitraries, kind: fc.constantFrom('spending', 'income', 'opening', 'count') },
    ({ session }, input) => addOwnerBoxEntry(session, input),
  ),
  defineAction(
    'accountOpening',
    { ...moneyArbitraries, accountIndex: indexArbitrary, isOverdrawn: fc.boolean() },
    async (scenario, { accountIndex, ...input }) =>
      addAccountOpening(scenario.session, { ...input, accountId: await pickShopAccountId(scenario, accountIndex) }),
  ),
  defineAction(
    'cashReconciliation',
    { counted: amountArbitrary, currency: currencyArbitrary },
    async ({ session }, input) =>
      runWithNewId(postCashReconciliation, session, { ...input, accountId: await getCashRegisterId(session) }),
  ),
  defineAction(
    'bankReconciliation',
    { statementBalance: amountArbitrary, currency: currencyArbitrary },
    async ({ session, bankAccount }, input) => {
      const statement = { ...input, accountId: bankAccount.id, statementDate: getToday(session.platform.clock) };
      await selectBankEntries(session, statement);
      return runWithNewId(postBankReconciliation, session, statement);
    },
  ),
  defineAction(
    'revaluation',
    { businessDate: fc.constantFrom('2027-03-31', '2027-04-15') },
    ({ session }, { businessDate }) =>
      runWithNewId(postRevaluation, session, {
        currency: 'USD',
        businessDate,
        exchangeRate: { foreign: '1', base: '1437.5' },
      }),
  ),
  defineAction(
    'openingVat',
    { amount: amountArbitrary, direction: fc.constantFrom('payable', 'reclaimable') },
    ({ session }, input) => runWithNewId(postOpeningVat, session, input),
  ),
  defineAction('vatSettlement', { divisor: fc.constantFrom(1, 2) }, async ({ session, bankAccount }, { divisor }) => {
    const periodEnd = getToday(session.platform.clock);
    const { vatDue } = await getVatPosition(session, periodEnd);
    const amount = String(Math.max(1, Math.floor(Math.abs(vatDue) / divisor)));
    return runWithNewId(postVatSettlement, session, { periodEnd, accountId: bankAccount.id, amount });
  }),
];
