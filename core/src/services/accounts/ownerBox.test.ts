import { expect, it } from 'vitest';
import {
  addExpense,
  addMoneyTransfer,
  addOwnerBoxEntry,
  readMoneyBalance,
  setUsdRate,
} from '../../../test/accountFixtures';
import { addUser, addVoid, readAccountTotals } from '../../../test/fixtures';
import { createTestSession } from '../../../test/testShop';
import { OWNER_BOX_ID } from '../../domain';

/** A drawing of 30,000, a deposit of 5,000, and private spending of 4,000. */
async function readTotalsAfterTransfers() {
  const owner = await createTestSession();
  await addMoneyTransfer(owner, { destinationAccountId: OWNER_BOX_ID, amount: '30000' });
  await addMoneyTransfer(owner, { sourceAccountId: OWNER_BOX_ID, amount: '5000' });
  await addOwnerBoxEntry(owner, { amount: '4000' });
  return readAccountTotals(owner);
}

it("posts only drawings and capital to the shop's accounts", async () => {
  expect(await readTotalsAfterTransfers()).toMatchObject({ drawings: 30_000, capital: -5_000, expenses: 0 });
});

it('keeps the sum of the private accounts at zero', async () => {
  expect(await readTotalsAfterTransfers()).toMatchObject({ ownerBox: 21_000, ownerFunds: -21_000 });
});

it('sets the balance to the counted amount', async () => {
  const owner = await createTestSession();
  await addOwnerBoxEntry(owner, { kind: 'opening', amount: '9000' });

  await addOwnerBoxEntry(owner, { kind: 'count', amount: '8500' });

  expect(await readMoneyBalance(owner, OWNER_BOX_ID)).toBe(8_500);
});

it('takes no number of an expense or a transfer for a private entry', async () => {
  const owner = await createTestSession();
  await setUsdRate(owner, '1500');
  await addOwnerBoxEntry(owner);
  await addMoneyTransfer(owner, {
    sourceAccountId: OWNER_BOX_ID,
    destinationAccountId: OWNER_BOX_ID,
    receivedCurrency: 'USD',
    receivedAmount: '1',
  });

  expect((await addExpense(owner)).number).toBe('M-E-1');
  expect((await addMoneyTransfer(owner, { destinationAccountId: OWNER_BOX_ID })).number).toBe('M-X-1');
});

it('refuses a manager a transfer from the box', async () => {
  const manager = await addUser(await createTestSession(), 'manager');

  await expect(addMoneyTransfer(manager, { sourceAccountId: OWNER_BOX_ID })).rejects.toMatchObject({
    code: 'permissionDenied',
  });
});

it('refuses a manager the void of a drawing', async () => {
  const owner = await createTestSession();
  const drawing = await addMoneyTransfer(owner, { destinationAccountId: OWNER_BOX_ID });

  await expect(addVoid(await addUser(owner, 'manager'), drawing.id)).rejects.toMatchObject({
    code: 'permissionDenied',
  });
});
