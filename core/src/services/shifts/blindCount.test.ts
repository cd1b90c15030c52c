import { beforeEach, describe, expect, it } from 'vitest';
import { addUser } from '../../../test/fixtures';
import { closeTestShift, openTestShift } from '../../../test/shiftFixtures';
import { createTestSession } from '../../../test/testShop';
import { recordBlindCount } from './blindCount';
import { getCashRegisterState, getExpectedCash, getShift } from './shiftQueries';

let owner;
let cashier;
let shiftId;

beforeEach(async () => {
  owner = await createTestSession();
  cashier = await addUser(owner, 'cashier');
  shiftId = (await openTestShift(cashier, '50000')).id;
});

function countCash(counted: string) {
  return recordBlindCount(cashier, { shiftId, counts: [{ currency: 'IQD', counted }] });
}

describe('before the count', () => {
  it('hides the expected cash from the cashier', async () => {
    expect(await getExpectedCash(cashier, shiftId)).toMatchObject({ currencies: ['IQD'], balances: null });
  });

  it("hides the register's balance from the cashier", async () => {
    expect((await getCashRegisterState(cashier)).balances).toEqual([]);
  });

  it("refuses the cashier the shift's report", async () => {
    await expect(getShift(cashier, shiftId)).rejects.toMatchObject({ code: 'shiftNotCounted' });
  });

  it('shows the expected cash to the owner', async () => {
    expect((await getExpectedCash(owner, shiftId)).balances).toMatchObject([{ amount: 50_000 }]);
  });
});

it('shows the expected cash to the cashier after the count', async () => {
  await countCash('55000');

  expect((await getExpectedCash(cashier, shiftId)).balances).toMatchObject([{ amount: 50_000 }]);
});

it('reports the first count when the shift closes with a different count', async () => {
  await countCash('55000');
  await countCash('50000');

  await closeTestShift(cashier, shiftId, '50000');

  expect((await getShift(owner, shiftId)).blindCounts[0].counts).toMatchObject([{ expected: 50_000, counted: 55_000 }]);
});

it('omits the first count when the shift closes with the same count', async () => {
  await countCash('49000');

  await closeTestShift(cashier, shiftId, '49000');

  expect((await getShift(owner, shiftId)).blindCounts).toEqual([]);
});
