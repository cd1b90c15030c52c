import { beforeEach, describe, expect, it } from 'vitest';
import { addBankAccount, addItem, addSale, addUser } from '../../../test/fixtures';
import { addReturn, buildReturnInput } from '../../../test/returnFixtures';
import { openTestShift } from '../../../test/shiftFixtures';
import { createTestSession } from '../../../test/testShop';
import { postSaleReturn } from './postReturn';

let cashier, card, sellFiveUnits;

beforeEach(async () => {
  const owner = await createTestSession();
  cashier = await addUser(owner, 'cashier');
  await openTestShift(cashier, '50000');
  card = { method: 'bank', accountId: (await addBankAccount(owner, { name: 'Bank' })).id };
  const { id: itemId } = await addItem(owner);
  sellFiveUnits = (payments) => addSale(owner, [{ itemId, quantity: '5' }], { payments });
});

function returnUnits(sale, quantity: string, refund = { method: 'cash' }) {
  return postSaleReturn(cashier, buildReturnInput(cashier, sale, [quantity], { refund }));
}

it('needs approval to refund a card sale in cash', async () => {
  await expect(returnUnits(await sellFiveUnits([card]), '2')).rejects.toMatchObject({
    name: 'ApprovalRequiredError',
    code: 'cardSaleRefundedInCash',
    parameters: { number: 'M-S-1' },
    figures: [
      { label: 'paidByCard', value: '5,000' },
      { label: 'cashRefund', value: '2,000' },
    ],
  });
});

describe('a sale paid with 3,000 by card and 2,000 in cash', () => {
  let sale;
  beforeEach(async () => {
    sale = await sellFiveUnits([{ ...card, amount: '3000' }, { method: 'cash' }]);
  });

  it('refunds its cash part without approval', async () => {
    expect((await returnUnits(sale, '2')).total).toBe(2000);
  });

  it('needs approval once earlier refunds have used its cash part', async () => {
    await returnUnits(sale, '2');

    await expect(returnUnits(sale, '1')).rejects.toMatchObject({ code: 'cardSaleRefundedInCash' });
  });

  it('refunds its cash part without approval after its card part went back to the card', async () => {
    await addReturn(cashier, sale, ['3'], { refund: card });

    expect((await returnUnits(sale, '2')).total).toBe(2000);
  });
});
