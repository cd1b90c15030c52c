import { expect, it } from 'vitest';
import { addDebtParty } from '../../../test/debtFixtures';
import { createTestSession } from '../../../test/testShop';
import { postReceipt } from '../debts';

it("requires a confirmation of a receipt before the party's opening debt", async () => {
  const { session, addOpeningBalance, buildInput } = await addDebtParty(await createTestSession());
  await addOpeningBalance('5000');

  await expect(postReceipt(session, buildInput('1000', { businessDate: '2027-04-12' }))).rejects.toMatchObject({
    code: 'dateBeforeOpening',
    parameters: { number: 'M-OB-1', date: '2027-04-15' },
  });
});

it('posts a receipt between two opening debts', async () => {
  const { session, addOpeningBalance, buildInput } = await addDebtParty(await createTestSession());
  await addOpeningBalance('5000', { originalDate: '2027-01-10' });
  await addOpeningBalance('2000');

  expect(await postReceipt(session, buildInput('1000', { businessDate: '2027-04-12' }))).toMatchObject({
    number: 'M-RV-1',
  });
});
