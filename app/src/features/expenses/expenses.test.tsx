import { OWNER_BOX_ID } from '@retail/core/domain';
import {
  addAccountOpening,
  addExpense,
  addOwnerBoxEntry,
  addRecurringExpense,
  readMoneyBalance,
} from '@retail/core/test/accountFixtures';
import { readAccountTotals } from '@retail/core/test/fixtures';
import { openTestShift } from '@retail/core/test/shiftFixtures';
import { screen } from '@testing-library/react-native';
import { approveCorrection, openCorrection } from '../../../test/support/documentInteractions';
import {
  expectValue,
  fillField,
  openDrawerEntry,
  pressButton,
  TEXT_OPTIONS,
  toggleSwitch,
} from '../../../test/support/interactions';
import { createAppSession, launchUnlockedApp } from '../../../test/support/launchApp';

async function openExpenses(session) {
  await launchUnlockedApp(session);
  await openDrawerEntry('Expenses');
}

async function startOwnerBoxExpense(amount) {
  await pressButton('New expense');
  await fillField('Amount', amount);
  await pressButton('Paid from');
  await pressButton('Owner box');
}

describe('a new expense', () => {
  beforeEach(async () => {
    const owner = await createAppSession({ vatRate: '15' });
    await addAccountOpening(owner, { amount: '20000' });
    await openExpenses(owner);
    await pressButton('New expense');
    await fillField('Amount', '11500');
  });

  it('is saved in a category that is created from the picker', async () => {
    await pressButton('Category');
    await pressButton('New category');
    await fillField('Category name', 'Electricity');
    await pressButton('Save');
    await screen.findByText('Electricity');
    await pressButton('Save');

    expect(await screen.findByText('11,500 · Electricity', TEXT_OPTIONS)).toBeVisible();
  });

  it('is split into net amount and VAT', async () => {
    await toggleSwitch('The amount includes VAT');
    await pressButton('Save');

    expect(await screen.findByText('10,000 plus 1,500 VAT')).toBeVisible();
  });
});

it('records other income', async () => {
  await openExpenses(await createAppSession());

  await pressButton('Other income');
  await pressButton('New income');
  await fillField('Amount', '4000');
  await pressButton('Save');

  await expectValue('Total received', '4,000');
});

it('corrects the amount of an expense', async () => {
  const owner = await createAppSession();
  await addAccountOpening(owner, { amount: '20000' });
  await addExpense(owner, { amount: '9000', note: 'Generator' });
  await openExpenses(owner);

  await openCorrection('Expense M-E-1');
  await screen.findByDisplayValue('9000');
  await fillField('Amount', '900');
  await approveCorrection();
  await pressButton('Back');

  await expectValue('Expense M-E-2', 'Generator');
  await expectValue('Total spent', '900');
});

it('keeps spending from the owner box out of the expenses', async () => {
  const owner = await createAppSession();
  await addOwnerBoxEntry(owner, { kind: 'opening', amount: '9000' });
  await openExpenses(owner);

  await startOwnerBoxExpense('4000');
  await screen.findByText(/Spending from the owner box is private/);
  await pressButton('Save');

  await expectValue('Total spent', '0');
  expect(await readMoneyBalance(owner, OWNER_BOX_ID)).toBe(5_000);
});

it('pays a shop expense with money transferred from the owner box first', async () => {
  const owner = await createAppSession();
  await addOwnerBoxEntry(owner, { kind: 'opening', amount: '9000' });
  await openExpenses(owner);

  await startOwnerBoxExpense('4000');
  await pressButton('Transfer to the shop first');
  await screen.findByText(/recorded as added capital/);
  await pressButton('Save');
  await screen.findByText('Paid from');
  await pressButton('Save');

  await expectValue('Total spent', '4,000');
  expect(await readAccountTotals(owner)).toMatchObject({ capital: -4_000, cashRegister: 0, ownerBox: 5_000 });
});

it('lists a new weekly expense with its next date', async () => {
  await openExpenses(await createAppSession());

  await pressButton('More actions');
  await pressButton('Recurring expenses');
  await pressButton('New recurring expense');
  await fillField('Amount', '50000');
  await pressButton('Weekly');
  await pressButton('Save');

  await expectValue('Next on 2027-04-22', '50,000 IQD');
});

it('posts a due recurring expense at launch', async () => {
  const owner = await createAppSession();
  await addRecurringExpense(owner);
  owner.platform.clock.setLocalTime('2027-05-02T09:00');

  await openExpenses(owner);

  await expectValue('Total spent', '1,000');
});

it('posts a recurring expense manually while a shift is open', async () => {
  const owner = await createAppSession();
  await openTestShift(owner, '5000');
  await addRecurringExpense(owner, { nextDate: '2027-04-15' });
  await openExpenses(owner);

  await pressButton('Recurring expenses due');
  await pressButton('Record the payment now');

  await expectValue('Next on 2027-05-15', '1,000 IQD');
});
