import fc from 'fast-check';
import { postDueRecurringExpenses, postExpense, postOtherIncome } from '../../src/services/expenses';
import { addExpense, addRecurringExpense } from '../accountFixtures';
import { pickShopAccountId } from './accountActions';
import {
  amountArbitrary,
  businessDateArbitrary,
  currencyArbitrary,
  defineAction,
  indexArbitrary,
} from './ledgerAction';

const entryArbitraries = {
  accountIndex: indexArbitrary,
  amount: amountArbitrary,
  currency: currencyArbitrary,
  vatRate: fc.constantFrom('', '15'),
};

export const expenseActions = [
  defineAction(
    'expenseOrIncome',
    { ...entryArbitraries, businessDate: businessDateArbitrary, isIncome: fc.boolean() },
    async (scenario, { accountIndex, isIncome, ...input }) =>
      addExpense(
        scenario.session,
        { ...input, accountId: await pickShopAccountId(scenario, accountIndex) },
        isIncome ? postOtherIncome : postExpense,
      ),
  ),
  // Both devices save the same template, so they post the same occurrences.
  defineAction('recurringExpense', entryArbitraries, async (scenario, { accountIndex, ...input }) => {
    const accountId = await pickShopAccountId(scenario, accountIndex);
    await postDueRecurringExpenses(scenario.session);
    return addRecurringExpense(scenario.session, {
      ...input,
      id: 'wages',
      accountId,
      period: 'weekly',
      nextDate: '2027-04-02',
    });
  }),
];
