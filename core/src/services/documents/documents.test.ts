import { range, sumBy } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { addBankAccount, addItem, addParty, addPurchase, addSale, addUser, addVoid } from '../../../test/fixtures';
import { createTestSession } from '../../../test/testShop';
import { getDocumentDetail, listDocuments } from '.';

async function createShop() {
  const session = await createTestSession();
  const { id: itemId } = await addItem(session, { cost: '600' });
  const purchase = await addPurchase(session, [{ itemId, quantity: '100', unitPrice: '600' }], {
    businessDate: '2027-04-10',
  });
  const lines = [{ itemId, quantity: '1' }];
  const sale = await addSale(session, lines);
  const supervisor = await addUser(session, 'cashier', { permissions: ['documents.viewAll', 'reports.view'] });
  return { session, supervisor, purchase, sale, lines };
}

describe('getDocumentDetail', () => {
  it('includes costs for a user with costs.view', async () => {
    const { session, sale } = await createShop();

    expect(await getDocumentDetail(session, sale.id)).toMatchObject({ document: { lines: [{ fallbackCost: '600' }] } });
  });

  it('zeroes costs for other users', async () => {
    const { supervisor, sale } = await createShop();

    expect(await getDocumentDetail(supervisor, sale.id)).toMatchObject({
      document: { lines: [{ fallbackCost: '0', net: 1000 }] },
    });
  });

  it('refuses a purchase to a user who may see neither purchases nor costs', async () => {
    const { supervisor, purchase } = await createShop();

    await expect(getDocumentDetail(supervisor, purchase.id)).rejects.toMatchObject({ code: 'permissionDenied' });
  });

  it("refuses another user's sale to a cashier", async () => {
    const { session, sale } = await createShop();

    await expect(getDocumentDetail(await addUser(session, 'cashier'), sale.id)).rejects.toMatchObject({
      code: 'permissionDenied',
    });
  });
});

describe('listDocuments', () => {
  it('lists a voided document, but neither its void nor audit events', async () => {
    const { session, sale } = await createShop();
    await addVoid(session, sale.id);

    expect((await listDocuments(session, {})).rows).toMatchObject([
      { number: 'M-S-1', status: 'voided' },
      { number: 'M-P-1' },
    ]);
  });

  it('selects the documents without a party for a null partyId', async () => {
    const { session, lines } = await createShop();
    await addSale(session, lines, { partyId: (await addParty(session)).id });

    expect((await listDocuments(session, { types: ['sale'], partyId: null })).rows).toMatchObject([
      { number: 'M-S-1' },
    ]);
  });

  it('omits the types that the user may not see', async () => {
    const { supervisor } = await createShop();

    expect((await listDocuments(supervisor, { types: ['purchase', 'audit'] })).rows).toEqual([]);
  });

  it.each([
    { account: 'sales', expectedAmounts: [1000] },
    { account: 'costOfGoodsSold', expectedAmounts: [600] },
    { account: 'cashRegister', expectedAmounts: [1000, -60_000] },
    { account: 'cashRegister', range: { from: '2027-04-01', to: '2027-04-14' }, expectedAmounts: [-60_000] },
    { account: 'cashRegister', types: ['sale'], expectedAmounts: [1000] },
    { account: 'cashRegister', subledgerId: 'other', expectedAmounts: [] },
  ])('shows $expectedAmounts on $account', async ({ expectedAmounts, ...search }) => {
    const { session } = await createShop();

    expect((await listDocuments(session, search)).rows.map((row) => row.accountAmount)).toEqual(expectedAmounts);
  });

  it('counts each line once when pages split the lines of several subledgers', async () => {
    const { session, lines } = await createShop();
    const banks = [await addBankAccount(session), await addBankAccount(session), await addBankAccount(session)];
    const payments = ['500', '300', '200'].map((amount, index) => ({
      method: 'bank',
      amount,
      accountId: banks[index].id,
    }));
    for (const index of range(60)) await addSale(session, lines, { id: `sale${index}`, payments });

    const firstPage = await listDocuments(session, { account: 'bank' });
    const secondPage = await listDocuments(session, { account: 'bank', cursor: firstPage.nextCursor });

    expect(sumBy([...firstPage.rows, ...secondPage.rows], (row) => row.accountAmount)).toBe(60_000);
  });

  it.each(['costOfGoodsSold', 'inventory', 'stockLosses', 'ownerBox'])(
    'refuses %s with reports.view alone',
    async (account) => {
      const { supervisor } = await createShop();

      await expect(listDocuments(supervisor, { account })).rejects.toMatchObject({ code: 'permissionDenied' });
    },
  );
});
