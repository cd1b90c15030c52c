import { describe, expect, it } from 'vitest';
import { correctSale, correctWith, editFirstLine } from '../../../../test/correctionFixtures';
import { addExpense } from '../../../../test/accountFixtures';
import { addDebtParty, CHEQUE_INPUT, createDebtFixtures } from '../../../../test/debtFixtures';
import {
  addItem,
  addParty,
  addPurchase,
  addSale,
  buildSaleInput,
  readAccountTotals,
  readBatches,
} from '../../../../test/fixtures';
import { repairOnBothDevices, workOffline } from '../../../../test/reviewEntryFixtures';
import { createSyncedShop } from '../../../../test/syncedShop';
import { postQuote } from '../../sales';
import { listReviewEntries } from '../reviewEntries';

async function createShopWithParty() {
  const shop = await createSyncedShop();
  const { id: partyId } = await addParty(shop.host);
  const creditFields = { partyId, payments: [{ method: 'credit' }] };
  const buyFive = (externalNumber: string) => (session) =>
    addPurchase(session, [{ itemId: shop.item.id, quantity: '5', unitPrice: '600' }], {
      ...creditFields,
      externalNumber,
    });
  const addDebts =
    (...amounts: string[]) =>
    async (session) => {
      for (const amount of amounts) await createDebtFixtures(session, partyId).addOpeningBalance(amount);
    };
  return { ...shop, partyId, creditFields, buyFive, addDebts };
}

describe('a quote that two devices convert', () => {
  async function convertOnBothDevices() {
    const shop = await createShopWithParty();
    const { host, item, partyId, creditFields, sellItem } = shop;
    const quote = await postQuote(host, buildSaleInput(host, [{ itemId: item.id, quantity: '4' }], { partyId }));
    await workOffline(shop, (session) => sellItem(session, '4', { ...creditFields, quoteId: quote.id }));
    return shop;
  }

  it('is listed with both sales', async () => {
    const { host } = await convertOnBothDevices();

    expect(await listReviewEntries(host)).toMatchObject([
      { kind: 'repeatedEntry', original: { number: 'M-S-1' }, repeat: { number: 'A-S-1' } },
    ]);
  });

  it('is sold once after its repair', async () => {
    const shop = await convertOnBothDevices();

    await repairOnBothDevices(shop);

    expect((await readAccountTotals(shop.host)).receivable).toBe(4000);
    expect(await readBatches(shop.host, shop.item.id)).toMatchObject([{ quantityThousandths: 6000 }]);
  });
});

describe('a quote that one device corrects while another converts it', () => {
  async function correctAndConvert({ convertsCorrection = false } = {}) {
    const shop = await createShopWithParty();
    const { host, item, partyId, creditFields, sellItem } = shop;
    const buildInput = (quantity: string) => buildSaleInput(host, [{ itemId: item.id, quantity }], { partyId });
    const convertQuote = (session, { id }) => sellItem(session, '4', { ...creditFields, quoteId: id });
    const quote = await postQuote(host, buildInput('4'));
    let correction, sale;
    await workOffline(
      shop,
      async () => {
        correction = await correctWith(host, quote.id, postQuote, buildInput('5'));
        if (convertsCorrection) await convertQuote(host, correction);
      },
      async (client) => (sale = await convertQuote(client, quote)),
    );
    return { host, sale, convertCorrection: () => convertQuote(host, correction) };
  }

  it('is listed if the correction was converted too', async () => {
    const { host } = await correctAndConvert({ convertsCorrection: true });

    expect(await listReviewEntries(host)).toMatchObject([
      { kind: 'repeatedEntry', original: { number: 'M-S-1' }, repeat: { number: 'A-S-1' } },
    ]);
  });

  it('cannot be converted again after the sync', async () => {
    const { convertCorrection } = await correctAndConvert();

    await expect(convertCorrection()).rejects.toMatchObject({ code: 'quoteAlreadyConverted' });
  });

  it('leaves its sale correctable', async () => {
    const { host, sale } = await correctAndConvert();

    expect(await correctSale(host, sale.id, { editCart: editFirstLine({ quantity: '3' }) })).toMatchObject({
      total: 3000,
    });
  });
});

it('moves a payment to the sale that stays, when both devices repair a quote sold twice', async () => {
  const shop = await createSyncedShop();
  const { partyId, itemId, addCreditSale, readOpenAmounts } = await addDebtParty(shop.host);
  const lines = [{ itemId, quantity: '1', unitPrice: '4000' }];
  const { id: quoteId } = await postQuote(shop.host, buildSaleInput(shop.host, lines, { partyId }));
  await workOffline(
    shop,
    () => addCreditSale('4000', { quoteId }),
    async (client) => {
      await addSale(client, lines, { partyId, quoteId, payments: [{ method: 'credit' }] });
      await createDebtFixtures(client, partyId).addReceipt('3000');
    },
  );

  await repairOnBothDevices(shop);

  expect(await readOpenAmounts()).toEqual({ 'M-S-1': 1000 });
});

describe("a supplier's invoice that two devices enter", () => {
  it.each([
    ['INV-7', 'inv-٧'],
    ['INV-7', ''],
  ])('counts once after its repair, with the numbers "%s" and "%s"', async (firstNumber, secondNumber) => {
    const shop = await createShopWithParty();
    await workOffline(shop, shop.buyFive(firstNumber), shop.buyFive(secondNumber));

    await repairOnBothDevices(shop);

    expect(await readAccountTotals(shop.host)).toMatchObject({ payable: -3000, inventory: 9000 });
  });

  it('is not listed if the numbers differ', async () => {
    const shop = await createShopWithParty();

    await workOffline(shop, shop.buyFive('INV-7'), shop.buyFive('INV-8'));

    expect(await listReviewEntries(shop.host)).toEqual([]);
  });

  it('is listed if it is an expense', async () => {
    const shop = await createSyncedShop();

    await workOffline(shop, (session) => addExpense(session, { externalNumber: '55' }));

    expect(await listReviewEntries(shop.host)).toMatchObject([{ kind: 'repeatedEntry', repeat: { type: 'expense' } }]);
  });
});

it('counts once, after its repair, a cheque that two devices receive', async () => {
  const shop = await createShopWithParty();
  await workOffline(shop, (session) => createDebtFixtures(session, shop.partyId).addReceipt('500', CHEQUE_INPUT));

  await repairOnBothDevices(shop);

  expect((await readAccountTotals(shop.host)).chequesReceivable).toBe(500);
});

describe('opening balances that two devices enter', () => {
  it('share one entry if their amounts are equal', async () => {
    const shop = await createShopWithParty();

    await workOffline(shop, shop.addDebts('500', '500', '700'));

    expect(await listReviewEntries(shop.host)).toMatchObject([{ kind: 'repeatedEntry', repeatIds: { length: 3 } }]);
  });

  it('count once after their repair', async () => {
    const shop = await createShopWithParty();
    await workOffline(shop, shop.addDebts('500', '500', '700'));

    await repairOnBothDevices(shop);

    expect((await readAccountTotals(shop.host)).receivable).toBe(1700);
    expect(await listReviewEntries(shop.host)).toEqual([]);
  });

  it('are listed if their amounts differ', async () => {
    const shop = await createShopWithParty();

    await workOffline(shop, shop.addDebts('500'), shop.addDebts('550'));

    expect(await listReviewEntries(shop.host)).toMatchObject([{ original: { total: 500 }, repeat: { total: 550 } }]);
  });

  it('pair up by amount', async () => {
    const shop = await createShopWithParty();

    await workOffline(shop, shop.addDebts('500'), shop.addDebts('550', '500'));

    expect(await listReviewEntries(shop.host)).toMatchObject([{ repeat: { total: 500 } }]);
  });

  it('are not listed if one device entered them all', async () => {
    const shop = await createShopWithParty();

    await workOffline(shop, shop.addDebts('500', '500'), shop.addDebts());

    expect(await listReviewEntries(shop.host)).toEqual([]);
  });
});

it('counts once, after its repair, the opening stock of an item that two devices create', async () => {
  const shop = await createSyncedShop();
  await workOffline(shop, (session) => addItem(session, { name: 'Tea', cost: '100', openingQuantity: '20' }));

  await repairOnBothDevices(shop);

  // 6,000 of it is the water.
  expect((await readAccountTotals(shop.host)).inventory).toBe(8000);
});
