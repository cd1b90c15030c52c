import { omit } from 'es-toolkit';
import { beforeEach, describe, expect, it } from 'vitest';
import { addAccountOpening } from '../../../test/accountFixtures';
import {
  addBankAccount,
  addCurrency,
  addItem,
  addParty,
  addPurchase,
  addUser,
  addVoid,
  runApproved,
} from '../../../test/fixtures';
import { createTestSession } from '../../../test/testShop';
import {
  autosavePurchase,
  deletePurchaseDraft,
  findLastPurchase,
  findPurchaseNumber,
  listPurchaseDrafts,
  openPurchase,
  postPurchase,
  savePurchaseDraft,
} from '.';

let session;
let line;
let draft;

beforeEach(async () => {
  session = await createTestSession({ vatRate: '15' });
  await addAccountOpening(session, { amount: '1000000' });
  const item = await addItem(session, { otherUnits: [{ id: 'carton', name: 'carton', factor: '12' }] });
  line = { itemId: item.id, quantity: '10', unitPrice: '500' };
  draft = { id: 'draft', lines: [line], payments: [{ method: 'cash' }] };
});

describe('a saved draft', () => {
  it('keeps unfinished text', async () => {
    await savePurchaseDraft(session, { id: 'draft', lines: [{ ...line, quantity: '', expiryDate: '6.20' }] });

    expect((await openPurchase(session, { draftId: 'draft' })).lines).toMatchObject([
      { quantity: '', expiryDate: '6.20' },
    ]);
  });

  it('takes no price from a last purchase of free goods', async () => {
    await addPurchase(session, [{ ...line, unitPrice: '0' }]);
    await savePurchaseDraft(session, { id: 'draft', lines: [{ ...line, unitPrice: '' }] });

    expect((await openPurchase(session, { draftId: 'draft' })).lines).toMatchObject([{ unitPrice: '' }]);
  });

  it('is removed by posting', async () => {
    await postPurchase(session, await savePurchaseDraft(session, draft));

    expect(await listPurchaseDrafts(session, {})).toEqual([]);
  });

  it('survives a refused posting', async () => {
    await savePurchaseDraft(session, draft);

    await expect(postPurchase(session, { ...draft, businessDate: '2030-01-01' })).rejects.toMatchObject({
      code: 'futureDate',
    });

    expect(await listPurchaseDrafts(session, {})).toHaveLength(1);
  });

  it('cannot have a posted ID', async () => {
    await postPurchase(session, draft);

    await expect(savePurchaseDraft(session, draft)).rejects.toMatchObject({ code: 'draftAlreadyPosted' });
  });

  it('is found by supplier name', async () => {
    await savePurchaseDraft(session, draft);
    await savePurchaseDraft(session, { id: 'other', partyId: (await addParty(session, { name: 'أحمد' })).id });

    expect(await listPurchaseDrafts(session, { searchText: 'احمد' })).toMatchObject([{ supplierName: 'أحمد' }]);
  });

  it("opens with the last price in its own unit and its supplier's currency", async () => {
    await addCurrency(session);
    await addPurchase(session, [line]);
    const partyId = (await addParty(session, { currency: 'USD' })).id;
    await savePurchaseDraft(session, { id: 'draft', partyId, lines: [{ ...line, unitId: 'carton', unitPrice: '' }] });

    expect(await openPurchase(session, { draftId: 'draft' })).toMatchObject({
      currency: 'USD',
      lines: [{ unitPrice: '4' }],
    });
  });
});

describe('the autosave', () => {
  beforeEach(async () => {
    await autosavePurchase(session, draft);
  });

  it('is restored', async () => {
    expect(await openPurchase(session, {})).toMatchObject(draft);
  });

  it('is not restored for another user', async () => {
    expect(await openPurchase(await addUser(session, 'manager'), {})).toMatchObject({ lines: [] });
  });

  it('is not restored after another user posted its ID', async () => {
    await postPurchase(await addUser(session, 'manager'), draft);

    expect((await openPurchase(session, {})).id).not.toBe('draft');
  });

  it('is not restored after its deletion', async () => {
    await deletePurchaseDraft(session, { id: 'draft' });

    expect(await openPurchase(session, {})).toMatchObject({ lines: [] });
  });

  it('becomes a saved draft when another purchase is autosaved', async () => {
    await autosavePurchase(session, { id: 'other' });

    expect(await listPurchaseDrafts(session, {})).toMatchObject([{ draft }]);
  });
});

describe('a reissued copy', () => {
  const HEADER_KEYS = ['id', 'number', 'hlc'];

  async function reissuePurchase({ id }) {
    await addVoid(session, id);
    return runApproved(postPurchase, session, await openPurchase(session, { sourceDocumentId: id }));
  }

  it('equals the original after the exchange rate changed', async () => {
    await addCurrency(session);
    const detailedLine = {
      ...line,
      unitId: 'carton',
      bonusQuantity: '1',
      vatRate: '5',
      lotNumber: 'L1',
      expiryDate: '6.2028',
      discount: { kind: 'percent', value: '3.33' },
    };
    const original = await addPurchase(session, [line, detailedLine], {
      partyId: (await addParty(session)).id,
      currency: 'USD',
      externalNumber: '44',
      businessDate: '2027-04-02',
      dueDate: '2027-05-02',
      pricesIncludeVat: true,
      discount: { kind: 'percent', value: '7' },
      freight: '12.5',
      payments: [
        { method: 'cash', currency: 'IQD', amount: '150000' },
        { method: 'bank', accountId: (await addBankAccount(session)).id, amount: '200' },
        { method: 'credit' },
      ],
    });
    await addCurrency(session, { exchangeRate: { foreign: '1', base: '1400' } });

    expect(omit(await reissuePurchase(original), HEADER_KEYS)).toEqual(omit(original, HEADER_KEYS));
  });

  it('equals the original of a supplier who charges no VAT', async () => {
    const original = await addPurchase(session, [line], { chargesVat: false });

    expect(omit(await reissuePurchase(original), HEADER_KEYS)).toEqual(omit(original, HEADER_KEYS));
  });
});

it.each(
  Object.entries({
    autosavePurchase,
    deletePurchaseDraft,
    findLastPurchase,
    findPurchaseNumber,
    listPurchaseDrafts,
    openPurchase,
    postPurchase,
    savePurchaseDraft,
  }),
)('refuses %s to a cashier', async (_name, service) => {
  await expect(service(await addUser(session, 'cashier'), draft)).rejects.toMatchObject({ code: 'permissionDenied' });
});
