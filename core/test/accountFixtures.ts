import {
  getAccountBalances,
  postAccountOpening,
  postMoneyTransfer,
  postOwnerBoxEntry,
  previewRevaluation,
  type AccountOpeningInput,
  type MoneyTransferInput,
  type OwnerBoxEntryInput,
  type RevaluationInput,
} from '../src/services/accounts';
import {
  postExpense,
  saveExpenseCategory,
  saveRecurringExpense,
  type ExpenseInput,
  type RecurringExpenseInput,
} from '../src/services/expenses';
import {
  authorizeUser,
  createId,
  getCurrentDevice,
  runWrite,
  writeDocument,
  type Command,
  type Session,
} from '../src/services/framework';
import { addCurrency, runApproved } from './fixtures';

/** Runs a command with a new ID, and grants every confirmation and approval that it requires. */
export function runWithNewId<Input extends { id: string }, Result>(
  command: Command<Input, Result>,
  session: Session,
  input: Omit<Input, 'id'>,
) {
  return runApproved(command, session, { id: createId(session.platform), ...input } as Input);
}

export async function getCashRegisterId({ database, deviceId }: Session) {
  return (await getCurrentDevice({ db: database.reader, deviceId })).cashRegisterId;
}

/** The default fields of a cash document: 1,000 IQD in the device's cash register. */
async function buildCashDefaults(session: Session) {
  return { accountId: await getCashRegisterId(session), currency: 'IQD', amount: '1000' };
}

export function setUsdRate(session: Session, base: string) {
  return addCurrency(session, { exchangeRate: { foreign: '1', base } });
}

export async function addAccountOpening(session: Session, input: Partial<AccountOpeningInput> = {}) {
  return runWithNewId(postAccountOpening, session, { ...(await buildCashDefaults(session)), ...input });
}

export async function addExpense(session: Session, input: Partial<ExpenseInput> = {}, command = postExpense) {
  return runWithNewId(command, session, { ...(await buildCashDefaults(session)), ...input });
}

export function addExpenseCategory(session: Session, name: string) {
  return runWithNewId(saveExpenseCategory, session, { name });
}

/** Monthly from 1 May 2027. */
export async function addRecurringExpense(session: Session, input: Partial<RecurringExpenseInput> = {}) {
  return runWithNewId(saveRecurringExpense, session, {
    ...(await buildCashDefaults(session)),
    period: 'monthly',
    nextDate: '2027-05-01',
    ...input,
  });
}

/** Both sides default to the device's cash register. */
export async function addMoneyTransfer(session: Session, input: Partial<MoneyTransferInput>) {
  const { accountId, ...money } = await buildCashDefaults(session);
  return runWithNewId(postMoneyTransfer, session, {
    ...money,
    sourceAccountId: accountId,
    destinationAccountId: accountId,
    ...input,
  });
}

export function addOwnerBoxEntry(session: Session, input: Partial<OwnerBoxEntryInput> = {}) {
  return runWithNewId(postOwnerBoxEntry, session, { kind: 'spending', currency: 'IQD', amount: '1000', ...input });
}

/** A revaluation as schema version 2 stored it: without `decimals`, so that its gain is fixed. */
export async function addFixedRevaluation(session: Session, fields: Omit<RevaluationInput, 'id'>) {
  const lines = await previewRevaluation(session, fields);
  const { user } = await authorizeUser(session, 'anyUser');
  return runWrite(session, (context) => writeDocument({ ...context, user }, 'revaluation', { ...fields, lines }));
}

/** `accountId` defaults to the device's cash register. */
export async function readMoneyBalance(session: Session, accountId?: string, currency = 'IQD') {
  const { balances } = await getAccountBalances(session, accountId ?? (await getCashRegisterId(session)));
  return balances.find((balance) => balance.currency === currency)?.amount ?? 0;
}
