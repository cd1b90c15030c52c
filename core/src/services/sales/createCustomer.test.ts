import { expect, it } from 'vitest';
import { addParty, addUser } from '../../../test/fixtures';
import { createTestSession } from '../../../test/testShop';
import { createId } from '../framework';
import { createCustomer } from './createCustomer';

it('creates a retail customer in the base currency', async () => {
  const session = await createTestSession();

  const customer = await createCustomer(session, { id: createId(session.platform), name: 'Ali', phone: '٠٧٧٠' });

  expect(customer).toMatchObject({
    name: 'Ali',
    phone: '0770',
    type: 'customer',
    priceTier: 'retail',
    currency: 'IQD',
  });
});

it("needs a manager's approval for a cashier", async () => {
  const cashier = await addUser(await createTestSession(), 'cashier');

  await expect(createCustomer(cashier, { id: createId(cashier.platform), name: 'Ali' })).rejects.toMatchObject({
    name: 'ApprovalRequiredError',
    code: 'newCustomer',
  });
});

it('does not change an existing party', async () => {
  const session = await createTestSession();
  const { id } = await addParty(session, { creditLimit: '5000' });

  expect(await createCustomer(session, { id, name: 'Other' })).toMatchObject({ name: 'Ali', creditLimit: 5000 });
});
