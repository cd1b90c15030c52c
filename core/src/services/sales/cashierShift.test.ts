import { beforeEach, describe, expect, it } from 'vitest';
import { addBankAccount, addItem, addParty, addSale, addUser } from '../../../test/fixtures';
import { addReturn } from '../../../test/returnFixtures';
import { closeTestShift, openTestShift } from '../../../test/shiftFixtures';
import { createTestSession } from '../../../test/testShop';
import { getDocumentDetail } from '../documents';
import { createId } from '../framework';
import { getInvoiceActivity, listInvoices } from '../invoices';
import { postQuote } from './quotes';

let owner, cashier, lines;

beforeEach(async () => {
  owner = await createTestSession();
  cashier = await addUser(owner, 'cashier');
  lines = [{ itemId: (await addItem(owner, { cost: '600', openingQuantity: '100' })).id, quantity: '1' }];
});

function addQuote(session) {
  return postQuote(session, { id: createId(session.platform), lines });
}

describe('a cashier without a shift of their own', () => {
  it('cannot sell by card', async () => {
    const payments = [{ method: 'bank', accountId: (await addBankAccount(owner)).id }];

    await expect(addSale(cashier, lines, { payments })).rejects.toMatchObject({ code: 'shiftRequired' });
  });

  it("cannot sell on credit in another user's shift", async () => {
    await openTestShift(owner);
    const credit = { partyId: (await addParty(owner)).id, payments: [{ method: 'credit' }] };

    await expect(addSale(cashier, lines, credit)).rejects.toMatchObject({ code: 'shiftOfAnotherUser' });
  });

  it('cannot take back a credit sale', async () => {
    const sale = await addSale(owner, lines, { partyId: (await addParty(owner)).id, payments: [{ method: 'credit' }] });

    await expect(addReturn(cashier, sale, ['1'])).rejects.toMatchObject({ code: 'shiftRequired' });
  });
});

describe("a cashier's quote of a closed shift", () => {
  let quote;
  beforeEach(async () => {
    const shift = await openTestShift(cashier);
    quote = await addQuote(cashier);
    await addSale(cashier, lines);
    await closeTestShift(cashier, shift.id, '1000');
  });

  it("is listed as open, without that shift's sale or other users' quotes", async () => {
    await addQuote(owner);

    expect((await listInvoices(cashier, {})).rows).toMatchObject([{ number: 'M-Q-1', convertedNumber: null }]);
  });

  it('is found by its number', async () => {
    expect((await listInvoices(cashier, { searchText: '1' })).rows).toMatchObject([{ number: 'M-Q-1' }]);
  });

  it('can be opened', async () => {
    expect((await getDocumentDetail(cashier, quote.id)).document.number).toBe('M-Q-1');
  });

  it('names the sale that converted it', async () => {
    await addSale(owner, lines, { quoteId: quote.id });

    expect((await listInvoices(cashier, {})).rows).toMatchObject([{ convertedNumber: 'M-S-2' }]);
    expect((await getInvoiceActivity(cashier, quote.id)).convertedNumber).toBe('M-S-2');
  });

  it("follows the open shift's sales on the next page", async () => {
    await openTestShift(cashier, '1000');
    for (let count = 0; count < 50; count++) await addSale(cashier, lines);
    await addQuote(cashier);

    const { nextCursor: cursor } = await listInvoices(cashier, {});

    expect((await listInvoices(cashier, { cursor })).rows).toMatchObject([{ number: 'M-S-2' }, { number: 'M-Q-1' }]);
  });
});
