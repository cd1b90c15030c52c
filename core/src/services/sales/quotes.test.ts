import { beforeEach, describe, expect, it } from 'vitest';
import { IQD } from '../../../test/cartFixtures';
import { addItem, addSale, addUser, addVoid, readBatches } from '../../../test/fixtures';
import { openTestShift } from '../../../test/shiftFixtures';
import { createTestSession } from '../../../test/testShop';
import { saveShopSettings } from '../settings';
import { createId, getShopSettings } from '../framework';
import { getCorrectionCart, getQuoteCart } from './cartQueries';
import { postSale } from './postSale';
import { postQuote } from './quotes';
import { buildCartInput } from './saleInput';

const DISCOUNT = { kind: 'amount', value: '400' };
let session;
let itemId;
let quote;

beforeEach(async () => {
  session = await createTestSession();
  itemId = (await addItem(session, { cost: '600', openingQuantity: '10' })).id;
  const lines = [{ itemId, quantity: '2', unitPrice: '800' }];
  quote = await postQuote(session, { id: createId(session.platform), lines, discount: DISCOUNT });
});

function convertQuote(seller, { quantity = '2', discount = DISCOUNT } = {}) {
  return addSale(seller, [{ itemId, quantity }], { quoteId: quote.id, discount });
}

async function convertAsCashier(changes?) {
  const cashier = await addUser(session, 'cashier');
  await openTestShift(cashier);
  return convertQuote(cashier, changes);
}

it('moves no stock', async () => {
  expect(await readBatches(session, itemId)).toMatchObject([{ quantityThousandths: 10_000 }]);
});

it('lets a cashier convert at the quoted price and discount', async () => {
  expect(await convertAsCashier()).toMatchObject({ total: 1200, source: { id: quote.id, number: 'M-Q-1' } });
});

it('needs approval for the quoted price on a larger quantity', async () => {
  await expect(convertAsCashier({ quantity: '3' })).rejects.toThrow(/priceOverridden/);
});

it('needs approval for a discount above the quoted one', async () => {
  await expect(convertAsCashier({ discount: { kind: 'amount', value: '401' } })).rejects.toThrow(/discountAboveLimit/);
});

it('refuses a second conversion', async () => {
  await convertQuote(session);

  await expect(convertQuote(session)).rejects.toThrow(/quoteAlreadyConverted.*M-S-1/);
});

it('refuses to open a converted quote in a cart', async () => {
  await convertQuote(session);

  await expect(getQuoteCart(session, quote.id)).rejects.toThrow(/quoteAlreadyConverted/);
});

it('refuses to convert a voided quote', async () => {
  await addVoid(session, quote.id);

  await expect(convertQuote(session)).rejects.toThrow(/quoteVoided/);
});

it('copies a voided quote without linking to it', async () => {
  await addVoid(session, quote.id);

  expect(await getCorrectionCart(session, quote.id)).toMatchObject({
    quote: null,
    discount: DISCOUNT,
    lines: [{ quantity: '2', customPrice: { value: '800' } }],
  });
});

it("links the copy of a voided sale to that sale's quote", async () => {
  const sale = await convertQuote(session);
  await addVoid(session, sale.id);

  expect((await getCorrectionCart(session, sale.id)).quote).toEqual({ id: quote.id, number: 'M-Q-1' });
});

describe.each([
  { pricesIncludeVat: true, expectedTotal: 23_805 },
  { pricesIncludeVat: false, expectedTotal: 20_700 },
])('after pricesIncludeVat becomes $pricesIncludeVat', ({ pricesIncludeVat, expectedTotal }) => {
  const settings = { businessName: 'Al Noor', taxNumber: '', vatRate: '15', lockTimeoutMinutes: '5' };

  beforeEach(async () => {
    const discount = { kind: 'amount', value: '1150' };
    await saveShopSettings(session, { ...settings, pricesIncludeVat: !pricesIncludeVat });
    const lines = [{ itemId, quantity: '10', unitPrice: '2300', discount }];
    quote = await postQuote(session, { id: createId(session.platform), lines, discount });
    await saveShopSettings(session, { ...settings, pricesIncludeVat });
  });

  it('lets a seller who may not change prices convert a quote at its total', async () => {
    const permissions = ['sales.create', 'documents.viewAll'];
    const seller = await addUser(session, 'manager', { permissions, maxDiscountPercent: '0' });
    const cart = await getQuoteCart(seller, quote.id);
    const cartSettings = { ...(await getShopSettings(session.database.reader)), getCurrency: () => IQD };
    const input = { ...buildCartInput(cart, cartSettings, quote.total), quoteId: quote.id };

    const sale = await postSale(seller, { ...input, payments: [{ method: 'cash' }] });

    expect(sale.total).toBe(expectedTotal);
  });
});
