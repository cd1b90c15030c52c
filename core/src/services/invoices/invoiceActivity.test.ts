import { expect, it } from 'vitest';
import { addItem, addParty, addSale, addVoid } from '../../../test/fixtures';
import { addReturn } from '../../../test/returnFixtures';
import { addDevice, copyMissingData } from '../../../test/secondDevice';
import { createTestSession } from '../../../test/testShop';
import { getInvoiceActivity } from '.';

async function createCreditSale() {
  const session = await createTestSession();
  const { id: itemId } = await addItem(session);
  const { id: partyId } = await addParty(session);
  return {
    session,
    sale: await addSale(session, [{ itemId, quantity: '1' }], { partyId, payments: [{ method: 'credit' }] }),
  };
}

/** Stores a document that is linked to `sale` only by the `openItemId` of a journal line. */
function addSettlement(session, sale, amount: number) {
  const credits = [{ amount, baseAmount: amount, openItemId: sale.id }];
  const document = {
    ...sale,
    id: 'settlement',
    type: 'saleReturn',
    number: 'M-R-1',
    lines: [],
    baseTotal: amount,
    credits,
  };
  return session.database.runTransaction((transaction) => transaction.write('posted_documents', [document]));
}

it('lists any later document that settles a part of the invoice', async () => {
  const { session, sale } = await createCreditSale();

  await addSettlement(session, sale, 400);

  expect(await getInvoiceActivity(session, sale.id)).toMatchObject({
    openAmount: 600,
    settlements: [{ id: 'settlement', settledAmount: 400 }],
  });
});

it("turns a later payment into the party's credit when the invoice is voided", async () => {
  const { session, sale } = await createCreditSale();
  await addSettlement(session, sale, 400);

  await addVoid(session, sale.id);

  expect(await getInvoiceActivity(session, sale.id)).toMatchObject({ openAmount: -400 });
});

it('keeps both returns when two offline devices return the same goods', async () => {
  const { session, sale } = await createCreditSale();
  const otherDevice = await addDevice(session);
  await addReturn(session, sale, ['1']);
  await addReturn(otherDevice, sale, ['1']);

  await copyMissingData(otherDevice, session);

  expect(await getInvoiceActivity(session, sale.id)).toMatchObject({ openAmount: -1000, isReturnable: false });
});
