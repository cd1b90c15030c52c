import { postMoneyTransfer, type MoneyTransferInput } from '@retail/core/services/accounts';
import { getExpenseCopy, postExpense, postOtherIncome, type ExpenseInput } from '@retail/core/services/expenses';
import { getBankId } from '../model/invoices';
import type { MoneyMove } from '../model/transaction';
import { createClerk, createDocumentId, getAccountId, typeAmount, typeDollarRate } from '../staff/clerks';
import type { Form } from '../staff/form';
import type { Simulation } from '../staff/simulation';
import { editChangedFields, submitForm } from './corrections';
import { mistypeDate, mistypeNumber } from './typos';

/** `amount` is positive, and includes VAT. */
export interface ExpenseEntry extends MoneyMove {
  date: string;
  vatPercent: number;
}

function typeExpense(simulation: Simulation, entry: ExpenseEntry): Omit<ExpenseInput, 'id'> {
  const { date, accountId, currency, amount, vatPercent } = entry;
  return {
    businessDate: date,
    accountId: getAccountId(simulation, accountId),
    currency,
    exchangeRate: typeDollarRate(simulation, date),
    amount: typeAmount(simulation, amount, currency),
    vatRate: String(vatPercent),
  };
}

function defineExpenseForm(name: string, command: typeof postExpense): Form<ExpenseEntry> {
  return {
    name,
    canBeLate: true,
    canBeRepeated: true,
    typos: {
      amount: (entry, simulation) => ({ ...entry, amount: mistypeNumber(simulation, entry.amount, 25) }),
      account: (entry) => ({ ...entry, accountId: getBankId(entry.currency) }),
      date: mistypeDate,
      year: (entry, { shop }) =>
        shop.lockedThrough === '' ? { ...entry, date: `2007${entry.date.slice(4, 8)}01` } : null,
    },
    post: (clerk, entry) =>
      submitForm(clerk, command, { ...typeExpense(clerk.simulation, entry), id: createDocumentId(clerk) }),
    async correct(clerk, documentId, posted, actual) {
      const { simulation, session } = clerk;
      const copy = await getExpenseCopy(session, documentId);
      const values = editChangedFields(copy.values, typeExpense(simulation, posted), typeExpense(simulation, actual));
      return submitForm(clerk, command, { ...values, id: createDocumentId(clerk) });
    },
  };
}

export const expenseForm = defineExpenseForm('expense', postExpense);
export const otherIncomeForm = defineExpenseForm('other income', postOtherIncome);

/** Both amounts are positive. */
export interface TransferEntry {
  date: string;
  source: MoneyMove;
  destination: MoneyMove;
}

function typeTransfer(simulation: Simulation, entry: TransferEntry): Omit<MoneyTransferInput, 'id'> {
  const { date, source, destination } = entry;
  const isExchange = source.currency !== destination.currency;
  return {
    businessDate: date,
    sourceAccountId: getAccountId(simulation, source.accountId),
    destinationAccountId: getAccountId(simulation, destination.accountId),
    currency: source.currency,
    amount: typeAmount(simulation, source.amount, source.currency),
    receivedCurrency: isExchange ? destination.currency : null,
    receivedAmount: isExchange ? typeAmount(simulation, destination.amount, destination.currency) : null,
  };
}

export const moneyTransferForm: Form<TransferEntry> = {
  name: 'money transfer',
  // Only the owner has access to the owner's box.
  getClerk: (simulation, device) => createClerk(simulation, device, simulation.owner),
  canBeLate: true,
  canBeRepeated: true,
  typos: {
    amount: (entry, simulation) => {
      const amount = mistypeNumber(simulation, entry.source.amount, 25);
      return { ...entry, source: { ...entry.source, amount } };
    },
    direction: (entry) => ({ ...entry, source: entry.destination, destination: entry.source }),
    date: mistypeDate,
  },
  post: (clerk, entry) =>
    submitForm(clerk, postMoneyTransfer, { ...typeTransfer(clerk.simulation, entry), id: createDocumentId(clerk) }),
  correct: (clerk, _documentId, _posted, actual) => moneyTransferForm.post(clerk, actual),
};
