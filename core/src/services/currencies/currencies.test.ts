import { describe, expect, it } from 'vitest';
import { addRecurringExpense } from '../../../test/accountFixtures';
import {
  addBankAccount,
  addItem,
  addParty,
  addPurchase,
  addUser,
  addVoid,
  readAccountTotals,
} from '../../../test/fixtures';
import { createTestSession } from '../../../test/testShop';
import { getDocument } from '../framework';
import { createCurrency, deleteCurrency, getCurrencyDetail, listRateChanges, updateCurrency } from '.';

const USD = { id: 'USD', decimals: 2, exchangeRate: { foreign: '1', base: '1500' } };
const IQD = { id: 'IQD', decimals: 0, exchangeRate: { foreign: '1', base: '1' } };

async function createDollarShop() {
  const session = await createTestSession();
  await createCurrency(session, USD);
  return session;
}

async function buyOneItem(session, unitPrice, input = {}) {
  const item = await addItem(session);
  return addPurchase(session, [{ itemId: item.id, quantity: '1', unitPrice }], input);
}

function setDollarRate(session, base) {
  return updateCurrency(session, { ...USD, exchangeRate: { foreign: '1', base } });
}

describe('exchange rates', () => {
  it('values 1,500,000 IQD at 1,000.00 USD when 1 USD is 1,500 IQD', async () => {
    const session = await createTestSession({ baseCurrency: 'USD' });
    await createCurrency(session, { ...IQD, exchangeRate: { foreign: '١٥٠٠', base: '1' } });

    const purchase = await buyOneItem(session, '1500000', { currency: 'IQD' });

    expect(purchase).toMatchObject({ baseTotal: 100_000, exchangeRate: { foreign: '1500', base: '1' } });
  });

  it('does not revalue a posted invoice', async () => {
    const session = await createDollarShop();
    await buyOneItem(session, '10', { currency: 'USD' });

    await setDollarRate(session, '1450');

    expect(await readAccountTotals(session)).toMatchObject({ inventory: 15_000 });
  });

  it('lists the latest rate first after the clock moved back', async () => {
    const session = await createDollarShop();
    session.platform.clock.advanceBy(-60_000);

    await setDollarRate(session, '1450');

    expect((await listRateChanges(session, { currency: 'USD' })).rows).toMatchObject([
      { exchangeRate: { base: '1450' }, userName: 'Omar' },
      { exchangeRate: { base: '1500' }, userName: 'Omar' },
    ]);
  });

  it('continues the history on a second page', async () => {
    const session = await createDollarShop();
    for (let base = 1501; base <= 1550; base++) await setDollarRate(session, String(base));
    const { nextCursor } = await listRateChanges(session, { currency: 'USD' });

    const page = await listRateChanges(session, { currency: 'USD', cursor: nextCursor });

    expect(page.rows).toMatchObject([{ exchangeRate: { base: '1500' } }]);
  });

  it('adds no history for an unchanged rate', async () => {
    const session = await createDollarShop();

    await updateCurrency(session, { ...USD, cashIncrement: '1' });

    expect((await listRateChanges(session, { currency: 'USD' })).rows).toHaveLength(1);
  });

  it('audits a change', async () => {
    const session = await createDollarShop();

    await setDollarRate(session, '1450');

    const { reader } = session.database;
    const { id } = await reader.selectFrom('documents').select('id').orderBy('hlc', 'desc').executeTakeFirstOrThrow();
    expect((await getDocument(reader, id)).document).toMatchObject({
      event: 'rateChange',
      details: { oldForeign: '1', oldBase: '1500', newForeign: '1', newBase: '1450' },
    });
  });

  it.each(['150', '15000'])('asks for confirmation of a change from 1500 to %s', async (base) => {
    await expect(setDollarRate(await createDollarShop(), base)).rejects.toMatchObject({
      name: 'ConfirmationRequiredError',
      code: 'rateChangeLarge',
    });
  });

  it('refuses zero at its field', async () => {
    await expect(setDollarRate(await createDollarShop(), '0.0')).rejects.toMatchObject({
      issues: [{ field: 'exchangeRate.base', code: 'mustBePositive' }],
    });
  });

  it('keeps the base currency at 1', async () => {
    const currency = await updateCurrency(await createTestSession(), { ...IQD, exchangeRate: USD.exchangeRate });

    expect(currency.exchangeRate).toEqual({ foreign: '1', base: '1' });
  });
});

describe('decimals', () => {
  it('can change while the currency is unused', async () => {
    expect(await updateCurrency(await createDollarShop(), { ...IQD, decimals: 3 })).toMatchObject({ decimals: 3 });
  });

  it('are fixed by a voided payment', async () => {
    const session = await createDollarShop();
    const purchase = await buyOneItem(session, '15000', { payments: [{ method: 'cash', currency: 'USD' }] });
    await addVoid(session, purchase.id);

    await expect(updateCurrency(session, { ...USD, decimals: 0 })).rejects.toMatchObject({
      code: 'currencyDecimalsFixed',
    });
  });

  it('are fixed for the base currency by an invoice in another one', async () => {
    const session = await createDollarShop();
    await buyOneItem(session, '10', { currency: 'USD' });

    expect(await getCurrencyDetail(session, 'IQD')).toMatchObject({ hasFixedDecimals: true });
  });

  it('are fixed by a credit limit', async () => {
    const session = await createDollarShop();
    await addParty(session, { currency: 'USD', creditLimit: '500' });

    expect(await getCurrencyDetail(session, 'USD')).toMatchObject({ hasFixedDecimals: true });
  });
});

describe('removal', () => {
  it('allows adding the currency again', async () => {
    const session = await createDollarShop();
    await deleteCurrency(session, USD);

    expect(await createCurrency(session, { ...USD, id: ' usd' })).toMatchObject({ id: 'USD', isDeleted: false });
  });

  it.each([
    ['an invoice', (session) => buyOneItem(session, '10', { currency: 'USD' })],
    ['an item', (session) => addItem(session, { priceCurrency: 'USD' })],
    ['a party', (session) => addParty(session, { currency: 'USD' })],
    ['a bank account', (session) => addBankAccount(session, { defaultCurrency: 'USD' })],
    ['a recurring expense', (session) => addRecurringExpense(session, { currency: 'USD' })],
  ])('is refused while %s uses the currency', async (_name, addReference) => {
    const session = await createDollarShop();
    await addReference(session);

    await expect(deleteCurrency(session, USD)).rejects.toMatchObject({ code: 'currencyInUse' });
  });

  it('is refused for the base currency', async () => {
    await expect(deleteCurrency(await createTestSession(), IQD)).rejects.toMatchObject({ code: 'currencyInUse' });
  });

  it('refuses later purchases in the currency', async () => {
    const session = await createDollarShop();
    await deleteCurrency(session, USD);

    await expect(buyOneItem(session, '10', { currency: 'USD' })).rejects.toMatchObject({ code: 'currencyRemoved' });
  });
});

it('refuses to add a currency twice', async () => {
  await expect(createCurrency(await createDollarShop(), USD)).rejects.toMatchObject({ code: 'currencyExists' });
});

it('pays 7,250 in cash for 7,350 when the base currency rounds to 250', async () => {
  const session = await createTestSession();
  await updateCurrency(session, { ...IQD, cashIncrement: '250' });

  await buyOneItem(session, '7350');

  expect(await readAccountTotals(session)).toMatchObject({ cashRegister: -7250, rounding: -100, inventory: 7350 });
});

it.each(Object.entries({ createCurrency, updateCurrency, deleteCurrency, getCurrencyDetail, listRateChanges }))(
  'refuses %s to a cashier',
  async (_name, service) => {
    const cashier = await addUser(await createTestSession(), 'cashier');

    await expect(service(cashier, USD)).rejects.toMatchObject({ code: 'permissionDenied' });
  },
);
